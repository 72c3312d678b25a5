import {
  isSameHolder,
  siteAsHolder,
  staffAsHolder,
  type Counterpart,
  type Direction,
  type Directory,
  type NamedHolder,
  type Site,
  type User,
} from "@baton/domain";
import type { FleetView } from "../headsets/fleet-view";
import { joinDetails, roleNames } from "../wording";

/** Someone who can stand on the other side of a handoff. */
export type Party = {
  counterpart: Counterpart;
  name: string;
  about: string;
  holder: NamedHolder;
  /** The staff who may accept with a code. A borrower has none, and types a name. */
  acceptors: User[];
};

export function handoffTitle(direction: Direction, counterpartName: string): string {
  return `${direction === "give" ? "Give to" : "Receive from"} ${counterpartName}`;
}

function staffParty(user: User): Party {
  return {
    counterpart: { type: "staff", id: user.id },
    name: user.displayName,
    about: joinDetails(roleNames[user.role], user.siteName),
    holder: staffAsHolder(user),
    acceptors: [user],
  };
}

/** A deactivated account gets no code, so it accepts by name. */
function formerStaffParty({ id, displayName }: Directory["formerStaff"][number]): Party {
  return {
    counterpart: { type: "staff", id },
    name: displayName,
    about: "Account deactivated",
    holder: { type: "staff", id, name: displayName, kind: "staff" },
    acceptors: [],
  };
}

function siteParty(site: Site, staff: User[]): Party {
  const holder = siteAsHolder(site);

  return {
    counterpart: { type: "site", id: site.id },
    name: site.name,
    about: site.city,
    holder,
    acceptors: staff.filter(user => isSameHolder(staffAsHolder(user), holder)),
  };
}

export function findParty(
  { sites, staff, formerStaff }: Directory,
  counterpart: Counterpart | null,
): Party | undefined {
  const user = staff.find(each => each.id === counterpart?.id);
  if (user) return staffParty(user);

  const former = formerStaff.find(each => each.id === counterpart?.id);
  if (former) return formerStaffParty(former);

  const site = sites.find(each => each.id === counterpart?.id);
  return site && siteParty(site, staff);
}

/** Staff and borrowers, less those who stand for the same holder as the user. */
export function partiesFor(user: User, { sites, staff }: Directory): Party[] {
  const borrowers = sites.filter(site => site.kind === "borrower");
  const parties = [...staff.map(staffParty), ...borrowers.map(site => siteParty(site, []))];

  return parties.filter(party => !isSameHolder(party.holder, staffAsHolder(user)));
}

/** Deactivated staff who still hold headsets. They can be received from, but not given to. */
export function deactivatedHolders({ formerStaff }: Directory, fleet: FleetView): Party[] {
  const holderIds = new Set(fleet.groups().map(group => group.holderId));
  return formerStaff.filter(person => holderIds.has(person.id)).map(formerStaffParty);
}
