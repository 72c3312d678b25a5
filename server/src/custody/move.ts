import {
  type Condition,
  type Flag,
  type Holder,
  type HolderKind,
  type Item,
  limits,
  type MoveKind,
  NO_PLACE,
  type Place,
  type Rest,
} from "@baton/domain";
import type { HeadsetRow, MoveRow } from "../db/schema";
import { MINUTE, notInFuture, now } from "../lib/time";

const CLOCK_TOLERANCE = 2 * MINUTE;

export type MoveItem = Omit<Item, "condition"> & {
  condition?: Condition;
  /** For a headset that this move creates. */
  model?: string | null;
};

export type Move = {
  id: string;
  kind: MoveKind;
  items: MoveItem[];
  from?: Holder;
  to: Holder & { kind: HolderKind };
  confirmedAt: string;
  /** When a parcel was sent: it can't arrive earlier, whatever a phone's clock says. */
  notBefore?: string | null;
  /** Left out when no phone was at the place, as in an import or a delivery. */
  fix?: Place;
  /** The site whose coordinates the headsets take, instead of the fix. */
  at?: { lat: number; lng: number };
  shipmentId?: string;
  loanId?: string | null;
  planId?: string;
  planRest?: Rest;
  countId?: string;
  countedUntil?: string;
  performedBy?: string;
  acceptedBy?: string;
  reason?: string | null;
  flags?: Flag[];
};

/** A move's row, less what depends on its headsets or comes later. */
export type RecordedMove = Omit<
  MoveRow,
  | "number"
  | "headsetCount"
  | "flaggedSerials"
  | "awaitsManager"
  | "seenBy"
  | "seenAt"
  | "struckAt"
  | "struckBy"
  | "strikeReason"
>;

function usableFix({ lat, lng, accuracyM }: Place): Place {
  return accuracyM !== null && accuracyM <= limits.fixAccuracyM
    ? { lat, lng, accuracyM }
    : NO_PLACE;
}

export function isDoubtfulTime(phoneTime: string): boolean {
  return Date.parse(phoneTime) > Date.now() + CLOCK_TOLERANCE;
}

function believableTime({ confirmedAt, notBefore }: Move): string {
  const time = notInFuture(confirmedAt);
  return notBefore && time < notBefore ? notBefore : time;
}

/** Decides what to believe of the time and place that a phone reported. */
export function toRecordedMove(move: Move): RecordedMove {
  const fix = usableFix(move.fix ?? NO_PLACE);
  const point = move.at ?? fix;

  const flags = [...(move.flags ?? [])];
  if (move.fix && fix.lat === null) flags.push("no_location");
  if (isDoubtfulTime(move.confirmedAt)) flags.push("doubtful_time");

  return {
    id: move.id,
    kind: move.kind,
    fromType: move.from?.type ?? null,
    fromId: move.from?.id ?? null,
    toType: move.to.type,
    toId: move.to.id,
    toKind: move.to.kind,
    shipmentId: move.shipmentId ?? null,
    loanId: move.loanId ?? null,
    planId: move.planId ?? null,
    planRest: move.planRest ?? null,
    countId: move.countId ?? null,
    countedUntil: move.countedUntil ?? null,
    reason: move.reason ?? null,
    performedBy: move.performedBy ?? null,
    acceptedBy: move.acceptedBy ?? null,
    confirmedAt: believableTime(move),
    arrivedAt: now(),
    ...fix,
    headsetLat: point.lat,
    headsetLng: point.lng,
    flags,
  };
}

export function holderOf(headset: Pick<HeadsetRow, "holderType" | "holderId">): Holder {
  return { type: headset.holderType, id: headset.holderId };
}

export function sidesOf({
  fromType,
  fromId,
  toType,
  toId,
}: Pick<MoveRow, "fromType" | "fromId" | "toType" | "toId">): { from: Holder | null; to: Holder } {
  return {
    from: fromType && fromId ? { type: fromType, id: fromId } : null,
    to: { type: toType, id: toId },
  };
}
