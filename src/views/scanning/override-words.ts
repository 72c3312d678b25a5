import { nameSerials, type Serial } from "@baton/domain";
import { formatDayAndTime } from "../dates";
import type { FleetView } from "../headsets/fleet-view";

/** Who holds these headsets on record and since when, and what an override means. */
export function describeOverride(serials: Serial[], fleet: FleetView, today: Date): string {
  const byHolding = new Map<string, Serial[]>();

  for (const serial of serials) {
    const known = fleet.find(serial);
    if (!known) continue;

    const holding = `Held by ${known.holder.name} since ${formatDayAndTime(known.lastMovedAt, today)}`;
    const group = byHolding.get(holding) ?? [];
    group.push(serial);
    byHolding.set(holding, group);
  }

  const them = serials.length === 1 ? "it" : "them";
  return [
    ...[...byHolding].map(([holding, group]) => `${holding}: ${nameSerials(group)}.`),
    `Go on only if you have ${them} in front of you. A manager will see the override.`,
  ].join("\n\n");
}
