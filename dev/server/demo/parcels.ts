import type { Serial } from "@baton/domain";
import type { SiteRow } from "../../../server/src/db/schema";
import { at } from "./demo-user";
import { endOfDay, onDay } from "./calendar";
import type { Company } from "./company";
import { planLoan } from "./loans";
import { serialRange, STOCK } from "./serials";

export async function addParcels(company: Company): Promise<void> {
  const { db, sites } = company;
  const { keeper } = company.staff;

  async function pack(
    destination: SiteRow,
    serials: Serial[],
    day: number,
    draftId?: string,
  ): Promise<string> {
    const { id } = await keeper.write("/parcels", {
      destinationSiteId: destination.id,
      serials,
      draftId,
    });
    await db.parcels.update({ id }, { createdAt: onDay(day, 9), packedAt: onDay(day, 9) });

    return id;
  }

  async function send(
    id: string,
    cargoCompany: string,
    trackingNumber: string,
    day: number,
  ): Promise<void> {
    const stamp = at(sites.north, onDay(day, 15, 45));
    await keeper.write(`/parcels/${id}/sent`, { ...stamp, cargoCompany, trackingNumber });
  }

  const loanId = await planLoan(company, sites.studio, { count: 6, from: -16, until: 26 });
  const planned = await db.parcels.first({ loanId });
  const delivered = await pack(sites.studio, serialRange(STOCK, 60, 65), -16, planned?.id);
  await send(delivered, "Bluebird Express", "BX7741902235", -16);
  await keeper.write(`/parcels/${delivered}/delivered`, {
    confirmedAt: onDay(-14, 12, 10),
    acceptedBy: "Ines Duarte",
  });

  const toBorrower = await pack(sites.academy, serialRange(STOCK, 66, 69), -2);
  await send(toBorrower, "Meridian Cargo", "MC-5520-8814", -2);

  const toWarehouse = await pack(sites.south, serialRange(STOCK, 70, 79), -1);
  await send(toWarehouse, "Arrow Freight", "AF30018467", -1);

  await pack(sites.studio, serialRange(STOCK, 80, 82), -1);

  const draft = await db.parcels.create({
    originSiteId: sites.north.id,
    destinationSiteId: sites.south.id,
  });
  await db.tasks.insert({
    assigneeId: keeper.id,
    type: "pack_parcel",
    refId: draft.id,
    dueAt: endOfDay(0),
  });
}
