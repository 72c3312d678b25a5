import { useState, type ReactNode } from "react";
import { useDraftEditing } from "../../hooks/useDraftEditing";
import type { Pages, ScanDraft } from "../../storage/draft";
import { listRows, type Filter, type ListEntry } from "../../views/scanning/listing";
import type { ScanRules } from "../../views/scanning/scan-rules";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Row } from "../ui/Row";
import { ScannedRow } from "./ScannedRow";

// The list is given its rows a stretch at a time, so a scan costs the same however many there are.
const STRETCH = 20;

const emptyWords: Record<Filter | "search", { title: string; message: string }> = {
  scanned: { title: "Nothing scanned yet", message: "Each scan adds a row here, marked Good." },
  not_scanned: { title: "All scanned", message: "Every listed headset has been scanned." },
  unexpected: { title: "Nothing unexpected", message: "Every scan is on the list." },
  damaged: { title: "Nothing damaged", message: "Tap a row to change its condition." },
  doubtful: { title: "Nothing to check", message: "Every scan looks like a serial." },
  search: { title: "No match", message: "No serial in this list contains that." },
};

type Props = { draft: ScanDraft; pages: Pages; rules: ScanRules; filter: Filter; search: string };

export function ScanList({ draft, pages, rules, filter, search }: Props): ReactNode {
  const editing = useDraftEditing(draft);
  const [limit, setLimit] = useState(STRETCH);
  const lines = listRows(pages, rules, { filter, search, limit });

  function renderLine(line: ListEntry): ReactNode {
    if (typeof line === "string") return <Row mono title={line} subtitle="Not scanned" />;
    return <ScannedRow row={line} draftId={draft.id} rules={rules} editing={editing} />;
  }

  return (
    <CardList
      leavesFocusAlone
      sections={[{ items: lines }]}
      keyOf={line => (typeof line === "string" ? line : line.serial)}
      renderRow={renderLine}
      onEndReached={() => setLimit(lines.length + STRETCH)}
      empty={<EmptyState icon="maximize" {...emptyWords[search ? "search" : filter]} />}
    />
  );
}
