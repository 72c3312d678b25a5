import type { RecordSummary } from "@baton/domain";
import type { MoveRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames, type Names } from "../directory/names";
import { describeMove, idsNamedBy } from "./describe-move";

export function describeRecord(move: MoveRow, names: Names, struckCount: number): RecordSummary {
  const { headsetCount, struckAt } = move;
  const struck = struckAt !== null || (headsetCount > 0 && struckCount === headsetCount);

  return { ...describeMove(move, names), headsetCount, struck };
}

export async function describeRecords(db: Reader, moves: MoveRow[]): Promise<RecordSummary[]> {
  const names = await lookUpNames(db, moves.flatMap(idsNamedBy));
  // Only a handoff can be struck, so a receipt's thousands of events are not read.
  const moveNumber = moves.filter(move => move.kind === "handoff").map(move => move.number);
  const struckCounts = await db.custodyEvents.countBy("moveNumber", { moveNumber, struck: true });

  return moves.map(move => describeRecord(move, names, struckCounts.get(move.number) ?? 0));
}
