import {
  madeDuringId,
  siteAsHolder,
  statusAfterMove,
  type Condition,
  type FleetGroup,
  type FleetParcel,
  type FleetReport,
  type NamedHolder,
  type Serial,
} from "@baton/domain";
import type { Effect } from "../../outbox/kinds/definition";
import { confirmationOf, effectOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";

export type HeadsetState = Omit<FleetGroup, "serials">;

/** The phone's copy of the fleet, as the work queued so far leaves it. */
export type PendingFleet = {
  userId: string;
  find: (serial: Serial) => HeadsetState | undefined;
  set: (serial: Serial, state: HeadsetState) => void;
  reports: Map<string, FleetReport>;
  parcels: Map<string, FleetParcel>;
};

function newHeadset(holder: NamedHolder, at: string): HeadsetState {
  return {
    holderType: holder.type,
    holderId: holder.id,
    status: statusAfterMove(undefined, holder.kind),
    retiredReason: null,
    packedIn: null,
    missingSince: null,
    lastCountedAt: null,
    lastCondition: null,
    model: null,
    loanId: null,
    lastMovedAt: at,
    lastScannedAt: null,
  };
}

/** Work can be older than the copy's last move, and then that move stands. */
function afterMove(headset: HeadsetState, to: NamedHolder, at: string): HeadsetState {
  if (headset.status === "retired" || at < headset.lastMovedAt) return headset;

  return {
    ...headset,
    holderType: to.type,
    holderId: to.id,
    status: statusAfterMove(headset.status, to.kind),
    packedIn: null,
    missingSince: to.id === headset.holderId ? headset.missingSince : null,
    loanId: to.kind === "borrower" ? headset.loanId : null,
    lastMovedAt: at,
  };
}

function afterScan(headset: HeadsetState, condition: Condition, at: string): HeadsetState {
  const { lastScannedAt, missingSince } = headset;
  if (lastScannedAt !== null && at < lastScannedAt) return headset;

  const isStillMissing = missingSince !== null && at < missingSince;
  return {
    ...headset,
    lastCondition: condition,
    lastScannedAt: at,
    missingSince: isStillMissing ? missingSince : null,
  };
}

/** Where the work leaves one of its headsets: with whom, and packed in what. */
function afterWork(
  known: HeadsetState | undefined,
  work: Work,
  effect: Effect,
  at: string,
): HeadsetState | undefined {
  const { movesTo, subjectId } = work;

  if (movesTo && effect.scanned) {
    const isReceipt = effect.shipmentStatus !== undefined;
    const isNew = !known || (isReceipt && known.retiredReason === "scanned_in_error");
    return isNew ? newHeadset(movesTo, at) : afterMove(known, movesTo, at);
  }

  if (!known) return undefined;
  if (effect.packedParcel)
    return at < known.lastMovedAt ? known : { ...known, packedIn: subjectId };

  // A parcel's later steps scan nothing, so they apply only to what is still in it.
  if (known.packedIn !== subjectId && known.holderId !== subjectId) return known;
  return movesTo ? afterMove(known, movesTo, at) : { ...known, packedIn: null };
}

function applyToHeadsets(fleet: PendingFleet, work: Work, effect: Effect): void {
  const conditions = new Map(effect.scanned?.map(item => [item.serial, item.condition]));
  const confirmedAt = confirmationOf(work)?.confirmedAt;

  for (const serial of work.serials) {
    const known = fleet.find(serial);
    // Work that has no time, such as Unpack, counts as no older than the last move.
    const at = confirmedAt ?? known?.lastMovedAt;
    if (!at) continue;

    const after = afterWork(known, work, effect, at);
    if (!after) continue;

    const condition = conditions.get(serial);
    fleet.set(serial, condition ? afterScan(after, condition, at) : after);
  }
}

/** A mark stands only if that holder still has the headset, and nothing has touched it since. */
function markNotFound(fleet: PendingFleet, holderId: string, serials: Serial[], at: string): void {
  for (const serial of serials) {
    const known = fleet.find(serial);
    if (known?.holderId !== holderId || known.status === "retired") continue;

    const isTouched = [known.lastMovedAt, known.lastScannedAt].some(time => time && time > at);
    if (!isTouched) fleet.set(serial, { ...known, missingSince: known.missingSince ?? at });
  }
}

/** A count is dated at its start, so whatever has happened to a headset since then stands. */
function applyCount(fleet: PendingFleet, work: Work, part: NonNullable<Effect["countPart"]>): void {
  const { items, startedAt, outcome } = part;
  const warehouse = siteAsHolder({ id: work.subjectId, name: work.title, kind: "warehouse" });

  for (const serial of outcome?.extra ?? []) {
    const known = fleet.find(serial);
    if (known) fleet.set(serial, afterMove(known, warehouse, startedAt));
  }

  for (const { serial, condition } of items) {
    const known = fleet.find(serial);
    if (known?.holderId !== warehouse.id) continue;

    // Until the count is finished, only a missing headset's scan is recorded.
    if (!outcome && known.missingSince === null) continue;
    fleet.set(serial, { ...afterScan(known, condition, startedAt), lastCountedAt: startedAt });
  }

  if (outcome) markNotFound(fleet, warehouse.id, outcome.notFound, outcome.startedAt);
}

/** What a handoff says besides its move: which headsets weren't found, and the loan that the rest join. */
function applyHandoffAnswers(fleet: PendingFleet, { handoff }: Effect): void {
  if (!handoff) return;
  const { items, loanId, notFound = [], counterpart, confirmedAt } = handoff;

  markNotFound(fleet, counterpart.id, notFound, confirmedAt);
  if (!loanId) return;

  for (const { serial } of items) {
    const known = fleet.find(serial);
    if (known?.holderId === counterpart.id) fleet.set(serial, { ...known, loanId });
  }
}

function applyToParcel({ parcels }: PendingFleet, id: string, effect: Effect): void {
  const notSent = { cargoCompany: null, trackingNumber: null, sentAt: null };
  if (effect.packedParcel)
    parcels.set(id, { id, status: "packed", ...notSent, ...effect.packedParcel });

  const parcel = parcels.get(id);
  if (parcel) parcels.set(id, { ...parcel, ...effect.parcelChanges });
}

function applyToReports({ reports, userId }: PendingFleet, effect: Effect): void {
  const { filedReport, withdrawnReportId } = effect;

  if (withdrawnReportId && reports.get(withdrawnReportId)?.status === "open") {
    reports.delete(withdrawnReportId);
  }

  // After a lost reply the copy has the report already, perhaps with a manager's decision.
  if (filedReport && !reports.has(filedReport.clientId)) {
    const { clientId: id, serial, note } = filedReport;
    const madeDuring = madeDuringId(filedReport);
    reports.set(id, { id, serial, note, madeDuring, status: "open", reportedBy: userId });
  }
}

/** Does to the phone's copy what the server will do to the fleet once it has this work. */
export function applyWork(fleet: PendingFleet, work: Work): void {
  const effect = effectOf(work);

  if (effect.countPart) return applyCount(fleet, work, effect.countPart);

  applyToHeadsets(fleet, work, effect);
  applyHandoffAnswers(fleet, effect);
  applyToParcel(fleet, work.subjectId, effect);
  applyToReports(fleet, effect);
}
