import { countOf, nameSerials, type Serial } from "@baton/domain";
import { router } from "expo-router";
import { isReportOn, type ScanDraft, type ScanRow } from "../storage/draft";
import { askToConfirm, showQuestion } from "../store/question";
import { conditionLink } from "../views/links";
import { describeOverride } from "../views/scanning/override-words";
import type { ScanRules } from "../views/scanning/scan-rules";
import { useDraftEditing } from "./useDraftEditing";
import { useFleet } from "./useFleet";
import { useLocalDay } from "./useLocalDay";
import { useWorkspace } from "./useWorkspace";

/**
 * Gives the function that asks, once for the whole batch, about whatever stands between its rows
 * and a confirmation. It gives true when the draft may go on.
 */
export function useBatchQuestions(draft: ScanDraft, rules: ScanRules): () => Promise<boolean> {
  const { drafts } = useWorkspace();
  const fleet = useFleet(draft.id);
  const today = useLocalDay();
  const { keepRows, removeRows } = useDraftEditing(draft);

  async function serialsWhere(matches: (row: ScanRow) => boolean): Promise<Serial[]> {
    const rows = await drafts.rowsOf(draft.id);
    return rows.filter(matches).map(row => row.serial);
  }

  function hasUnsavedReport({ serial }: ScanRow): boolean {
    return drafts.state.getState().drafts.some(each => isReportOn(each, serial, draft.id));
  }

  async function askAboutUnsavedReports(): Promise<boolean> {
    const [serial] = await serialsWhere(hasUnsavedReport);
    if (!serial) return true;

    const opens = await askToConfirm({
      title: `The damage report on ${serial} is not saved`,
      message: "Save it or discard it first, so that the headset's condition is recorded rightly.",
      label: "Open the report",
    });

    if (opens) router.navigate(conditionLink(serial, draft.id));
    return false;
  }

  async function askAboutRefusals(): Promise<boolean> {
    const serials = await serialsWhere(row => rules.assess(row.serial).refusal !== undefined);
    if (serials.length === 0) return true;

    const removes = await askToConfirm({
      title: `${countOf(serials.length, "headset")} can't go`,
      message: `The list says why: ${nameSerials(serials)}.`,
      label: "Remove",
      isDestructive: true,
    });

    if (removes) await removeRows(serials);
    return false;
  }

  async function askAboutDoubts(): Promise<boolean> {
    const serials = await serialsWhere(row => row.doubt !== undefined);
    if (serials.length === 0) return true;

    const answer = await showQuestion({
      title: `${countOf(serials.length, "scan")} to check`,
      message: `These may not be headset serials: ${nameSerials(serials)}.`,
      choices: [
        { value: "remove", label: "Remove", isDestructive: true },
        { value: "keep", label: "Keep" },
      ],
    });
    if (!answer) return false;

    if (answer.choice.value === "remove") {
      // The list has changed, and may be empty, so the user sees it again before going on.
      await removeRows(serials);
      return false;
    }

    await keepRows(serials);
    return true;
  }

  async function askForOverride(): Promise<boolean> {
    const serials = await serialsWhere(
      row => !row.override && rules.assess(row.serial).needsOverride,
    );
    if (serials.length === 0) return true;

    const isSure = await askToConfirm({
      title: `${countOf(serials.length, "headset")} recorded elsewhere`,
      message: describeOverride(serials, fleet, today),
      label: "Override",
    });

    if (isSure) await drafts.changeRows(draft.id, serials, { override: true });
    return isSure;
  }

  return async () =>
    (await askAboutUnsavedReports()) &&
    (await askAboutRefusals()) &&
    (await askAboutDoubts()) &&
    (await askForOverride());
}
