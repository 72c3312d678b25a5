import type { Serial } from "@baton/domain";
import type { Reader } from "../db/store";
import { idsOf } from "../lib/lists";

/**
 * For each of the serials, the reference of the newest other shipment that lists it. A shipment
 * counts while it is open, and after that only if it closed without one of these serials.
 */
export async function findOtherListings(
  db: Reader,
  shipmentId: string,
  serials: Serial[],
): Promise<Map<Serial, string>> {
  if (serials.length === 0) return new Map();

  const open = await db.inboundShipments.pick(["id"], { status: ["expected", "receiving"] });
  const missed = await db.shipmentDifferences.pick(["shipmentId"], {
    kind: "missing",
    serial: serials,
  });
  const ids = [...idsOf(open), ...missed.map(difference => difference.shipmentId)];

  const oldestFirst = await db.inboundShipments.pick(
    ["reference", "expectedSerials"],
    { id: ids.filter(id => id !== shipmentId) },
    { by: ["createdAt"] },
  );

  const wanted = new Set(serials);
  const listedOn = new Map<Serial, string>();

  for (const { reference, expectedSerials } of oldestFirst) {
    for (const serial of expectedSerials ?? []) {
      if (wanted.has(serial)) listedOn.set(serial, reference);
    }
  }

  return listedOn;
}
