import { countOf, type CustodyEvent, type RecordSummary } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import type { StatusLabel } from "../../theme/labels";
import { countLink } from "../../views/counts/count-links";
import { formatDayAndTime } from "../../views/dates";
import { recordLink } from "../../views/records/record-link";
import { recordRowWords, type RowWords } from "../../views/records/row-words";
import { joinDetails, moveWords } from "../../views/wording";
import { DetailsLine } from "../ui/DetailsLine";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

type Props = {
  record: CustodyEvent | RecordSummary;
  words?: RowWords;
  /** Further lines, for what is out of the ordinary. */
  notes?: StatusLabel[];
  pill?: StatusLabel;
  buttons?: ReactNode;
};

/** One confirmed record in two lines. It opens that record's page. */
export function RecordRow({ record, words, notes = [], pill, buttons }: Props): ReactNode {
  const today = useLocalDay();
  const { title, detail } = words ?? recordRowWords(record);
  const tile = moveWords[record.kind];
  const isStruck = record.struck;

  // A count's own page says more than any of its records, except about their flags.
  const { id, countId, flags } = record;
  const link = countId && flags.length === 0 ? countLink(countId) : recordLink(id);

  return (
    <Row
      lead={<Tile icon={tile.icon} tone={isStruck ? "neutral" : tile.tone} />}
      title={title}
      isStruck={isStruck}
      subtitle={joinDetails(
        detail,
        formatDayAndTime(record.confirmedAt, today),
        "headsetCount" in record && countOf(record.headsetCount, "headset"),
      )}
      pill={pill}
      chevron={!pill}
      buttons={buttons}
      onPress={() => router.push(link)}
    >
      {notes.map(({ label, tone }) => (
        <DetailsLine key={label} text={label} variant="strongLabel" ink={tone} numberOfLines={4} />
      ))}
    </Row>
  );
}
