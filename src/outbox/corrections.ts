import type { Item, Serial } from "@baton/domain";
import type { Draft } from "../storage/draft";
import { isUnsent, type OutboxItem } from "./item";
import { itemsOf, kindOf } from "./kinds/table";
import { laterStepsOf } from "./order";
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

function isWaitedFor(refused: OutboxItem, rows: Item[], items: OutboxItem[]): boolean {
  if (laterStepsOf(refused, items).length > 0) return true;

  const serials = new Set(rows.map(row => row.serial));
  const later = items.filter(item => isUnsent(item) && item.position > refused.position);

  // Work that holds nothing back, such as a damage report, may have been done during the edit.
  return later.some(
    ({ work }) => kindOf(work).holdsBackSerials && work.serials.some(serial => serials.has(serial)),
  );
}

/**
 * Whether an edit of refused work could describe something that is happening now. With later work
 * waiting on its headsets it can't, since it came before that work.
 */
export function mayBeNewEvent(draft: Draft, rows: Item[], items: OutboxItem[]): boolean {
  const refused = items.find(item => item.clientId === draft.id);
  if (!refused) return false;

  const confirmed = new Set(itemsOf(refused.work).map(item => item.serial));
  const addsHeadsets = rows.some(row => !confirmed.has(row.serial));
  const isChanged = addsHeadsets || hasOtherParties(draftOf(refused.work), draft);

  return isChanged && !isWaitedFor(refused, rows, items);
}
