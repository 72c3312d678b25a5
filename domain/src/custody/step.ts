import { isWorse } from "../rules/differences";
import { isSameHolder } from "../rules/holders";
import type { Condition } from "../schemas/custody";
import { effectOf, hasNoHolderYet } from "./effect";
import {
  type Custody,
  type Effect,
  expectedHolder,
  isScan,
  type ReplayEvent,
  type Step,
} from "./event";

function worseOf(one: Condition | null, other: Condition | null): Condition | null {
  return other && isWorse(other, one) ? other : (one ?? other);
}

function afterMove(custody: Custody, { to, confirmedAt }: ReplayEvent, earlier: Step[]): Custody {
  // Its arrival at a warehouse may be confirmed after a colleague there has packed it.
  const packer = earlier.findLast(({ event }) => event.kind === "parcel_packed")?.event.from;
  const staysPacked = packer && isSameHolder(packer, to);

  return {
    ...custody,
    holder: { type: to.type, id: to.id },
    lastEventAt: confirmedAt,
    missingSince: null,
    packedIn: staysPacked ? custody.packedIn : null,
    loanId: to.kind === "borrower" ? custody.loanId : null,
  };
}

function afterScan(custody: Custody, event: ReplayEvent, effect: Effect): Custody {
  const { lastCondition, lastScannedAt } = custody;
  const { condition, confirmedAt } = event;

  return {
    ...custody,
    missingSince: null,
    lastScannedAt: lastScannedAt && lastScannedAt > confirmedAt ? lastScannedAt : confirmedAt,
    lastCondition:
      effect === "repeated" ? worseOf(lastCondition, condition) : (condition ?? lastCondition),
  };
}

function notedBy(event: ReplayEvent, custody: Custody): Partial<Custody> {
  const { kind, to, confirmedAt, loanId } = event;

  if (kind === "parcel_packed") return { packedIn: to.id };
  if (kind === "count") return { lastCountedAt: confirmedAt };
  if (kind === "missing") return { missingSince: custody.missingSince ?? confirmedAt };
  if (kind === "lost" || kind === "not_a_headset") return { missingSince: null, packedIn: null };

  const isAtBorrower = to.kind === "borrower" && isSameHolder(custody.holder, to);
  return loanId && isAtBorrower ? { loanId } : {};
}

function custodyAfter(
  before: Custody,
  event: ReplayEvent,
  effect: Effect,
  earlier: Step[],
): Custody {
  if (effect === "overtaken") return before;

  const moved = effect === "moved" ? afterMove(before, event, earlier) : before;
  const scanned = isScan(event.kind) ? afterScan(moved, event, effect) : moved;

  return { ...scanned, ...notedBy(event, scanned) };
}

/** What is known of a headset just before its first event. */
export function custodyBefore(first: ReplayEvent): Custody {
  return {
    holder: expectedHolder(first),
    lastEventAt: first.confirmedAt,
    lastCondition: null,
    lastScannedAt: null,
    lastCountedAt: null,
    missingSince: null,
    packedIn: null,
    loanId: null,
  };
}

/** Applies the next event of a headset's history. */
export function nextStep<Event extends ReplayEvent>(
  event: Event,
  before: Custody,
  earlier: Step[],
): Step<Event> {
  const effect = effectOf(event, before, earlier);

  const holderMismatch =
    effect === "moved" &&
    event.kind !== "holder_set" &&
    !isSameHolder(before.holder, expectedHolder(event)) &&
    !hasNoHolderYet(earlier);

  const after = custodyAfter(before, event, effect, earlier);

  return { event, effect, before, after, holderMismatch };
}
