import {
  allowedSettlements,
  nameSerials,
  type Saved,
  type Settlement,
  type SettleRequest,
  type User,
} from "@baton/domain";
import { requireManager } from "../directory/permissions";
import { lockHeadsets } from "../custody/admission";
import { markMissingFrom, retireAsNotAHeadset } from "../custody/corrections";
import { lockReceiving } from "../custody/shipments/update-shipment";
import type { DifferenceRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { lookUpNames } from "../directory/names";
import { groupBy, idsOf, serialsOf } from "../lib/lists";
import { refused } from "../lib/refusal";
import { now } from "../lib/time";
import { closeTasks } from "../directory/assignments";
import { readShipment } from "./find-shipment";
import { findUnmoved, strikeOffShipments } from "./strike-off";

type Choice = DifferenceRow & { settlement: Settlement };

function choicesIn({ settlements }: SettleRequest, differences: DifferenceRow[]): Choice[] {
  const chosen = new Map(settlements.map(({ differenceId, outcome }) => [differenceId, outcome]));

  const choices = differences.flatMap(difference => {
    const settlement = chosen.get(difference.id);
    return settlement ? [{ ...difference, settlement }] : [];
  });
  if (choices.length < chosen.size)
    throw refused("unknown_difference", "That difference isn't on this shipment.");

  return choices;
}

async function refuseSettled(tx: Transaction, choices: Choice[]): Promise<void> {
  const settled = choices.filter(choice => choice.outcome !== null);
  if (settled.length === 0) return;

  const managerId = settled.find(choice => choice.settledBy)?.settledBy;
  const names = await lookUpNames(tx, [managerId]);
  const who = managerId ? names.person(managerId) : "A later receipt";

  throw refused("already_settled", `${who} has already settled this.`, serialsOf(settled));
}

function refuseUnfitting(choices: Choice[], unmoved: Set<string | null>): void {
  const unfitting = choices.filter(({ kind, serial, settlement }) => {
    return !allowedSettlements({ kind, mayBeScannedInError: unmoved.has(serial) }).includes(
      settlement,
    );
  });
  if (unfitting.length === 0) return;

  const serials = serialsOf(unfitting);
  const what = serials.length > 0 ? nameSerials(serials) : "The count";
  throw refused("settlement_not_allowed", `${what} can't be settled that way.`, serials);
}

export async function settleDifferences(
  tx: Transaction,
  user: User,
  shipmentId: string,
  request: SettleRequest,
): Promise<Saved> {
  requireManager(user);
  await lockReceiving(tx);
  const shipment = await readShipment(tx, user, shipmentId);

  const differences = await tx.shipmentDifferences.find({ shipmentId });
  const choices = choicesIn(request, differences);
  await refuseSettled(tx, choices);

  const inError = serialsOf(choices.filter(choice => choice.settlement === "scanned_in_error"));
  const notDelivered = serialsOf(choices.filter(choice => choice.settlement === "not_delivered"));
  await lockHeadsets(tx, [...inError, ...notDelivered]);
  refuseUnfitting(choices, new Set(await findUnmoved(tx, shipmentId, inError)));

  const settled = { settledBy: user.id, settledAt: now(), note: request.note || null };
  for (const [outcome, alike] of groupBy(choices, choice => choice.settlement)) {
    await tx.shipmentDifferences.update({ id: idsOf(alike) }, { outcome, ...settled });
  }

  await retireAsNotAHeadset(tx, { serials: inError, performedBy: user.id, reason: settled.note });
  await strikeOffShipments(tx, inError, settled);

  // What a supplier didn't deliver never was ours. What a parcel didn't deliver is missing.
  if (shipment.parcelId) {
    const parcel = { type: "parcel", id: shipment.parcelId, kind: "parcel" } as const;

    await markMissingFrom(tx, parcel, settled.settledAt, {
      serials: notDelivered,
      performedBy: user.id,
      reason: settled.note ?? `Not delivered with ${shipment.reference}`,
    });
  }

  const stillOpen = await tx.shipmentDifferences.first({ shipmentId, outcome: null });
  if (!stillOpen) await closeTasks(tx, "review_damage", shipmentId);

  return { id: shipmentId, status: shipment.status };
}
