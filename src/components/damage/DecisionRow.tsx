import type { Decision } from "@baton/domain";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { dayAndTime } from "../../lib/when";
import { decisionWords, facts } from "../../lib/wording";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

export function DecisionRow({ decision }: { decision: Decision }): ReactNode {
  const today = useLocalDay();
  const words = decisionWords[decision.kind];

  return (
    <Row
      lead={<Tile {...words} />}
      title={words.label}
      subtitle={facts(decision.decidedByName, dayAndTime(decision.decidedAt, today))}
      remark={{ label: decision.comment ?? "", tone: "neutral" }}
    />
  );
}
