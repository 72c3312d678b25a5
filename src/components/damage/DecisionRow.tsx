import type { Decision } from "@baton/domain";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDayAndTime } from "../../views/dates";
import { decisionWords, joinDetails } from "../../views/wording";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { Tile } from "../ui/Tile";

const otherReportWords = {
  under_repair: "It stayed under repair for another report.",
  written_off: "It was written off on another report.",
};

export function DecisionRow({ decision }: { decision: Decision }): ReactNode {
  const today = useLocalDay();
  const words = decisionWords(decision);

  return (
    <Row
      lead={<Tile {...words} />}
      title={words.label}
      subtitle={joinDetails(decision.decidedByName, formatDayAndTime(decision.decidedAt, today))}
      remark={{ label: decision.comment ?? "", tone: "neutral" }}
    >
      {decision.otherReport && (
        <Text variant="label" ink="neutral">
          {otherReportWords[decision.otherReport]}
        </Text>
      )}
    </Row>
  );
}
