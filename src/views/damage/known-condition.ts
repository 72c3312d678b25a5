import type { Item, Serial } from "@baton/domain";
import type { FleetView } from "../headsets/fleet-view";

/** The row that a scan starts with: the last known condition, and the report on known damage. */
export function startingRow(fleet: FleetView, serial: Serial): Item {
  return {
    serial,
    condition: fleet.conditionOf(serial),
    damageReportId: fleet.reportsOn(serial).at(-1)?.id,
  };
}

/** A row from an earlier packing, with the damage that has been reported or cleared since. */
export function withCurrentDamage(fleet: FleetView, row: Item): Item {
  const current = startingRow(fleet, row.serial);
  const involvesDamage = row.condition === "damaged" || current.condition === "damaged";

  return involvesDamage ? { ...row, ...current } : row;
}
