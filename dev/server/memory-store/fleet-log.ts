import type { Tables } from "../../../server/src/db/tables";
import { serialsOf } from "../../../server/src/lib/lists";

type Rows<Row> = { find(where: object): Promise<Row[]> };

/** A write replaces a row, so the rows that were written are the ones that weren't there before. */
async function writtenRows<Row>(before: Rows<Row>, after: Rows<Row>): Promise<Row[]> {
  const untouched = new Set(await before.find({}));
  return (await after.find({})).filter(row => !untouched.has(row));
}

/** Does what the triggers of the fleet's log do in PostgreSQL. */
export async function logFleetChanges(before: Tables, after: Tables): Promise<void> {
  const serials = [
    ...serialsOf(await writtenRows(before.headsets, after.headsets)),
    ...serialsOf(await writtenRows(before.damageReports, after.damageReports)),
    ...(await writtenRows(before.parcels, after.parcels)).flatMap(parcel => parcel.serials),
  ];
  if (serials.length === 0) return;

  const entries = await after.fleetLog.find({});
  await after.fleetLog.insert({ number: entries.length + 1, serials });
}
