import { at } from "./demo-user";
import { endOfDay, onDay } from "./calendar";
import type { Company } from "./company";
import { handoffOf, withCarrier } from "./handoffs";
import { serialRange, STOCK } from "./serials";

async function addSlowParcel({ db, sites, staff: { southKeeper } }: Company): Promise<void> {
  const packedAt = onDay(-16, 9);
  const { id } = await southKeeper.write("/parcels", {
    destinationSiteId: sites.museum.id,
    serials: serialRange(STOCK, 300, 304),
    packedAt,
  });
  await db.parcels.update({ id }, { createdAt: packedAt });

  await southKeeper.write(`/parcels/${id}/sent`, {
    ...at(sites.south, onDay(-16, 15, 10)),
    cargoCompany: "Bluebird Express",
    trackingNumber: "BX7741908810",
  });
}

/** A carrier who left with three headsets and a delivery still to make. */
async function addLeaver(company: Company): Promise<void> {
  const { db, sites, staff } = company;
  const { id } = staff.leaver;

  const pickup = handoffOf("give", 105, 107, at(sites.north, onDay(-5, 9, 20)));
  await withCarrier(company, pickup, staff.leaver);

  const draft = await db.handoffs.create({
    fromType: "staff",
    fromId: id,
    toType: "site",
    toId: sites.studio.id,
    expectedCount: 3,
  });
  await db.tasks.insert({ assigneeId: id, type: "handoff", refId: draft.id, dueAt: endOfDay(2) });
  await db.staffUsers.update({ id }, { active: false });
}

/** The lines of Needs attention that the rest of the demo doesn't cause. */
export async function addLooseEnds(company: Company): Promise<void> {
  await addSlowParcel(company);
  await addLeaver(company);

  const spares = handoffOf("give", 108, 109, at(company.sites.north, onDay(-11, 8, 15)));
  await withCarrier(company, spares);
}
