import type { MoveSummary } from "@baton/domain";
import type { MoveColumns } from "../db/queries/headset-history";
import type { Names } from "../directory/names";
import { sidesOf } from "./move";

export function idsNamedBy(move: MoveColumns): (string | null)[] {
  return [move.fromId, move.toId, move.shipmentId, move.performedBy, move.struckBy];
}

function describeStrike(move: MoveColumns, names: Names): MoveSummary["strike"] {
  const { struckAt, struckBy, strikeReason } = move;
  if (!struckAt || !struckBy || !strikeReason) return null;

  return { at: struckAt, byName: names.person(struckBy), reason: strikeReason };
}

export function describeMove(move: MoveColumns, names: Names): MoveSummary {
  const { from, to } = sidesOf(move);
  const giver = from && names.holder(from);

  return {
    id: move.id,
    kind: move.kind,
    fromName: move.shipmentId ? names.shipment(move.shipmentId) : (giver?.name ?? null),
    toName: names.holder(to).name,
    performedByName: move.performedBy && names.person(move.performedBy),
    acceptedBy: move.acceptedBy,
    siteName: names.siteAt({ lat: move.headsetLat, lng: move.headsetLng }, [to.id, from?.id]),
    confirmedAt: move.confirmedAt,
    lat: move.lat,
    lng: move.lng,
    accuracyM: move.accuracyM,
    flags: move.flags,
    reason: move.reason,
    countId: move.countId,
    strike: describeStrike(move, names),
  };
}
