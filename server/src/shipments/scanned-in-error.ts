import type { Serial } from "@baton/domain";
import { loadHistories } from "../custody/history";
import type { Reader } from "../db/store";
import { serialsOf } from "../lib/lists";

/** Those whose record this shipment created, and which have neither moved nor been retired since. */
export async function findRetractable(
  db: Reader,
  shipmentId: string,
  serials: Serial[],
): Promise<Set<Serial>> {
  const headsets = await db.headsets.pick(["serial", "status"], { serial: serials });
  const inUse = serialsOf(headsets.filter(headset => headset.status !== "retired"));
  const histories = await loadHistories(db, inUse);

  const retractable = inUse.filter(serial => {
    const newest = histories
      .get(serial)
      ?.sort((one, other) => one.arrival - other.arrival)
      .at(-1);
    return newest?.creates && newest.move.shipmentId === shipmentId;
  });

  return new Set(retractable);
}
