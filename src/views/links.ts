import type { Serial } from "@baton/domain";
import type { Draft } from "../storage/draft";
import { countingLink } from "./counts/count-links";

export function conditionLink(serial: Serial, scanDraftId: string | null): string {
  return `/condition?serial=${serial}${scanDraftId ? `&scanDraftId=${scanDraftId}` : ""}`;
}

/** A report outside any scanning. With a shipment, it goes on that shipment's claim. */
export function newReportLink(serial: Serial, shipmentId?: string): string {
  return `/condition?serial=${serial}${shipmentId ? `&shipmentId=${shipmentId}` : ""}`;
}

/** Where work on a draft goes on. */
export function draftLink(draft: Draft): string {
  switch (draft.kind) {
    case "receipt":
      // A shipment can have two drafts: a refused receipt that was reopened, and a later one.
      return `/receive/${draft.subjectId}?draftId=${draft.id}`;
    case "handoff":
      return `/handoff/${draft.subjectId}`;
    case "parcel":
      return `/pack/${draft.subjectId}`;
    case "count":
      return `${countingLink(draft.subjectId)}?draftId=${draft.id}`;
    case "report":
      return conditionLink(draft.serial, draft.scanDraftId);
  }
}

export function reportLink(reportId: string, shipmentId?: string): string {
  return `/report/${reportId}${shipmentId ? `?shipmentId=${shipmentId}` : ""}`;
}
