import { isSameHolder } from "../rules/holders";
import { type Custody, type Effect, expectedHolder, type ReplayEvent, type Step } from "./event";
import { firstRecordOf } from "./second-record";

/** True at the start, and again after a manager has said that the record was not a headset. */
export function hasNoHolderYet(earlier: Step[]): boolean {
  const last = earlier.findLast(
    ({ effect, event }) => effect === "moved" || event.kind === "not_a_headset",
  );
  return last?.effect !== "moved";
}

function isOnShipmentAlready(receipt: ReplayEvent, earlier: Step[]): boolean {
  return (
    !hasNoHolderYet(earlier) &&
    earlier.some(({ event }) => event.kind === "receipt" && event.shipmentId === receipt.shipmentId)
  );
}

function wasTakenOutOf(parcelId: string, custody: Custody, earlier: Step[]): boolean {
  const wasPacked = earlier.some(
    ({ event }) => event.kind === "parcel_packed" && event.to.id === parcelId,
  );
  return wasPacked && custody.packedIn !== parcelId;
}

/** A count leaves packed headsets alone, but couldn't know of a packing that synced after it. */
function wasPackedUnknownTo(mark: ReplayEvent, custody: Custody, earlier: Step[]): boolean {
  if (mark.countId === null || custody.packedIn === null) return false;

  const packing = earlier.findLast(({ event }) => event.kind === "parcel_packed");
  return packing !== undefined && packing.event.arrival > mark.arrival;
}

/** What an event does to a headset, given all that happened to it before. */
export function effectOf(event: ReplayEvent, custody: Custody, earlier: Step[]): Effect {
  const isWhereExpected = isSameHolder(custody.holder, expectedHolder(event));
  // Only a first receipt or import can be later, since it is replayed first whatever its time.
  const arrivedLater = custody.lastEventAt > event.confirmedAt;

  switch (event.kind) {
    case "import":
      return hasNoHolderYet(earlier) ? "moved" : "overtaken";
    case "receipt":
      return isOnShipmentAlready(event, earlier) ? "repeated" : "moved";
    case "handoff":
      return firstRecordOf(event, earlier) ? "repeated" : "moved";
    case "holder_set":
      return "moved";
    case "parcel_sent":
      return wasTakenOutOf(event.to.id, custody, earlier) ? "overtaken" : "moved";
    case "parcel_delivered":
      return isWhereExpected ? "moved" : "overtaken";
    case "count":
      return isWhereExpected || arrivedLater ? "noted" : "moved";
    case "missing":
      if (wasPackedUnknownTo(event, custody, earlier)) return "overtaken";
      return isWhereExpected && !arrivedLater ? "noted" : "overtaken";
    case "put_on_loan":
      return isWhereExpected && !arrivedLater ? "noted" : "overtaken";
    case "parcel_packed":
    case "lost":
    case "not_a_headset":
      return "noted";
  }
}
