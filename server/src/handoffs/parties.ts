import {
  type Counterpart,
  isSameHolder,
  type NamedHolder,
  siteAsHolder,
  staffAsHolder,
  type User,
} from "@baton/domain";
import type { Reader } from "../db/store";
import { requireSite } from "../directory/sites";
import { findUsers } from "../directory/staff";
import { forbidden, refused } from "../lib/refusal";

export function ownSide(user: User): NamedHolder {
  if (user.role === "manager") throw forbidden("Only a keeper or a carrier can record a handoff.");
  return staffAsHolder(user);
}

/** Deactivated staff count too: they may have left since, or still hold headsets. */
export async function holderBehind(db: Reader, { type, id }: Counterpart): Promise<NamedHolder> {
  if (type === "site") return siteAsHolder(await requireSite(db, id));

  const [person] = await findUsers(db, { id });
  if (!person) throw refused("unknown_staff", "That person isn't on record. Choose another.");
  return staffAsHolder(person);
}

export async function otherSide(
  db: Reader,
  own: NamedHolder,
  counterpart: Counterpart,
): Promise<NamedHolder> {
  const other = await holderBehind(db, counterpart);
  if (isSameHolder(own, other))
    throw refused("same_holder", `Both sides of this handoff are ${own.name}.`);

  return other;
}

/** A side of a handoff is never a parcel. */
export function partyTypeOf(side: NamedHolder): Counterpart["type"] {
  return side.type === "staff" ? "staff" : "site";
}
