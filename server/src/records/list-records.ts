import { moveKindSchema, type RecordsPage } from "@baton/domain";
import { describeRecords } from "../custody/describe-record";
import type { MoveRow } from "../db/schema";
import type { Reader } from "../db/store";
import type { Order } from "../db/table";
import { cutPage, pageFrom } from "../http/paging";
import { keyBy } from "../lib/lists";

// Packing moves nothing, and is recorded again each time that a parcel is repacked.
const LISTED_KINDS = moveKindSchema.exclude(["parcel_packed"]).options;

function newestFirst(one: MoveRow, other: MoveRow): number {
  return one.confirmedAt + one.id < other.confirmedAt + other.id ? 1 : -1;
}

export async function listRecords(
  db: Reader,
  holderId: string,
  cursor?: string,
): Promise<RecordsPage> {
  const page: Order<MoveRow> = { by: ["confirmedAt", "id"], descending: true, ...pageFrom(cursor) };
  const given = await db.moves.find({ fromId: holderId, kind: LISTED_KINDS }, page);
  const received = await db.moves.find({ toId: holderId, kind: LISTED_KINDS }, page);

  const found = [...keyBy([...given, ...received], move => move.id).values()].sort(newestFirst);
  const { rows, nextCursor } = cutPage(found, move => move.confirmedAt);

  return { records: await describeRecords(db, rows), nextCursor };
}
