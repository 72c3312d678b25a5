import type { Serial } from "@baton/domain";
import { DAY } from "../src/lib/time";
import type { Company } from "./company";

const YESTERDAY = new Date(Date.now() - DAY).toISOString().slice(0, 10);

/** That time yesterday, given as "08:00". */
export function clock(time: string): string {
  return `${YESTERDAY}T${time}:00.000Z`;
}

export const at = (time: string) => ({ confirmedAt: clock(time) });

export const between = (start: string, end: string) => ({ startedAt: clock(start), ...at(end) });

/** Puts these headsets in the warehouse, before any count unless `when` says otherwise. */
export async function receiveEarly(company: Company, serials: Serial[], when = at("01:00")) {
  const shipment = await company.operations.expectShipment(company.warehouse, serials);
  await company.keeper.confirm(shipment, serials, when);
}

export async function missingSerials({ manager }: Company): Promise<Serial[]> {
  const { groups } = await manager.fleet();
  return groups.flatMap(group => (group.missingSince ? group.serials : [])).sort();
}
