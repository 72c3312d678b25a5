import { useState, type ReactNode } from "react";
import { useDraftEditing } from "../../hooks/useDraftEditing";
import type { Pages, ScanDraft, ScanRow } from "../../storage/draft";
import { isNotScanned, listRows, type Filter, type ListEntry } from "../../views/scanning/listing";
import { detailsOf, warningFor } from "../../views/scanning/row-words";
import type { ScanRules } from "../../views/scanning/scan-rules";
import { needsCheck, type Tally } from "../../views/scanning/tally";
import { HeadsetRow } from "../headsets/HeadsetRow";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { ScannedRow } from "./ScannedRow";

// The list is given its rows in batches, so a scan costs the same however many there are.
const ROWS_PER_BATCH = 20;

const emptyWords: Record<Filter | "search", { title: string; message: string }> = {
  scanned: { title: "Nothing scanned yet", message: "Each scan adds a row here, marked Good." },
  not_scanned: { title: "All scanned", message: "Every listed headset has been scanned." },
  unexpected: { title: "Nothing unexpected", message: "Every scan is on the list." },
  damaged: { title: "Nothing damaged", message: "Tap a row to change its condition." },
  doubtful: { title: "Nothing to check", message: "Every scan looks like a serial." },
  search: { title: "No match", message: "No serial in this list contains that." },
};

type Props = {
  draft: ScanDraft;
  pages: Pages;
  rules: ScanRules;
  tally: Tally;
  filter: Filter;
  search: string;
  above: ReactNode;
  onCheck: (row: ScanRow) => Promise<void>;
};

export function ScanList({
  draft,
  pages,
  rules,
  tally,
  filter,
  search,
  above,
  onCheck,
}: Props): ReactNode {
  const { askToRemove } = useDraftEditing(draft);
  const [limit, setLimit] = useState(ROWS_PER_BATCH);
  const lines = listRows(pages, rules, tally, { filter, search, limit });

  function renderLine(line: ListEntry): ReactNode {
    if (isNotScanned(line)) {
      return <HeadsetRow serial={line} detail="Not scanned" onPress={null} />;
    }

    return (
      <ScannedRow
        row={line}
        draftId={draft.id}
        details={detailsOf(line, rules)}
        warning={warningFor(line, rules, tally)}
        onCheck={needsCheck(line, rules, tally) ? onCheck : undefined}
        onRemove={askToRemove}
      />
    );
  }

  return (
    <CardList
      leavesFocusAlone
      above={above}
      sections={[{ items: lines }]}
      keyOf={line => (isNotScanned(line) ? line : line.serial)}
      renderRow={renderLine}
      onEndReached={() => setLimit(lines.length + ROWS_PER_BATCH)}
      empty={<EmptyState icon="maximize" {...emptyWords[search ? "search" : filter]} />}
    />
  );
}
