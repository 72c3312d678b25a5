import type { Direction, RunningLoan } from "@baton/domain";
import type { Stop } from "../stops/stops";
import type { Party } from "./parties";

/** What a new handoff with someone may be for. */
export type Purposes = { stops: Stop[]; loans: RunningLoan[] };

export function purposesWith({ holder }: Party, direction: Direction, all: Purposes): Purposes {
  const stops = all.stops.filter(
    stop => !stop.isDone && stop.direction === direction && stop.otherHolderId === holder.id,
  );
  const loans = all.loans.filter(loan => loan.borrowerSiteId === holder.id);

  return { stops, loans: direction === "give" ? loans : [] };
}
