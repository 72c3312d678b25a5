import { nameSerials, type Serial } from "@baton/domain";
import type { Reader } from "../db/store";

/** Warns of serials that another open shipment expects, which often means the wrong file. */
export async function listedElsewhere(db: Reader, serials: Serial[]): Promise<string[]> {
  const imported = new Set(serials);
  const open = await db.inboundShipments.pick(["reference", "expectedSerials"], {
    status: ["expected", "receiving"],
  });

  return open.flatMap(({ reference, expectedSerials }) => {
    const shared = expectedSerials?.filter(serial => imported.has(serial)) ?? [];
    return shared.length > 0 ? `Also expected on ${reference}: ${nameSerials(shared)}.` : [];
  });
}
