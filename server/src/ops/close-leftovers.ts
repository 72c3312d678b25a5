import { STANDING_REPORT_STATUSES } from "@baton/domain";
import { lockReceiving, refreshShipments } from "../custody/shipments/update-shipment";
import { closeReportsIfWrittenOff, lockReportsOn } from "../damage/record-decision";
import type { Store } from "../db/store";
import { distinct, idsOf, serialsOf } from "../lib/lists";

/** Closes shipments whose whole list has come, and claims for what came with another shipment. */
async function recheckShipments(store: Store): Promise<void> {
  const open = await store.read.inboundShipments.pick(["id"], { status: "receiving" });
  const short = await store.read.shipmentDifferences.countBy("shipmentId", { kind: "missing" });

  for (const shipmentId of distinct([...idsOf(open), ...short.keys()])) {
    await store.transaction(async tx => {
      await lockReceiving(tx);

      const last = await tx.moves.first({ shipmentId }, { by: ["confirmedAt"], descending: true });
      if (last) await refreshShipments(tx, [shipmentId], last.confirmedAt);
    });
  }
}

async function recheckReports(store: Store): Promise<void> {
  const { damageReports } = store.read;
  const standing = await damageReports.pick(["serial"], { status: STANDING_REPORT_STATUSES });
  const writeOffs = await damageReports.pick(["serial"], {
    serial: serialsOf(standing),
    status: "written_off",
  });

  for (const serial of distinct(serialsOf(writeOffs))) {
    await store.transaction(async tx => {
      await lockReportsOn(tx, serial);
      await closeReportsIfWrittenOff(tx, serial);
    });
  }
}

/** Closes what release 1.0 left open, and today's rules would have closed. */
export async function closeLeftovers(store: Store): Promise<void> {
  await recheckShipments(store);
  await recheckReports(store);
}
