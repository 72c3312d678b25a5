import type { Condition } from "@baton/domain";
import { useState } from "react";
import { isEmpty, type ReportDraft, type ScanRow } from "../storage/draft";
import { askToConfirm, showQuestion } from "../store/question";
import { startingRow } from "../views/damage/known-condition";
import { usePages } from "./useDraft";
import { useExitQuestion } from "./useExitQuestion";
import { useFleet } from "./useFleet";
import { useNewReport, type ReportSubject } from "./useNewReport";
import { useOwnOpenReports } from "./useOwnOpenReports";
import { useWithdrawalQuestion } from "./useWithdrawalQuestion";
import { useWorkspace } from "./useWorkspace";

const LEAVE_UNSAVED = {
  title: "Leave without saving?",
  message: "No manager will see this report until you save it.",
  choices: [
    { value: "discard", label: "Discard", isDestructive: true },
    { value: "later", label: "Finish later" },
  ],
};

const DISCARD_REPORT = {
  title: "Discard the photos and note?",
  label: "Discard",
  isDestructive: true,
};

/** What Save records besides the condition. */
type Damage = { kind: "none" } | { kind: "new" } | { kind: "known"; reportId: string };

function damageFor(condition: Condition, knownReportId: string | undefined): Damage {
  if (condition !== "damaged") return { kind: "none" };
  return knownReportId ? { kind: "known", reportId: knownReportId } : { kind: "new" };
}

type ConditionCheck = {
  /** Missing when the check was opened from a headset's page. */
  row: ScanRow | undefined;
  draft: ReportDraft;
  condition: Condition;
  damage: Damage;
  choose: (condition: Condition) => void;
  reportNewDamage: () => void;
  save: () => Promise<void>;
};

export function useConditionCheck(subject: ReportSubject): ConditionCheck {
  const { serial, scanDraftId } = subject;
  const { drafts, discard } = useWorkspace();
  const fleet = useFleet();
  const findOwnOpenReports = useOwnOpenReports();
  const askToWithdraw = useWithdrawalQuestion();
  const { draft, isStored, queue } = useNewReport(subject);
  const row = usePages(scanDraftId)
    .flat()
    .find(each => each.serial === serial);

  const startsWithNewReport = !row || isStored;
  const [condition, choose] = useState(startsWithNewReport ? "damaged" : row.condition);
  const [knownReportId, setKnownReportId] = useState(() => {
    if (startsWithNewReport) return undefined;
    return row.damageReportId ?? startingRow(fleet, serial).damageReportId;
  });

  const finish = useExitQuestion(isStored && !isEmpty(draft), async () => {
    const answer = await showQuestion(LEAVE_UNSAVED);

    if (answer?.choice.value === "discard") await discard(draft.id);
    return answer !== null;
  });

  async function changeRow(changes: Partial<ScanRow>): Promise<void> {
    if (scanDraftId) await drafts.changeRows(scanDraftId, [serial], changes);
  }

  async function saveUndamaged(): Promise<void> {
    if (!isEmpty(draft) && !(await askToConfirm(DISCARD_REPORT))) return;

    const outcome = await askToWithdraw(
      row?.condition === "damaged" ? findOwnOpenReports([row]) : [],
    );
    if (outcome === "cancelled") return;

    await changeRow({ condition });
    if (outcome === "withdrawn") await changeRow({ damageReportId: undefined, report: undefined });
    await discard(draft.id);
    finish();
  }

  const damage = damageFor(condition, knownReportId);

  async function save(): Promise<void> {
    if (damage.kind === "none") return saveUndamaged();

    if (damage.kind === "known") await changeRow({ condition, damageReportId: damage.reportId });
    else await queue();
    finish();
  }

  return {
    row,
    draft,
    condition,
    damage,
    choose,
    reportNewDamage: () => setKnownReportId(undefined),
    save,
  };
}
