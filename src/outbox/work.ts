import type {
  CountRequest,
  DeleteParcelRequest,
  DeliverRequest,
  HandoffRequest,
  NamedHolder,
  NoticeRead,
  NotMadeRequest,
  PackRequest,
  ReceiptRequest,
  ReportRequest,
  SendRequest,
  Serial,
  Write,
} from "@baton/domain";
import type {
  CountDraft,
  Draft,
  HandoffDraft,
  ParcelDraft,
  ReceiptDraft,
  ReportDraft,
} from "../storage/draft";

/** What finishing a count will change, as the phone saw it at the time. */
export type CountOutcome = { startedAt: string; notFound: Serial[]; extra: Serial[] };

/** Work that began as a draft keeps it, so that it can be reopened if the server refuses. */
type Contents = {
  receipt: { payload: ReceiptRequest; draft: ReceiptDraft };
  handoff: { payload: HandoffRequest; draft: HandoffDraft };
  stop_not_made: { payload: NotMadeRequest };
  damage_report: { payload: Omit<ReportRequest, "photoUrls">; draft: ReportDraft };
  withdraw_report: { payload: Write };
  pack_parcel: { payload: PackRequest; draft: ParcelDraft };
  unpack_parcel: { payload: Write };
  send_parcel: { payload: SendRequest };
  deliver_parcel: { payload: DeliverRequest };
  delete_parcel: { payload: DeleteParcelRequest };
  count: { payload: CountRequest; draft: CountDraft; outcome: CountOutcome | null };
  read_notice: { payload: NoticeRead };
};

type Common = {
  /** The shipment, handoff, parcel, report or notice that it is about. */
  subjectId: string;
  title: string;
  serials: Serial[];
  /** Who holds those serials once the server has it. */
  movesTo?: NamedHolder;
};

export type WorkKind = keyof Contents;

/** One thing that the user did. It never changes once the server may have it. */
export type Work<Kind extends WorkKind = WorkKind> = {
  [Each in Kind]: { kind: Each } & Contents[Each] & Common;
}[Kind];

export function draftOf(work: Work): Draft | undefined {
  return "draft" in work ? work.draft : undefined;
}
