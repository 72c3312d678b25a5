import { isScan, type Serial, statusWith } from "@baton/domain";
import type { HeadsetRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { groupBy, serialsOf } from "../lib/lists";
import type { MoveItem, RecordedMove } from "./move";

/** A receipt or an import makes a record of each headset that has none, and gives their serials. */
export async function createUnknown(
  tx: Transaction,
  move: RecordedMove,
  items: MoveItem[],
): Promise<Set<Serial>> {
  if (move.kind !== "receipt" && move.kind !== "import") return new Set();

  const wanted = items.map(({ serial, model = null, condition = null }) => ({
    serial,
    model,
    lastCondition: condition,
  }));
  const created = await tx.createHeadsets(wanted, {
    status: statusWith[move.toKind],
    holderType: move.toType,
    holderId: move.toId,
    lastLat: move.headsetLat,
    lastLng: move.headsetLng,
    lastEventAt: move.confirmedAt,
    lastRecordAt: move.confirmedAt,
    lastScannedAt: isScan(move.kind) ? move.confirmedAt : null,
  });

  return new Set(created);
}

/** Ends the retirement of headsets that were lost or scanned in error, and gives their new rows. */
export async function bringBack(
  tx: Transaction,
  move: RecordedMove,
  items: MoveItem[],
): Promise<HeadsetRow[]> {
  const serial = serialsOf(items);
  const status = statusWith[move.toKind];
  await tx.headsets.update({ serial }, { status, retiredReason: null, outOfServiceSince: null });

  const repairs = await tx.damageReports.pick(["serial"], { serial, status: "under_repair" });
  await tx.headsets.update(
    { serial: serialsOf(repairs) },
    { status: "under_repair", outOfServiceSince: move.confirmedAt },
  );

  for (const [model, ofModel] of groupBy(items, item => item.model)) {
    if (model) await tx.headsets.update({ serial: serialsOf(ofModel) }, { model });
  }

  return tx.headsets.find({ serial });
}
