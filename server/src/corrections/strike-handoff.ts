import type { Saved, StrikeRequest, User } from "@baton/domain";
import { lockHeadsets } from "../custody/admission";
import { replayAndSave } from "../custody/move-headsets";
import type { MoveRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { lookUpNames } from "../directory/names";
import { requireManager } from "../directory/permissions";
import { idsOf, serialsOf } from "../lib/lists";
import { notFound, refused } from "../lib/refusal";
import { now } from "../lib/time";

async function refuseStruck(tx: Transaction, id: string): Promise<void> {
  const [move] = await tx.moves.lock({ id });
  if (!move?.struckBy) return;

  const names = await lookUpNames(tx, [move.struckBy]);
  throw refused(
    "already_struck",
    `${names.person(move.struckBy)} has already struck this handoff.`,
  );
}

/** "They can't be found" marks headsets missing from the borrower, as of the collection itself. */
async function findMarksMadeWith(tx: Transaction, handoff: MoveRow): Promise<MoveRow[]> {
  const { planRest, fromId, confirmedAt, performedBy } = handoff;
  if (planRest !== "not_found" || fromId === null) return [];

  return tx.moves.find({ kind: "missing", toId: fromId, confirmedAt, performedBy });
}

export async function strikeHandoff(
  tx: Transaction,
  user: User,
  id: string,
  { reason }: StrikeRequest,
): Promise<Saved> {
  requireManager(user);

  const move = await tx.moves.first({ id });
  if (!move) throw notFound("That record doesn't exist.");
  if (move.kind !== "handoff") {
    throw refused("not_a_handoff", "Only a handoff can be struck. Set the holder instead.");
  }

  const struck = [move, ...(await findMarksMadeWith(tx, move))];

  // Headsets are locked before moves everywhere, so that no two writes can deadlock.
  const events = await tx.custodyEvents.pick(["serial"], {
    moveNumber: struck.map(each => each.number),
  });
  const headsets = await lockHeadsets(tx, serialsOf(events));
  await refuseStruck(tx, id);

  await tx.moves.update(
    { id: idsOf(struck) },
    { struckAt: now(), struckBy: user.id, strikeReason: reason, awaitsManager: false },
  );
  await replayAndSave(tx, [...headsets.values()]);

  return { id };
}
