import { NOT_A_SERIAL, readLabel, type LabelContext } from "@baton/domain";
import { z } from "zod";
import type { ScanDraft, ScanRow } from "../storage/draft";
import { showQuestion } from "../store/question";
import { duplicate, rejection, serialOutcome, type ScanOutcome } from "../views/scanning/outcome";
import { warningFor } from "../views/scanning/row-words";
import type { ScanRules } from "../views/scanning/scan-rules";
import { tallyRows, type Tally } from "../views/scanning/tally";
import { useDraftEditing } from "./useDraftEditing";
import { useWorkspace } from "./useWorkspace";

/** What the result line should say now. Null when the row was removed or left as it is. */
type Result = Promise<ScanOutcome | null>;

/** Gives the function that asks whether a row marked Check is removed, kept or corrected. */
export function useRowCheck(draft: ScanDraft, rules: ScanRules): (row: ScanRow) => Result {
  const { drafts } = useWorkspace();
  const { keepRows, removeRows } = useDraftEditing(draft);

  function tally(): Tally {
    return tallyRows(drafts.pagesOf(draft.id), rules);
  }

  async function remove(row: ScanRow): Result {
    await removeRows([row.serial]);
    return null;
  }

  async function keep(row: ScanRow): Result {
    await keepRows([row.serial]);
    return serialOutcome({ ...row, doubt: undefined, isKept: true }, rules, tally());
  }

  /** The new row is stored before the old one goes, so that a failure between them loses no scan. */
  async function replace(row: ScanRow, corrected: ScanRow): Result {
    const added = await drafts.addRows(draft, [corrected]);

    if (!(await removeRows([row.serial]))) {
      await drafts.removeRows(
        draft.id,
        added.map(each => each.serial),
      );
      return null;
    }

    return added.length > 0
      ? serialOutcome(corrected, rules, tally())
      : duplicate(corrected.serial);
  }

  /** A correction is read and judged like any scan. */
  async function correct(row: ScanRow, text: string): Result {
    const isScanned: LabelContext["isScanned"] = serial =>
      serial !== row.serial && drafts.hasRow(draft.id, serial);

    const reading = readLabel(text, { ...rules.labels, isScanned });
    if (reading.kind !== "serial") return rejection(NOT_A_SERIAL);

    const { serial, doubt } = reading;
    if (serial === row.serial) return keep(row);

    const { refusal } = rules.assess(serial);
    if (refusal) return rejection(refusal);

    const fresh = { ...rules.startingRow(serial), doubt, fromCarton: row.fromCarton };
    const keepsWear = row.condition === "minor" && fresh.condition === "good";
    return replace(row, keepsWear ? { ...fresh, condition: "minor" } : fresh);
  }

  async function retype(row: ScanRow): Result {
    const isOneSerial = (text: string): boolean => readLabel(text, rules.labels).kind === "serial";
    const schema = z.string().refine(isOneSerial, NOT_A_SERIAL);

    const answer = await showQuestion({
      title: "Correct the serial",
      message: "Type it as it is printed on the headset.",
      field: { label: "Serial", schema, initialText: row.serial, isSerial: true },
      choices: [{ label: "Save" }],
    });
    return answer && correct(row, answer.text);
  }

  return async row => {
    const suggestions = row.doubt?.suggestion ? [row.doubt.suggestion] : [];

    const answer = await showQuestion({
      title: `Check ${row.serial}`,
      message: warningFor(row, rules, tally()),
      choices: [
        { label: "Remove", isDestructive: true, run: () => remove(row) },
        { label: "Keep", run: () => keep(row) },
        { label: "Type the serial", run: () => retype(row) },
        ...suggestions.map(serial => ({ label: `Use ${serial}`, run: () => correct(row, serial) })),
      ],
    });
    return answer && answer.choice.run();
  };
}
