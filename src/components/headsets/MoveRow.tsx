import type { CustodyEvent, FlaggedRecord } from "@baton/domain";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import type { StatusLabel } from "../../theme/labels";
import { formatDayAndTime } from "../../views/dates";
import { joinDetails, moveWords, formatFlags, formatPlace } from "../../views/wording";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { Tile } from "../ui/Tile";

type Props = {
  move: CustodyEvent | FlaggedRecord;
  /** A further line, about the headsets. */
  detail?: string;
  pill?: StatusLabel;
  buttons?: ReactNode;
};

/** One confirmed record: who, when, where, and its flags in words. */
export function MoveRow({ move, detail, pill, buttons }: Props): ReactNode {
  const today = useLocalDay();
  const { kind, fromName, toName, performedByName, acceptedBy, confirmedAt, flags } = move;

  const more = joinDetails(
    acceptedBy && `Accepted by ${acceptedBy}`,
    !move.siteName && move.lat !== null && formatPlace(move),
    detail,
  );

  return (
    <Row
      lead={<Tile {...moveWords[kind]} />}
      title={fromName ? `${fromName} to ${toName}` : toName}
      subtitle={joinDetails(
        moveWords[kind].label,
        formatDayAndTime(confirmedAt, today),
        performedByName && `by ${performedByName}`,
      )}
      remark={{ label: formatFlags(flags), tone: "warning" }}
      pill={pill}
      buttons={buttons}
    >
      {more ? (
        <Text variant="label" ink="neutral">
          {more}
        </Text>
      ) : null}
    </Row>
  );
}
