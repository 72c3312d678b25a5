import type { Decision } from "@baton/domain";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDayAndTime } from "../../views/dates";
import { decisionWords, joinDetails } from "../../views/wording";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

export function DecisionRow({ decision }: { decision: Decision }): ReactNode {
  const today = useLocalDay();
  const words = decisionWords[decision.kind];

  return (
    <Row
      lead={<Tile {...words} />}
      title={words.label}
      subtitle={joinDetails(decision.decidedByName, formatDayAndTime(decision.decidedAt, today))}
      remark={{ label: decision.comment ?? "", tone: "neutral" }}
    />
  );
}
