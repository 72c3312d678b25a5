import type { Serial } from "@baton/domain";
import type { Transaction } from "../db/store";
import { serialsOf } from "../lib/lists";
import type { MoveItem, RecordedMove } from "./move";

/**
 * Nearly all that a count scans is in stock, sound and untouched since the start, and only gets new
 * dates. This sets those without reading the rows, and gives their serials. The count has locked them.
 */
export async function dateFoundInPlace(
  tx: Transaction,
  { kind, toId, confirmedAt, countedUntil }: RecordedMove,
  items: MoveItem[],
): Promise<Set<Serial>> {
  if (kind !== "count") return new Set();

  const serials = serialsOf(items.filter(item => item.condition === "good"));
  const dated = await tx.changeUntouchedStock(
    { serials, holderId: toId, since: confirmedAt },
    {
      lastCondition: "good",
      lastScannedAt: confirmedAt,
      lastCountedAt: confirmedAt,
      lastRecordAt: countedUntil,
    },
  );

  return new Set(dated);
}
