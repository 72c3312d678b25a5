import type { Difference } from "@baton/domain";
import type { ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDayAndTime } from "../../views/dates";
import {
  explainDifference,
  differenceTitle,
  describeOutcome,
} from "../../views/shipments/difference-words";
import { joinDetails } from "../../views/wording";
import { Row } from "../ui/Row";

type Props = { difference: Difference; onDecide?: (difference: Difference) => Promise<void> };

export function DifferenceRow({ difference, onDecide }: Props): ReactNode {
  const fleet = useFleet();
  const today = useLocalDay();
  const { serial, outcome, cameWith, settledByName, settledAt, note } = difference;
  const model = serial && fleet.find(serial)?.model;
  const name = { title: differenceTitle(difference), mono: serial !== null };
  const ending = describeOutcome(difference);

  if (ending) {
    const subtitle = joinDetails(
      model,
      outcome === "arrived_later" ? "Scanned in" : settledByName,
      settledAt && formatDayAndTime(settledAt, today),
      note,
    );

    // A shipment's reference can be too long for a pill.
    if (cameWith) return <Row {...name} subtitle={subtitle} remark={ending} />;

    const isInTitle = difference.followsSettlement && serial === null;
    return <Row {...name} subtitle={subtitle} pill={isInTitle ? undefined : ending} />;
  }

  return (
    <Row
      {...name}
      subtitle={joinDetails(model, explainDifference(difference))}
      pill={{ label: onDecide ? "Decide" : "Open", tone: "warning" }}
      chevron={onDecide !== undefined}
      onPress={onDecide && (() => onDecide(difference))}
    />
  );
}
