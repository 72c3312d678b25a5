import type { FlaggedRecord } from "@baton/domain";
import type { Names } from "../directory/names";
import { type RecordedMove, sidesOf } from "./move";

/** As much of a move as is shown to people. */
export type ShownMove = Omit<
  RecordedMove,
  "loanId" | "reason" | "toKind" | "arrivedAt" | "headsetLat" | "headsetLng"
>;

type MoveInWords = Omit<FlaggedRecord, "headsetCount" | "serials">;

export function idsNamedBy(move: ShownMove): (string | null)[] {
  return [move.fromId, move.toId, move.shipmentId, move.performedBy];
}

export function describeMove(move: ShownMove, names: Names): MoveInWords {
  const { from, to } = sidesOf(move);
  const giver = from && names.holder(from);
  const taker = names.holder(to);

  return {
    id: move.id,
    kind: move.kind,
    fromName: move.shipmentId ? names.shipment(move.shipmentId) : (giver?.name ?? null),
    toName: taker.name,
    performedByName: move.performedBy && names.person(move.performedBy),
    acceptedBy: move.acceptedBy,
    siteName: [taker, giver].find(side => side?.type === "site")?.name ?? null,
    confirmedAt: move.confirmedAt,
    lat: move.lat,
    lng: move.lng,
    accuracyM: move.accuracyM,
    flags: move.flags,
  };
}
