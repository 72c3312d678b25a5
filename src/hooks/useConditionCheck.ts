import type { Condition, Occasion, Serial } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { damageReportWork } from "../outbox/kinds/damage";
import { confirmationOf } from "../outbox/kinds/table";
import { isEmpty, isReportOn, type Draft, type ReportDraft, type ScanRow } from "../storage/draft";
import { askToConfirm, showQuestion } from "../store/question";
import { useCorrectedWork } from "./useCorrectedWork";
import { useDraft, usePages } from "./useDraft";
import { useExitQuestion } from "./useExitQuestion";
import { useReportWithdrawal } from "./useReportWithdrawal";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

function occasionOf(scanDraft: Draft | undefined): Occasion {
  if (scanDraft?.kind === "receipt") return { shipmentId: scanDraft.subjectId };
  if (scanDraft?.kind === "handoff") return { handoffId: scanDraft.subjectId };
  if (scanDraft?.kind === "parcel") return { parcelId: scanDraft.subjectId };
  return {};
}

type ConditionCheck = {
  /** Missing when the check was opened from a headset's page. */
  row: ScanRow | undefined;
  draft: ReportDraft;
  /** The row's report, if it has been saved already. */
  savedReportId: string | undefined;
  condition: Condition;
  choose: (condition: Condition) => void;
  save: () => Promise<void>;
};

export function useConditionCheck(
  serial: Serial,
  scanDraftId: string | null,
  shipmentId?: string,
): ConditionCheck {
  const { now } = useServices().connection;
  const { drafts, submit, discard } = useWorkspace();
  const askAboutReports = useReportWithdrawal();
  const row = usePages(scanDraftId)
    .flat()
    .find(each => each.serial === serial);

  const { draft, isStored, isSubmitted } = useDraft<ReportDraft>(
    each => isReportOn(each, serial, scanDraftId),
    () => {
      const id = randomUUID();
      const occasion = shipmentId ? { shipmentId } : occasionOf(drafts.find(scanDraftId ?? ""));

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
    },
  );

  const corrected = useCorrectedWork(draft);
  const [condition, choose] = useState(isStored || !row ? "damaged" : row.condition);
  const isBegun = isStored && !isEmpty(draft);
  const savedReportId = isStored || isSubmitted ? undefined : row?.damageReportId;

  const finish = useExitQuestion(isBegun, async () => {
    const answer = await showQuestion({
      title: "Leave without saving?",
      message: "No manager will see this report until you save it.",
      choices: [
        { value: "discard", label: "Discard", isDestructive: true },
        { value: "later", label: "Finish later" },
      ],
    });

    if (answer?.choice.value === "discard") await discard(draft.id);
    return answer !== null;
  });

  async function queueReport(): Promise<void> {
    const original = corrected && confirmationOf(corrected);
    await submit(damageReportWork(await drafts.latest(draft), original?.confirmedAt ?? now()));
  }

  async function markUndamaged(): Promise<boolean> {
    const dropPhotos = {
      title: "Discard the photos and note?",
      label: "Discard",
      isDestructive: true,
    };
    if (isBegun && !(await askToConfirm(dropPhotos))) return false;
    if (isStored) await discard(draft.id);

    const fate =
      savedReportId && row?.condition === "damaged" ? await askAboutReports([row]) : "kept";
    if (!fate) return false;

    const report = fate === "withdrawn" ? { damageReportId: undefined, report: undefined } : {};
    await drafts.changeRows(scanDraftId ?? "", [serial], { condition, ...report });
    return true;
  }

  async function save(): Promise<void> {
    if (condition !== "damaged") {
      if (await markUndamaged()) finish();
      return;
    }

    if (savedReportId) await drafts.changeRows(scanDraftId ?? "", [serial], { condition });
    else await queueReport();
    finish();
  }

  return { row, draft, savedReportId, condition, choose, save };
}
