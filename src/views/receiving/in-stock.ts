import type { PackingList, Serial } from "@baton/domain";
import type { FleetView } from "../headsets/fleet-view";

/** Without a list, only the records can tell a new arrival from a headset off the shelf. */
export function isAlreadyInStock(
  serial: Serial,
  { siteId, expectedSerials }: Pick<PackingList, "siteId" | "expectedSerials">,
  fleet: FleetView,
): boolean {
  if (expectedSerials) return false;

  const known = fleet.find(serial);
  return known !== undefined && known.holder.id === siteId && known.status !== "retired";
}
