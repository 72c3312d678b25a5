import { countOf, nameSerials } from "@baton/domain";
import type { ScanRules } from "../lib/scanning/scan-rules";
import type { ScanDraft, ScanRow } from "../store/draft";
import { agrees, ask } from "../store/question";
import { useDraftEditing } from "./useDraftEditing";
import { useWorkspace } from "./useWorkspace";

/**
 * Gives the function that asks, once for the whole batch, about doubtful scans and about headsets
 * held elsewhere. It gives true when the draft may go on.
 */
export function useBatchQuestions(draft: ScanDraft, rules: ScanRules): () => Promise<boolean> {
  const { drafts } = useWorkspace();
  const { keepRows, removeRows } = useDraftEditing(draft);

  function serialsWhere(matches: (row: ScanRow) => boolean): string[] {
    const rows = drafts.pagesOf(draft.id).flat();
    return rows.filter(matches).map(row => row.serial);
  }

  async function askAboutDoubts(): Promise<boolean> {
    const serials = serialsWhere(row => row.doubt !== undefined);
    if (serials.length === 0) return true;

    const answer = await ask({
      title: `${countOf(serials.length, "scan")} to check`,
      message: `These may not be headset serials: ${nameSerials(serials)}.`,
      choices: [{ label: "Remove", isDestructive: true }, { label: "Keep" }],
    });
    if (!answer) return false;

    if (answer.choice.isDestructive) {
      // The list has changed, and may be empty, so the user sees it again before going on.
      await removeRows(serials);
      return false;
    }

    await keepRows(serials);
    return true;
  }

  async function askForOverride(): Promise<boolean> {
    const serials = serialsWhere(row => !row.override && rules.assess(row.serial).needsOverride);
    if (serials.length === 0) return true;

    const isSure = await agrees({
      title: `${countOf(serials.length, "headset")} recorded elsewhere`,
      message: `The records show someone else holding ${nameSerials(serials)}. Go on only if you have ${serials.length === 1 ? "it" : "them"} in front of you. A manager will see the override.`,
      label: "Override",
    });

    if (isSure) await drafts.changeRows(draft.id, serials, { override: true });
    return isSure;
  }

  return async () => (await askAboutDoubts()) && (await askForOverride());
}
