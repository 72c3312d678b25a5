import {
  type CorrectionRequest,
  nameSerials,
  type Saved,
  type Serial,
  type User,
} from "@baton/domain";
import { isRetiredUnseen, lockHeadsets, refuseBlocked } from "../custody/admission";
import {
  type Correction,
  findNeverMoved,
  markMissing,
  retireAsNotAHeadset,
  setHolder,
  writeOffAsLost,
} from "../custody/corrections";
import { lockReceiving } from "../custody/shipments/update-shipment";
import type { Transaction } from "../db/store";
import { requireManager } from "../directory/permissions";
import { holderBehind } from "../handoffs/parties";
import { distinct, serialsOf } from "../lib/lists";
import { refused } from "../lib/refusal";
import { now } from "../lib/time";
import { putBackOnShipments, strikeOffShipments } from "../shipments/strike-off";

function refuseAny(serials: Serial[], problem: string): void {
  if (serials.length === 0) return;
  throw refused("correction_not_allowed", `${problem}: ${nameSerials(serials)}.`, serials);
}

async function retireIfNeverMoved(tx: Transaction, correction: Correction): Promise<void> {
  const neverMoved = await findNeverMoved(tx, correction.serials);
  const moved = correction.serials.filter(serial => !neverMoved.has(serial));
  refuseAny(moved, "Has moved since it was recorded, so it is a headset");

  await retireAsNotAHeadset(tx, correction);
  await strikeOffShipments(tx, correction.serials, {
    settledBy: correction.performedBy,
    settledAt: now(),
    note: correction.reason,
  });
}

export async function correctHeadsets(
  tx: Transaction,
  user: User,
  { clientId: id, kind, reason, holder, ...request }: CorrectionRequest,
): Promise<Saved> {
  requireManager(user);
  if (kind === "not_a_headset" || kind === "holder") await lockReceiving(tx);

  const serials = distinct(request.serials);
  const headsets = await lockHeadsets(tx, serials);
  refuseBlocked(serials, serial => (headsets.has(serial) ? null : "never_received"));

  const retired = serials.filter(serial => headsets.get(serial)?.status === "retired");
  if (kind !== "holder") refuseAny(retired, "Already retired");

  const correction = { id, serials, reason, performedBy: user.id };

  if (kind === "missing") await markMissing(tx, correction);
  if (kind === "lost") await writeOffAsLost(tx, correction);
  if (kind === "not_a_headset") await retireIfNeverMoved(tx, correction);
  if (kind === "holder" && holder) {
    const broughtBack = serialsOf([...headsets.values()].filter(isRetiredUnseen));

    await setHolder(tx, await holderBehind(tx, holder), correction);
    await putBackOnShipments(tx, broughtBack, now());
  }

  return { id };
}
