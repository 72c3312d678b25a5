import { type Counterpart, staffAsHolder } from "@baton/domain";
import type { HandoffRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { distinct, keyBy } from "../lib/lists";
import type { PlannedParties, PlannedParty } from "./obstacles";

/** Gives the function that says who the two sides of each of these drafts are today. */
export async function lookUpParties(
  db: Reader,
  drafts: HandoffRow[],
): Promise<(draft: HandoffRow) => PlannedParties> {
  const ids = distinct(drafts.flatMap(draft => [draft.fromId, draft.toId]));
  const staff = await db.staffUsers.find({ id: ids });
  const staffById = keyBy(staff, person => person.id);
  const names = await lookUpNames(db, [...ids, ...staff.map(person => person.siteId)]);

  const isDeactivated = (id: string): boolean => staffById.get(id)?.active === false;
  const leaversToReceiveFrom = drafts
    .filter(draft => names.holder({ type: draft.toType, id: draft.toId }).kind !== "borrower")
    .map(draft => draft.fromId)
    .filter(isDeactivated);
  // The holder has no index, so this query reads the whole fleet.
  const heldCounts =
    leaversToReceiveFrom.length > 0
      ? await db.headsets.countBy("holderId", { holderId: leaversToReceiveFrom })
      : null;

  function partyOf(counterpart: Counterpart): PlannedParty {
    const person = staffById.get(counterpart.id);
    const named = names.holder(counterpart);
    const siteName = person?.siteId ? names.site(person.siteId) : null;

    return {
      counterpart,
      name: named.name,
      holder: person ? staffAsHolder({ ...person, siteName }) : named,
      isDeactivated: isDeactivated(counterpart.id),
      hasHeadsetsToReturn: heldCounts?.has(counterpart.id) ?? false,
    };
  }

  return draft => ({
    giver: partyOf({ type: draft.fromType, id: draft.fromId }),
    receiver: partyOf({ type: draft.toType, id: draft.toId }),
  });
}
