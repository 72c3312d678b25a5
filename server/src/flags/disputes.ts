import type { FlaggedRecord } from "@baton/domain";
import { ownFlagsOf } from "../custody/flags";
import { replayHeadsets } from "../custody/history";
import type { MoveRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { distinct, groupBy } from "../lib/lists";

type Disputes = FlaggedRecord["disputes"];

/** For each move's id, its headsets that have flags of their own, and who held each on record. */
export async function findDisputes(db: Reader, moves: MoveRow[]): Promise<Map<string, Disputes>> {
  const events = await db.custodyEvents.find({
    moveNumber: moves.map(move => move.number),
    serial: distinct(moves.flatMap(move => move.flaggedSerials)),
  });
  const serials = events.filter(event => ownFlagsOf(event).length > 0).map(event => event.serial);

  const histories = await replayHeadsets(db, distinct(serials));
  const steps = [...histories.values()]
    .flat()
    .filter(step => ownFlagsOf(step.event.row).length > 0);
  const holderIds = steps.map(step => step.before.holder.id);
  const names = await lookUpNames(db, holderIds);

  const disputes = steps.map(({ event, before, holderMismatch }) => ({
    moveId: event.move.id,
    serial: event.row.serial,
    flags: ownFlagsOf(event.row),
    heldByName: holderMismatch ? names.holder(before.holder).name : null,
  }));

  return groupBy(disputes, dispute => dispute.moveId);
}
