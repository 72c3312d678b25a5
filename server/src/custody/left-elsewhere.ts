import type { Saved } from "@baton/domain";
import type { MoveRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { holderOf } from "./move";
import type { Outcome } from "./outcome";

function wasHandedOn({ steps }: Outcome, move: MoveRow): boolean {
  const later = steps.slice(steps.findIndex(step => step.event.arrival === move.number) + 1);
  return later.find(step => step.effect === "moved")?.event.from?.id === move.toId;
}

export async function findLeftElsewhere(
  db: Reader,
  move: MoveRow,
  outcomes: Outcome[],
): Promise<Saved["leftElsewhere"]> {
  const elsewhere = outcomes.filter(({ after }) => after.holderId !== move.toId);
  if (elsewhere.length === 0 || move.kind === "parcel_packed") return undefined;

  const holderIds = elsewhere.map(({ after }) => after.holderId);
  const names = await lookUpNames(db, holderIds);

  return elsewhere.map(outcome => ({
    serial: outcome.after.serial,
    holderName: names.holder(holderOf(outcome.after)).name,
    wasHandedOn: wasHandedOn(outcome, move),
  }));
}
