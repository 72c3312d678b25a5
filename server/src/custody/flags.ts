import type { Flag } from "@baton/domain";
import type { EventRow, MoveRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { distinct, groupBy, serialsOf } from "../lib/lists";
import type { Outcome } from "./outcome";

const SERIALS_SHOWN_WITH_FLAGS = 20;

const FLAGS_OF_ONE_HEADSET: Flag[] = ["override", "holder_mismatch", "retired_but_scanned"];

type FlaggedEvent = Pick<EventRow, "serial" | "override" | "holderMismatch" | "wasRetired">;

/** The flags that are about this headset alone. */
export function ownFlagsOf({
  override,
  holderMismatch,
  wasRetired,
}: Omit<FlaggedEvent, "serial">): Flag[] {
  const flags: Flag[] = [];

  if (override) flags.push("override");
  // An override already says that the holder didn't match.
  if (holderMismatch && !override) flags.push("holder_mismatch");
  if (wasRetired) flags.push("retired_but_scanned");

  return flags;
}

/** The flags that all of a move's headsets share. */
export function sharedFlagsOf(move: Pick<MoveRow, "flags">): Flag[] {
  return move.flags.filter(flag => !FLAGS_OF_ONE_HEADSET.includes(flag));
}

export function summarizeFlags(
  move: Pick<MoveRow, "flags">,
  events: FlaggedEvent[],
): Pick<MoveRow, "flags" | "flaggedSerials" | "awaitsManager"> {
  const disputed = events.filter(event => ownFlagsOf(event).length > 0);
  const flags = distinct([...sharedFlagsOf(move), ...disputed.flatMap(ownFlagsOf)]);
  if (flags.length === 0) return { flags, flaggedSerials: [], awaitsManager: false };

  const shown = distinct([...disputed, ...events]).slice(0, SERIALS_SHOWN_WITH_FLAGS);
  return { flags, flaggedSerials: serialsOf(shown), awaitsManager: true };
}

async function reflag(tx: Transaction, move: MoveRow, hasNewMismatch: boolean): Promise<void> {
  const events = await tx.custodyEvents.find({ moveNumber: move.number }, { by: ["serial"] });
  const summary = summarizeFlags(move, events);

  // One that a manager has seen returns to the list only with something new to see.
  const awaitsManager = summary.awaitsManager && (move.awaitsManager || hasNewMismatch);

  await tx.moves.update({ id: move.id }, { ...summary, awaitsManager });
}

/** A mismatch is whatever the replay finds, so it is the same whichever record arrived first. */
export async function updateMismatches(tx: Transaction, outcomes: Outcome[]): Promise<void> {
  const changed = outcomes
    .flatMap(outcome => outcome.steps)
    .filter(step => step.holderMismatch !== step.event.row.holderMismatch)
    .map(step => ({ ...step.event.row, holderMismatch: step.holderMismatch }));
  const changedIn = groupBy(changed, event => event.moveNumber);

  for (const move of await tx.moves.lock({ number: [...changedIn.keys()] }, { by: ["number"] })) {
    const moveNumber = move.number;
    const events = changedIn.get(moveNumber) ?? [];

    for (const [holderMismatch, alike] of groupBy(events, event => event.holderMismatch)) {
      await tx.custodyEvents.update({ moveNumber, serial: serialsOf(alike) }, { holderMismatch });
    }

    const hasNewMismatch = events.flatMap(ownFlagsOf).includes("holder_mismatch");
    await reflag(tx, move, hasNewMismatch);
  }
}
