import { type Counterpart, staffAsHolder, stopKindOf, type User } from "@baton/domain";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { distinct, idsOf, keyBy } from "../lib/lists";
import { obstacleToHandoff, plannedDirection, type PlannedParty } from "./obstacles";
import { lookUpStopPlans } from "./stop-plans";
import type { TaskDetails } from "./subjects";

/** Gives the function that says who each of these sites and people is today. */
async function lookUpParties(
  db: Reader,
  ids: string[],
): Promise<(party: Counterpart) => PlannedParty> {
  const staff = await db.staffUsers.find({ id: ids });
  const staffById = keyBy(staff, person => person.id);
  const names = await lookUpNames(db, [...ids, ...staff.map(person => person.siteId)]);

  const deactivatedIds = idsOf(staff.filter(person => !person.active));
  // The holder has no index, so this query reads the whole fleet.
  const heldCounts =
    deactivatedIds.length > 0
      ? await db.headsets.countBy("holderId", { holderId: deactivatedIds })
      : null;

  return counterpart => {
    const person = staffById.get(counterpart.id);
    const named = names.holder(counterpart);
    const siteName = person?.siteId ? names.site(person.siteId) : null;

    return {
      counterpart,
      name: named.name,
      holder: person ? staffAsHolder({ ...person, siteName }) : named,
      isDeactivated: deactivatedIds.includes(counterpart.id),
      hasHeadsetsToReturn: heldCounts?.has(counterpart.id) ?? false,
    };
  };
}

export async function handoffsToRecord(
  db: Reader,
  ids: string[],
  user: User,
): Promise<TaskDetails[]> {
  const drafts = await db.handoffs.find({ id: ids });
  const partyOf = await lookUpParties(
    db,
    distinct(drafts.flatMap(draft => [draft.fromId, draft.toId])),
  );
  const planOf = await lookUpStopPlans(db, drafts);
  const ownWarehouse = user.role === "keeper" ? user.siteName : null;

  return drafts.map(draft => {
    const giver = partyOf({ type: draft.fromType, id: draft.fromId });
    const receiver = partyOf({ type: draft.toType, id: draft.toId });

    const direction = plannedDirection(user, { giver, receiver });
    const { counterpart, name, holder } = direction === "give" ? receiver : giver;
    const plan = { ...planOf(draft), kind: stopKindOf(giver.holder.kind, receiver.holder.kind) };

    return {
      refId: draft.id,
      siteName: holder.type === "site" ? holder.name : ownWarehouse,
      subject: { kind: "handoff", direction, counterpart, counterpartName: name, plan },
      obstacle: obstacleToHandoff(user, { giver, receiver }),
    };
  });
}
