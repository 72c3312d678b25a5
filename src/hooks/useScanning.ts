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
import { useStore } from "zustand";
import { messageOf } from "../lib/errors";
import type { ScanDraft, ScanRow } from "../storage/draft";
import { askToConfirm } from "../store/question";
import { showFailure } from "../store/toast";
import {
  cartonOutcome,
  duplicate,
  rejection,
  serialOutcome,
  type ScanOutcome,
} from "../views/scanning/outcome";
import type { ScanRules } from "../views/scanning/scan-rules";
import { tallyRows, type Tally } from "../views/scanning/tally";
import { useDraftEditing } from "./useDraftEditing";
import { useRowCheck } from "./useRowCheck";
import { useScanFeedback } from "./useScanFeedback";
import { useWorkspace } from "./useWorkspace";

type Scanning = {
  outcome: ScanOutcome | null;
  scan: (text: string) => void;
  check: (row: ScanRow) => Promise<void>;
  undo: () => Promise<void>;
};

/** Turns whatever is scanned or typed into rows of the draft. */
export function useScanning(draft: ScanDraft, rules: ScanRules): Scanning {
  const { drafts } = useWorkspace();
  const { removeRows } = useDraftEditing(draft);
  const checkRow = useRowCheck(draft, rules);
  const { outcome, announce } = useScanFeedback();

  const isScanned = (serial: Serial): boolean => drafts.hasRow(draft.id, serial);
  const lastAdded = outcome?.added ?? [];
  // The result line goes once the rows that it speaks of have been removed.
  const isUndone = useStore(drafts.state, () => lastAdded.length > 0 && !lastAdded.some(isScanned));

  async function add(rows: ScanRow[]): Promise<{ added: ScanRow[]; tally: Tally }> {
    const newRows = rows.filter(row => !isScanned(row.serial));
    const tally = tallyRows([...drafts.pagesOf(draft.id), newRows], rules);

    // A stock count's limit is on each part. Any other is also on the whole record, with earlier parts.
    const size = draft.kind === "count" ? tally.rows : Math.max(tally.count, tally.rows);
    if (size > rules.limit) {
      throw new Error(tooManyHeadsets(rules.record, rules.limit));
    }
    return { added: await drafts.addRows(draft, newRows), tally };
  }

  async function addOne(row: ScanRow): Promise<void> {
    const { refusal } = rules.assess(row.serial);
    if (refusal) return announce(rejection(refusal));

    const { added, tally } = await add([row]);
    announce(added.length > 0 ? serialOutcome(row, rules, tally) : duplicate(row.serial));
  }

  async function addCarton(serials: Serial[], doubts?: Map<Serial, Doubt>): Promise<void> {
    const question = {
      title: `Carton label with ${countOf(serials.length, doubts ? "code" : "headset")}`,
      message: `${nameSerials(serials)}. They will be recorded as read from the carton, not one by one.`,
      label: `Add all ${formatCount(serials.length)}`,
    };
    if (!serials.every(isScanned) && !(await askToConfirm(question))) return;

    const refusals = serials.flatMap(serial => rules.assess(serial).refusal ?? []);
    const allowed = serials.filter(serial => !rules.assess(serial).refusal);

    const { added, tally } = await add(
      allowed.map(serial => ({
        ...rules.startingRow(serial),
        doubt: doubts?.get(serial),
        fromCarton: true,
      })),
    );
    announce(cartonOutcome(added, refusals, rules, tally));
  }

  async function read(text: string): Promise<void> {
    const reading = readLabel(text, { ...rules.labels, isScanned });

    if (reading.kind === "invalid") return announce(rejection(NOT_A_SERIAL));
    if (reading.kind === "carton") return addCarton(reading.serials, reading.doubts);
    return addOne({ ...rules.startingRow(reading.serial), doubt: reading.doubt });
  }

  function scan(text: string): void {
    read(text).catch((error: unknown) => {
      announce(rejection(messageOf(error)));
      // The next scan replaces the result line, and this one must not go unnoticed.
      showFailure(error);
    });
  }

  async function check(row: ScanRow): Promise<void> {
    const result = await checkRow(row);
    if (result) announce(result);
  }

  async function undo(): Promise<void> {
    await removeRows(lastAdded);
  }

  return { outcome: isUndone ? null : outcome, scan, check, undo };
}
