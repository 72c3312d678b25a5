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
