import type { Rest, Serial } from "@baton/domain";
import type { ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDay } from "../../views/dates";
import { restChoices } from "../../views/handoff/the-rest";
import type { PlanComparison } from "../../views/plans/compare-plan";
import { describeDifferences } from "../../views/plans/plan-words";
import type { Stop } from "../../views/stops/stops";
import { HeadsetRow } from "../headsets/HeadsetRow";
import type { SerialGroup } from "../headsets/SerialsStep";
import { FirstSerials } from "../scanning/FirstSerials";
import { Callout } from "../ui/Callout";
import { Chip, ChipCloud } from "../ui/Chip";

type Props = {
  stop: Stop;
  comparison: PlanComparison;
  /** Undefined when nothing is left over. */
  rest: Rest | undefined;
  disabled: boolean;
  onChooseRest: (rest: Rest) => void;
  onOpen: (group: SerialGroup) => void;
};

/** How a handoff differs from its plan, and the question about the rest. */
export function PlanFindings(props: Props): ReactNode {
  const { stop, comparison, rest, disabled, onChooseRest, onOpen } = props;
  const fleet = useFleet();
  const today = useLocalDay();
  const differences = describeDifferences(stop, comparison);

  function outSince(serial: Serial): string | undefined {
    const movedAt = fleet.find(serial)?.lastMovedAt;
    return movedAt && `out since ${formatDay(movedAt, today)}`;
  }

  return (
    <>
      {differences ? <Callout tone="warning" message={differences} /> : null}

      <FirstSerials
        title="Not returned"
        serials={comparison.notScanned}
        renderRow={serial => (
          <HeadsetRow key={serial} serial={serial} detail={outSince(serial)} onPress={null} />
        )}
        onOpen={onOpen}
      />

      {rest && (
        <ChipCloud>
          {restChoices(stop).map(choice => (
            <Chip
              key={choice.rest}
              label={choice.label}
              selected={choice.rest === rest}
              disabled={disabled}
              onPress={() => onChooseRest(choice.rest)}
            />
          ))}
        </ChipCloud>
      )}
    </>
  );
}
