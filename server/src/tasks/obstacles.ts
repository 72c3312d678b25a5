import {
  type Direction,
  isSameHolder,
  type NamedHolder,
  staffAsHolder,
  type User,
  type Counterpart,
} from "@baton/domain";

// Accounts change after tasks are assigned. Each function here says why the assignee can't do a
// task now, in words that suit a manager too, or gives null when they can.

export function accountIsDeactivated(name: string): string {
  return `${name}'s account is deactivated.`;
}

export function obstacleToReview(assignee: User): string | null {
  return assignee.role === "manager" ? null : "Only a device manager can do this.";
}

export function obstacleToWarehouseWork(
  assignee: User,
  warehouse: { id: string; name: string },
): string | null {
  const keepsIt = assignee.role === "keeper" && assignee.siteId === warehouse.id;
  return keepsIt ? null : `Only a keeper at ${warehouse.name} can do this.`;
}

/** A site or a person that a draft handoff names. */
export type PlannedParty = {
  counterpart: Counterpart;
  name: string;
  /** The party itself, or a keeper's warehouse. */
  holder: NamedHolder;
  isDeactivated: boolean;
  /** Deactivated, and still holding headsets that someone has to collect. */
  hasHeadsetsToReturn: boolean;
};

export type PlannedParties = { giver: PlannedParty; receiver: PlannedParty };

function standsFor(user: User, party: PlannedParty): boolean {
  return isSameHolder(staffAsHolder(user), party.holder);
}

export function plannedDirection(assignee: User, { receiver }: PlannedParties): Direction {
  return standsFor(assignee, receiver) ? "receive" : "give";
}

export function obstacleToHandoff(
  assignee: User,
  { giver, receiver }: PlannedParties,
): string | null {
  if (assignee.role === "manager") return "Only a keeper or a carrier can record a handoff.";

  const gives = standsFor(assignee, giver);
  const receives = standsFor(assignee, receiver);

  if (gives && receives) return `Both sides of this handoff are now ${giver.holder.name}.`;
  if (!gives && !receives) return `This handoff is between ${giver.name} and ${receiver.name}.`;

  if (gives && receiver.isDeactivated) return accountIsDeactivated(receiver.name);
  if (receives && giver.isDeactivated && !giver.hasHeadsetsToReturn) {
    return `${giver.name}'s account is deactivated, and holds no headsets.`;
  }
  return null;
}
