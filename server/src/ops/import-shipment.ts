import { isDeepStrictEqual } from "node:util";
import { countOf, nameSerials, type Serial } from "@baton/domain";
import type { ShipmentRow, SiteRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { serialsOf } from "../lib/lists";
import { askKeepersToReceive } from "../directory/assignments";
import { allSites, findSite } from "./find-site";
import { listedElsewhere } from "./listed-elsewhere";
import { readList, type ListedHeadset } from "./lists/read-list";

export type ShipmentOptions = { site: string; column?: string; reference: string; due?: Date };

function modelsOf(headsets: ListedHeadset[]): Record<Serial, string> | null {
  const models = headsets.flatMap(({ serial, model }) => (model ? [[serial, model] as const] : []));
  return models.length > 0 ? Object.fromEntries(models) : null;
}

async function findByReference(
  tx: Transaction,
  siteId: string,
  reference: string,
): Promise<ShipmentRow | undefined> {
  const shipments = await tx.inboundShipments.pick(["id", "reference"], { siteId });
  const match = shipments.find(each => each.reference.toLowerCase() === reference.toLowerCase());

  return match && tx.inboundShipments.first({ id: match.id });
}

function hasSameList(shipment: ShipmentRow, headsets: ListedHeadset[]): boolean {
  return (
    isDeepStrictEqual(new Set(shipment.expectedSerials), new Set(serialsOf(headsets))) &&
    isDeepStrictEqual(shipment.expectedModels, modelsOf(headsets))
  );
}

async function warningsAbout(tx: Transaction, serials: Serial[]): Promise<string[]> {
  const known = serialsOf(
    await tx.headsets.pick(["serial"], { serial: serials }, { by: ["serial"] }),
  );
  const onRecord = known.length > 0 ? [`Already in the fleet: ${nameSerials(known)}.`] : [];

  return [...onRecord, ...(await listedElsewhere(tx, serials))];
}

function describeTasks(keepers: string[], due: Date | undefined): string {
  if (keepers.length === 0) return "It has no active keeper, so nobody gets a task.";

  const when = due
    ? `due ${due.toLocaleDateString("en-GB", { dateStyle: "long" })}`
    : "with no due date";
  return `Task for ${keepers.join(", ")}, ${when}.`;
}

async function expectShipment(
  tx: Transaction,
  site: SiteRow,
  headsets: ListedHeadset[],
  { reference, due }: ShipmentOptions,
): Promise<string[]> {
  if (site.kind !== "warehouse") {
    throw new Error(`${site.name} is a borrower, and only a warehouse can receive a shipment.`);
  }

  await tx.advisoryLock(`shipments of ${site.id}`);
  const earlier = await findByReference(tx, site.id, reference);

  if (earlier && hasSameList(earlier, headsets)) {
    return [`${site.name} already has ${earlier.reference} with this list, so nothing changes.`];
  }
  if (earlier) {
    throw new Error(
      `${site.name} already has ${earlier.reference} with a different list. ` +
        "Use another reference, or delete that shipment first if none of it has been received.",
    );
  }

  const serials = serialsOf(headsets);
  const warnings = await warningsAbout(tx, serials);

  const shipment = await tx.inboundShipments.create({
    reference,
    siteId: site.id,
    expectedCount: serials.length,
    expectedSerials: serials,
    expectedModels: modelsOf(headsets),
  });
  const keepers = await askKeepersToReceive(tx, shipment, due?.toISOString() ?? null);

  return [
    `${site.name} expects ${reference}, with ${countOf(serials.length, "headset")}.`,
    describeTasks(keepers, due),
    ...warnings,
  ];
}

/** Gives the lines to print. */
export async function importShipment(
  tx: Transaction,
  file: string,
  options: ShipmentOptions,
): Promise<string[]> {
  const site = findSite(await allSites(tx), options.site);
  const { headsets, description } = await readList(file, { column: options.column });

  return [...description, "", ...(await expectShipment(tx, site, headsets, options))];
}
