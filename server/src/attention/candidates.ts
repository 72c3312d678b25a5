import { type Candidates, isSameHolder, staffAsHolder, stopKindOf, type User } from "@baton/domain";
import type { Reader } from "../db/store";
import { requireManager } from "../directory/permissions";
import { findUsers } from "../directory/staff";
import { obstacleToHandoff, type PlannedParties, type PlannedParty } from "../tasks/obstacles";
import { requireOpenTask, type TaskWithTarget } from "./find-task";

type Side = keyof PlannedParties;

const SIDES: Side[] = ["giver", "receiver"];

/** The side of a planned handoff that this person would take over along with the task, if any. */
export function sideTakenOver(person: User, { task, target }: TaskWithTarget): Side | undefined {
  const { handoff } = target;
  if (!handoff || person.role !== "carrier") return undefined;
  if ([handoff.draft.fromId, handoff.draft.toId].includes(person.id)) return undefined;

  // A keeper's task to give to a carrier who has left needs another carrier too.
  const { giver, receiver } = handoff;
  const isPickup = stopKindOf(giver.holder.kind, receiver.holder.kind) === "pickup";
  if (isPickup && receiver.isDeactivated) return "receiver";

  const side = SIDES.find(each => handoff[each].counterpart.id === task.assigneeId);
  if (!side || handoff[side].holder.type === "staff") return side;

  // A side that names a keeper is their warehouse and stays, unless it was planned for a carrier.
  const wasCarrier = Boolean(target.loanId) || isSameHolder(giver.holder, receiver.holder);
  return wasCarrier ? side : undefined;
}

function asParty(carrier: User): PlannedParty {
  return {
    counterpart: { type: "staff", id: carrier.id },
    name: carrier.displayName,
    holder: staffAsHolder(carrier),
    isDeactivated: false,
    hasHeadsetsToReturn: false,
  };
}

/** Why this person couldn't do the task if it were given to them. Null when they could. */
export function obstacleToTaking(person: User, found: TaskWithTarget): string | null {
  const { handoff, loanId, obstacleFor } = found.target;
  if (handoff && loanId && person.role !== "carrier") return "A loan's stops need a carrier.";

  const side = sideTakenOver(person, found);
  if (!handoff || !side) return obstacleFor(person);

  return obstacleToHandoff(person, { ...handoff, [side]: asParty(person) });
}

export async function listCandidates(db: Reader, user: User, taskId: string): Promise<Candidates> {
  requireManager(user);

  const found = await requireOpenTask(db, taskId);
  const staff = await findUsers(db, { active: true });
  const others = staff.filter(person => person.id !== found.task.assigneeId);

  return { candidates: others.filter(person => obstacleToTaking(person, found) === null) };
}
