import type { Saved, StrikeRequest, User } from "@baton/domain";
import { lockHeadsets } from "../custody/admission";
import { replayAndSave } from "../custody/move-headsets";
import type { Transaction } from "../db/store";
import { lookUpNames } from "../directory/names";
import { requireManager } from "../directory/permissions";
import { serialsOf } from "../lib/lists";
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

  // Headsets are locked before moves everywhere, so that no two writes can deadlock.
  const events = await tx.custodyEvents.pick(["serial"], { moveNumber: move.number });
  const headsets = await lockHeadsets(tx, serialsOf(events));
  await refuseStruck(tx, id);

  await tx.moves.update(
    { id },
    { struckAt: now(), struckBy: user.id, strikeReason: reason, awaitsManager: false },
  );
  await replayAndSave(tx, [...headsets.values()]);

  return { id };
}
