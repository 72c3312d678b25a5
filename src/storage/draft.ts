import type {
  AcceptanceTerms,
  Counterpart,
  Direction,
  Doubt,
  Item,
  MadeDuring,
  Rest,
  Serial,
  Signature,
} from "@baton/domain";
import { sumOf } from "../lib/lists";

type Common = {
  /** The clientId that it will be sent with. */
  id: string;
  /** The shipment, handoff, parcel or report that it is about. A task's `refId` matches this. */
  subjectId: string;
  title: string;
  /** It was reopened from refused work, and the user has said that it happened now, not then. */
  happenedNow?: boolean;
};

type FillsServerDraft = {
  /** The draft record on the server that this one fills in. Null if it was begun on the phone. */
  serverDraftId: string | null;
};

export type ReceiptDraft = Common & { kind: "receipt"; note: string; moreToCome: boolean };

/** One keeper's part of a stock count. Its subject is the warehouse. */
export type CountDraft = Common & { kind: "count"; startedAt: string; moreToCome: boolean };

export type HandoffDraft = Common &
  FillsServerDraft & {
    kind: "handoff";
    direction: Direction;
    counterpart: Counterpart | null;
    /** The loan that a delivery's headsets join. */
    loanId?: string;
    /** What the user has said of the headsets that its plan still asks for. */
    rest?: Rest;
    /** The last code that was e-mailed, and what it asks the counterpart to accept. */
    sentCode?: AcceptanceTerms & { email: string };
    /** A counterpart's code, once verified. It covers these serials or fewer, in these conditions. */
    acceptance: (AcceptanceTerms & { token: string; name: string }) | null;
    /** The name typed by whoever accepts without a code, with what they were shown. */
    typedName?: AcceptanceTerms & { name: string };
    /** A borrower's signature, with the handoff as it stood when they signed. */
    signed?: AcceptanceTerms & { direction: Direction; counterpartId: string; strokes: Signature };
  };

export type ParcelDraft = Common &
  FillsServerDraft & {
    kind: "parcel";
    destinationSiteId: string | null;
    /** It began with an unpacked parcel's rows. Left with none, it records that they were removed. */
    wasUnpacked?: boolean;
  };

export type ReportDraft = Common & {
  kind: "report";
  serial: Serial;
  note: string;
  photoIds: string[];
  /** The gallery was open for this report, so picks that outlive the app belong here. */
  isPicking?: boolean;
  /** The work during which it was made. Drafts are stored with this name for it. */
  occasion: MadeDuring;
  /** The draft whose row this report is about, unless it was begun on the headset's page. */
  scanDraftId: string | null;
};

export type ScanDraft = ReceiptDraft | HandoffDraft | ParcelDraft | CountDraft;
export type Draft = ScanDraft | ReportDraft;

export type ScanRow = Item & {
  doubt?: Doubt;
  /** It was marked Check, and the user kept it. */
  isKept?: boolean;
  report?: { note: string; photoCount: number };
};

/** A draft's rows, oldest first. A change replaces only the page that it touches. */
export type Pages = readonly (readonly ScanRow[])[];

export const NO_PAGES: Pages = [];

export function countRows(pages: Pages): number {
  return sumOf(pages, page => page.length);
}

/** Whether deleting this draft would lose no scan, removal, photo or word. */
export function isEmpty(draft: Draft, pages: Pages = NO_PAGES): boolean {
  if (draft.kind === "parcel" && draft.wasUnpacked) return false;

  const hasNote = "note" in draft && draft.note.trim() !== "";
  const hasPhotos = draft.kind === "report" && draft.photoIds.length > 0;

  return !hasNote && !hasPhotos && countRows(pages) === 0;
}

export function rowToItem({
  serial,
  condition,
  damageReportId,
  override,
  fromCarton,
}: ScanRow): Item {
  // A row keeps its report's id after a change of condition, but only a Damaged item sends it.
  const report = condition === "damaged" ? { damageReportId } : {};

  return { serial, condition, ...report, override, fromCarton };
}

/** Only then is the plan its subject. New handoff keeps its own id, even once a plan is chosen. */
export function wasOpenedFromTask({ serverDraftId, subjectId }: HandoffDraft): boolean {
  return serverDraftId === subjectId;
}

export function isReportOn(
  draft: Draft,
  serial: Serial,
  scanDraftId: string | null,
): draft is ReportDraft {
  return draft.kind === "report" && draft.serial === serial && draft.scanDraftId === scanDraftId;
}
