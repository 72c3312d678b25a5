import {
  countOf,
  formatCount,
  nameSerials,
  NOT_A_SERIAL,
  readLabel,
  tooManyHeadsets,
  type Doubt,
  type Serial,
} from "@baton/domain";
import { messageOf } from "../lib/errors";
import type { ScanDraft, ScanRow } from "../storage/draft";
import { askToConfirm } from "../store/question";
import { showFailure } from "../store/toast";
import {
  cartonOutcome,
  rejection,
  serialOutcome,
  type ScanOutcome,
} from "../views/scanning/outcome";
import { headsetsSoFar, tallyRows, type ScanRules } from "../views/scanning/scan-rules";
import { useDraftEditing } from "./useDraftEditing";
import { useScanFeedback } from "./useScanFeedback";
import { useWorkspace } from "./useWorkspace";

type Scanning = {
  outcome: ScanOutcome | null;
  scan: (text: string) => void;
  undo: () => Promise<void>;
};

/** Turns whatever is scanned or typed into rows of the draft. */
export function useScanning(draft: ScanDraft, rules: ScanRules): Scanning {
  const { drafts } = useWorkspace();
  const { removeRows } = useDraftEditing(draft);
  const { outcome, signal, clear } = useScanFeedback();

  function add(rows: ScanRow[]): Promise<ScanRow[]> {
    const newRows = rows.filter(row => !drafts.hasRow(draft.id, row.serial));
    const tally = tallyRows([...drafts.pagesOf(draft.id), newRows], rules);

    if (headsetsSoFar(tally, rules) > rules.limit) {
      throw new Error(tooManyHeadsets(rules.record, rules.limit));
    }
    return drafts.addRows(draft, newRows);
  }

  async function addOne(row: ScanRow): Promise<void> {
    const { refusal } = rules.assess(row.serial);
    if (refusal) return signal(rejection(refusal));

    const added = await add([row]);
    signal(serialOutcome(row, added.length > 0, rules));
  }

  async function addCarton(serials: Serial[], doubts?: Map<Serial, Doubt>): Promise<void> {
    const isNew = serials.some(serial => !drafts.hasRow(draft.id, serial));
    const question = {
      title: `Carton label with ${countOf(serials.length, "headset")}`,
      message: `${nameSerials(serials)}. They will be recorded as read from the carton, not one by one.`,
      label: `Add all ${formatCount(serials.length)}`,
    };
    if (isNew && !(await askToConfirm(question))) return;

    const refusals = serials.flatMap(serial => rules.assess(serial).refusal ?? []);
    const allowed = serials.filter(serial => !rules.assess(serial).refusal);

    const rows = allowed.map((serial): ScanRow => {
      return { serial, condition: "good", fromCarton: true, doubt: doubts?.get(serial) };
    });

    signal(cartonOutcome(await add(rows), refusals, rules));
  }

  async function read(text: string): Promise<void> {
    const reading = readLabel(text, rules.labels);

    if (reading.kind === "invalid") return signal(rejection(NOT_A_SERIAL));
    if (reading.kind === "carton") return addCarton(reading.serials, reading.doubts);
    return addOne({ serial: reading.serial, condition: "good", doubt: reading.doubt });
  }

  function scan(text: string): void {
    read(text).catch((error: unknown) => {
      signal(rejection(messageOf(error)));
      // The next scan replaces the result line, and this one must not go unnoticed.
      showFailure(error);
    });
  }

  async function undo(): Promise<void> {
    if (await removeRows(outcome?.added ?? [])) clear();
  }

  return { outcome, scan, undo };
}
