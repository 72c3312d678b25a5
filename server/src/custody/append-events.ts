import type { Flag } from "@baton/domain";
import type { EventRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { distinct, serialsOf } from "../lib/lists";
import type { RecordedMove } from "./move";

const SERIALS_SHOWN_WITH_FLAGS = 20;

type NewEvent = Omit<EventRow, "moveNumber">;

/** An override already says that the holder didn't match. */
export function holderFlagOf({
  override,
  holderMismatch,
}: Pick<EventRow, "override" | "holderMismatch">): Flag | null {
  if (override) return "override";
  return holderMismatch ? "holder_mismatch" : null;
}

export async function appendEvents(
  tx: Transaction,
  move: RecordedMove,
  events: NewEvent[],
): Promise<void> {
  const disputed = events.filter(event => holderFlagOf(event) !== null);
  const flags = distinct([...move.flags, ...disputed.map(holderFlagOf)]);
  const awaitsManager = flags.length > 0;
  const shown = awaitsManager ? distinct([...disputed, ...events]) : [];

  const { number } = await tx.moves.create({
    ...move,
    flags,
    awaitsManager,
    headsetCount: events.length,
    flaggedSerials: serialsOf(shown.slice(0, SERIALS_SHOWN_WITH_FLAGS)),
  });

  await tx.custodyEvents.insertMany(events, { moveNumber: number });
}
