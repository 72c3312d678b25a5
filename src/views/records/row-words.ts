import type { CustodyEvent, MoveKind, RecordSummary } from "@baton/domain";
import { moveWords } from "../wording";
import { recordTitle } from "./record-words";

/** A row's title, and what its second line says before the time. */
export type RowWords = { title: string; detail: string };

// These kinds' usual names would repeat the title.
const otherKindNames: Partial<Record<MoveKind, string>> = {
  parcel_sent: "Sent",
  parcel_delivered: "By parcel",
  lost: "Written off",
};

function kindName({ kind, countId, struck }: CustodyEvent | RecordSummary): string {
  if (struck) return "Struck handoff";
  if (kind === "missing") return countId ? "Stock count" : "Not found";
  return otherKindNames[kind] ?? moveWords[kind].label;
}

export function recordRowWords(record: CustodyEvent | RecordSummary): RowWords {
  return { title: recordTitle(record), detail: kindName(record) };
}

/** In a headset's history a title names only the new holder, so that it fits on one line. */
export function historyRowWords(event: CustodyEvent): RowWords {
  const { kind, fromName, toName } = event;

  switch (kind) {
    case "handoff":
      return { title: `Handed to ${toName}`, detail: `From ${fromName}` };
    case "receipt":
      return { title: `Received at ${toName}`, detail: `From ${fromName}` };
    case "parcel_packed":
    case "parcel_sent":
      return { title: toName, detail: kindName(event) };
    default:
      return recordRowWords(event);
  }
}
