import type {
  DeliverRequest,
  HandoffRequest,
  NamedHolder,
  PackRequest,
  Problem,
  ReceiptRequest,
  ReportRequest,
  SendRequest,
  Serial,
  Write,
} from "@baton/domain";
import type { HandoffDraft, ParcelDraft, ReceiptDraft, ReportDraft } from "../storage/draft";

/** Work that began as a draft keeps it, so that it can be reopened if the server refuses. */
type Request =
  | { kind: "receipt"; payload: ReceiptRequest; draft: ReceiptDraft }
  | { kind: "handoff"; payload: HandoffRequest; draft: HandoffDraft }
  | { kind: "pack_parcel"; payload: PackRequest; draft: ParcelDraft }
  | { kind: "damage_report"; payload: Omit<ReportRequest, "photoUrls">; draft: ReportDraft }
  | { kind: "send_parcel"; payload: SendRequest }
  | { kind: "deliver_parcel"; payload: DeliverRequest }
  | { kind: "unpack_parcel" | "delete_parcel" | "withdraw_report" | "read_notice"; payload: Write };

/** One thing that the user did. It never changes while it is queued. */
export type Work = Request & {
  /** The shipment, handoff, parcel, report or notice that it is about. */
  subjectId: string;
  title: string;
  serials: Serial[];
  /** Who holds those serials once the server has it. */
  movesTo?: NamedHolder;
};

export type Progress = {
  clientId: string;
  position: number;
  queuedAt: string;
  /** A sent item stays only until the phone's copies of the server's data include it. */
  state: "queued" | "refused" | "set_aside" | "sent";
  attempts: number;
  lastError: string | null;
  /** How many of the attempts ended in a 500. */
  serverFaults: number;
  refusal: Problem | null;
  /** A photo has its url once it is uploaded. */
  photos: { id: string; url: string | null }[];
};

export type OutboxItem = Progress & { work: Work };

const FAULTS_BEFORE_SETTING_ASIDE = 5;

export function isUnsent({ state }: Progress): boolean {
  return state !== "sent";
}

/** It will not be sent until the user does something about it. */
export function isStuck({ state }: Progress): boolean {
  return state === "refused" || state === "set_aside";
}

export function maySetAside({ state, serverFaults }: Progress): boolean {
  return state === "queued" && serverFaults >= FAULTS_BEFORE_SETTING_ASIDE;
}

/** What screens lay over the server's last answer, in the order in which it was done. */
export function pendingWork(items: OutboxItem[]): Work[] {
  return items.filter(item => item.state !== "refused").map(item => item.work);
}
