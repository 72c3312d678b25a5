import type { MadeDuring, Serial } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import { damageReportWork } from "../outbox/kinds/damage";
import { confirmationOf } from "../outbox/kinds/table";
import { isReportOn, type Draft, type ReportDraft } from "../storage/draft";
import { useDraft } from "./useDraft";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

export type ReportSubject = {
  serial: Serial;
  /** The draft whose row is being checked. Null on a headset's page. */
  scanDraftId: string | null;
  /** The shipment whose page led here. */
  shipmentId?: string;
};

function madeDuringDraft(scanDraft: Draft | undefined): MadeDuring {
  if (scanDraft?.kind === "receipt") return { shipmentId: scanDraft.subjectId };
  if (scanDraft?.kind === "handoff") return { handoffId: scanDraft.subjectId };
  if (scanDraft?.kind === "parcel") return { parcelId: scanDraft.subjectId };
  return {};
}

type NewReport = { draft: ReportDraft; isStored: boolean; queue: () => Promise<void> };

/** The damage report that is being written: an unfinished one, or else a blank one. */
export function useNewReport({ serial, scanDraftId, shipmentId }: ReportSubject): NewReport {
  const { now } = useServices().connection;
  const { drafts, outbox, submit } = useWorkspace();

  function blank(): ReportDraft {
    const id = randomUUID();
    const scanDraft = scanDraftId ? drafts.find(scanDraftId) : undefined;
    const occasion = shipmentId ? { shipmentId } : madeDuringDraft(scanDraft);

    return {
      kind: "report",
      id,
      subjectId: id,
      title: serial,
      serial,
      note: "",
      photoIds: [],
      occasion,
      scanDraftId,
    };
  }

  const { draft, isStored } = useDraft(each => isReportOn(each, serial, scanDraftId), blank);

  async function queue(): Promise<void> {
    // A refused report that is being corrected keeps the time at which it was first made.
    const refused = outbox.find(draft.id)?.work;
    const createdAt = refused && confirmationOf(refused)?.confirmedAt;

    await submit(damageReportWork(await drafts.latest(draft), createdAt ?? now()));
  }

  return { draft, isStored, queue };
}
