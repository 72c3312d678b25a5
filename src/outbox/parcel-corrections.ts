import type { Parcel } from "@baton/domain";
import type { ParcelDraft } from "../storage/draft";
import type { OutboxItem } from "./item";
import { laterStepsOf } from "./order";
import type { Work } from "./work";

export type ParcelIds = Pick<ParcelDraft, "subjectId" | "serverDraftId">;

/** The same step, taken with another parcel. */
export function onParcel(step: Work, { subjectId, serverDraftId }: ParcelIds): Work {
  if (step.kind === "pack_parcel") {
    const draft = { ...step.draft, subjectId, serverDraftId };
    return { ...step, subjectId, draft, payload: { ...step.payload, draftId: subjectId } };
  }

  const { movesTo } = step;
  return {
    ...step,
    subjectId,
    movesTo: movesTo?.type === "parcel" ? { ...movesTo, id: subjectId } : movesTo,
  };
}

/** The same Mark sent, for what the parcel holds since a colleague repacked it. */
export function sendingAsRepacked(work: Work<"send_parcel">, { serials, packedAt }: Parcel): Work {
  // A parcel can't have left before it was last packed.
  const isTooEarly = packedAt !== null && work.payload.confirmedAt < packedAt;
  const confirmedAt = isTooEarly ? packedAt : work.payload.confirmedAt;

  return {
    ...work,
    serials,
    payload: { ...work.payload, serials, confirmedAt, leaveOut: undefined },
  };
}

function withContentsOf(corrected: Work, original: Work, step: Work): Work {
  if (step.kind === "delete_parcel") return step;

  // One that was handed off between the two steps stays out.
  const named = new Set(step.serials);
  const takenOut = new Set(original.serials.filter(serial => !named.has(serial)));
  const serials = corrected.serials.filter(serial => !takenOut.has(serial));

  return step.kind === "send_parcel"
    ? { ...step, serials, payload: { ...step.payload, serials } }
    : { ...step, serials };
}

function withDestinationOf({ title, payload }: Work<"pack_parcel">, step: Work): Work {
  const { movesTo } = step;
  const isDelivery = movesTo?.type === "site";

  return {
    ...step,
    title,
    movesTo: isDelivery ? { ...movesTo, id: payload.destinationSiteId } : movesTo,
  };
}

/** The steps that wait behind a parcel's refused step, made to agree with its correction. */
export function stepsAfterCorrection(corrected: Work, items: OutboxItem[]): Work[] {
  const refused = items.find(item => item.clientId === corrected.payload.clientId);
  if (refused?.state !== "refused") return [];

  const steps = laterStepsOf(refused, items).map(item => item.work);
  const withContents = (step: Work): Work => withContentsOf(corrected, refused.work, step);

  if (corrected.kind === "send_parcel") return steps.map(withContents);
  if (corrected.kind !== "pack_parcel") return [];

  // From a later packing on, the steps are about what that one holds.
  const repacking = steps.findIndex(step => step.kind === "pack_parcel");
  const end = repacking === -1 ? steps.length : repacking;
  const following = steps
    .slice(0, end)
    .map(step => withDestinationOf(corrected, withContents(step)));

  return [...following, ...steps.slice(end)].map(step => onParcel(step, corrected.draft));
}
