import type { Confirmation, Item } from "@baton/domain";
import type { Work, WorkKind } from "../work";
import { count } from "./count";
import { damageReport, withdrawReport } from "./damage";
import type { Effect, KindDefinition } from "./definition";
import { handoff } from "./handoff";
import { readNotice } from "./notice";
import { packParcel } from "./pack-parcel";
import { deleteParcel, deliverParcel, sendParcel, unpackParcel } from "./parcel-steps";
import { receipt } from "./receipt";
import { stopNotMade } from "./stop-not-made";

export const workKinds: { [Kind in WorkKind]: KindDefinition<Kind> } = {
  receipt,
  handoff,
  stop_not_made: stopNotMade,
  damage_report: damageReport,
  withdraw_report: withdrawReport,
  pack_parcel: packParcel,
  unpack_parcel: unpackParcel,
  send_parcel: sendParcel,
  deliver_parcel: deliverParcel,
  delete_parcel: deleteParcel,
  count,
  read_notice: readNotice,
};

export function kindOf<Kind extends WorkKind>(work: Work<Kind>): KindDefinition<Kind> {
  return workKinds[work.kind];
}

export function itemsOf(work: Work): Item[] {
  return kindOf(work).rows(work);
}

export function confirmationOf(work: Work): Confirmation | null {
  return kindOf(work).confirmation(work);
}

/** The `refId` of the task that this work is for. New handoff may choose a plan along the way. */
export function taskRefOf(work: Work): string {
  return effectOf(work).handoff?.draftId ?? work.subjectId;
}

export function closesTask(work: Work): boolean {
  return kindOf(work).closesTask(work);
}

export function effectOf(work: Work): Effect {
  return kindOf(work).effect(work);
}
