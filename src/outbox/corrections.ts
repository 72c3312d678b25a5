import type { Item, Serial } from "@baton/domain";
import type { Draft } from "../storage/draft";
import { itemsOf, kindOf } from "./kinds/table";
import { draftOf, type Work } from "./work";

/**
 * The same work, with its time, place and acceptance, less the serials that the server refused.
 * Null when that would change nothing or leave nothing.
 */
export function withoutSerials(work: Work, refused: Serial[]): Work | null {
  const { withOnlyRows } = kindOf(work);
  const unwanted = new Set(refused);
  const rows = itemsOf(work);
  const keptRows = rows.filter(row => !unwanted.has(row.serial));
  if (!withOnlyRows || keptRows.length === 0 || keptRows.length === rows.length) return null;

  const serials = work.serials.filter(serial => !unwanted.has(serial));
  return { ...withOnlyRows(work, keptRows), serials };
}

function hasOtherParties(before: Draft | undefined, after: Draft): boolean {
  if (before?.kind !== "handoff" || after.kind !== "handoff") return false;
  return before.direction !== after.direction || before.counterpart?.id !== after.counterpart?.id;
}

/** Whether the draft has the same parties as this work, and no headset that it lacks. */
export function isCorrectionOf(work: Work, draft: Draft, rows: Item[]): boolean {
  const confirmed = new Set(itemsOf(work).map(item => item.serial));
  return !hasOtherParties(draftOf(work), draft) && rows.every(row => confirmed.has(row.serial));
}
