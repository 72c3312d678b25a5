import type { Serial } from "@baton/domain";
import type { Reader } from "../../db/store";
import { distinct, idsOf } from "../../lib/lists";

type Listing = { serial: Serial; shipmentId: string; reference: string };

/**
 * Where these serials are listed, oldest shipment first. A shipment counts while it is open, and
 * after that only if it closed without one of them.
 */
export async function findListings(db: Reader, serials: Serial[]): Promise<Listing[]> {
  if (serials.length === 0) return [];

  const open = await db.inboundShipments.pick(["id"], { status: ["expected", "receiving"] });
  const missed = await db.shipmentDifferences.pick(["shipmentId"], {
    kind: "missing",
    serial: serials,
  });

  const shipments = await db.inboundShipments.pick(
    ["id", "reference", "expectedSerials"],
    { id: distinct([...idsOf(open), ...missed.map(difference => difference.shipmentId)]) },
    { by: ["createdAt"] },
  );
  const wanted = new Set(serials);

  return shipments.flatMap(({ id: shipmentId, reference, expectedSerials }) =>
    (expectedSerials ?? [])
      .filter(serial => wanted.has(serial))
      .map(serial => ({ serial, shipmentId, reference })),
  );
}
