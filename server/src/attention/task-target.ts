import { stopKindOf, type User } from "@baton/domain";
import type { HandoffRow, TaskRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { distinct, groupBy } from "../lib/lists";
import {
  obstacleToHandoff,
  obstacleToReview,
  obstacleToWarehouseWork,
  type PlannedParties,
} from "../tasks/obstacles";
import { lookUpParties } from "../tasks/planned-parties";

/** What a task points at, as someone sees it who isn't asked to do it. */
export type TaskTarget = {
  refId: string;
  title: string;
  obstacleFor: (person: User) => string | null;
  loanId?: string | null;
  handoff?: PlannedParties & { draft: HandoffRow };
};

async function shipments(db: Reader, ids: string[]): Promise<TaskTarget[]> {
  const found = await db.inboundShipments.pick(["id", "reference", "siteId"], { id: ids });
  const names = await lookUpNames(db, distinct(found.map(shipment => shipment.siteId)));

  return found.map(({ id, reference, siteId }) => ({
    refId: id,
    title: `Receive ${reference}`,
    obstacleFor: person =>
      obstacleToWarehouseWork(person, { id: siteId, name: names.site(siteId) }),
  }));
}

async function parcels(db: Reader, ids: string[]): Promise<TaskTarget[]> {
  const found = await db.parcels.pick(["id", "originSiteId", "destinationSiteId", "loanId"], {
    id: ids,
  });
  const siteIds = found.flatMap(parcel => [parcel.originSiteId, parcel.destinationSiteId]);
  const names = await lookUpNames(db, siteIds);

  return found.map(({ id, originSiteId, destinationSiteId, loanId }) => ({
    refId: id,
    title: `Parcel to ${names.site(destinationSiteId)}`,
    obstacleFor: person =>
      obstacleToWarehouseWork(person, { id: originSiteId, name: names.site(originSiteId) }),
    loanId,
  }));
}

function handoffTitle({ giver, receiver }: PlannedParties): string {
  const titles = {
    pickup: `Pickup at ${giver.holder.name}`,
    delivery: `Delivery to ${receiver.name}`,
    collection: `Collection from ${giver.name}`,
    plain: `Handoff from ${giver.name} to ${receiver.name}`,
  };
  return titles[stopKindOf(giver.holder.kind, receiver.holder.kind)];
}

async function handoffs(db: Reader, ids: string[]): Promise<TaskTarget[]> {
  const drafts = await db.handoffs.find({ id: ids });
  const partiesOf = await lookUpParties(db, drafts);

  return drafts.map(draft => ({
    refId: draft.id,
    title: handoffTitle(partiesOf(draft)),
    obstacleFor: person => obstacleToHandoff(person, partiesOf(draft)),
    loanId: draft.loanId,
    handoff: { draft, ...partiesOf(draft) },
  }));
}

async function reviews(db: Reader, ids: string[]): Promise<TaskTarget[]> {
  const reports = await db.damageReports.pick(["id", "serial"], { id: ids });
  const discrepancies = await db.inboundShipments.pick(["id", "reference"], { id: ids });

  return [
    ...reports.map(({ id, serial }) => ({ refId: id, title: `Review ${serial}` })),
    ...discrepancies.map(({ id, reference }) => ({ refId: id, title: `Review ${reference}` })),
  ].map(review => ({ ...review, obstacleFor: obstacleToReview }));
}

const finders = {
  receive_shipment: shipments,
  pack_parcel: parcels,
  handoff: handoffs,
  review_damage: reviews,
};

type Pointer = Pick<TaskRow, "type" | "refId">;

/** The same for everyone's tasks for one piece of work. */
export function targetKey({ type, refId }: Pointer): string {
  return `${type} ${refId}`;
}

/** By `targetKey`. */
export async function lookUpTargets(
  db: Reader,
  tasks: Pointer[],
): Promise<Map<string, TaskTarget>> {
  const targets = new Map<string, TaskTarget>();

  for (const [type, ofType] of groupBy(tasks, task => task.type)) {
    const found = await finders[type](db, distinct(ofType.map(task => task.refId)));
    for (const target of found) targets.set(targetKey({ type, refId: target.refId }), target);
  }

  return targets;
}

export function isCollection({ handoff }: TaskTarget): boolean {
  return handoff?.giver.holder.kind === "borrower";
}
