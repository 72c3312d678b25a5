import { countOf, type Serial } from "@baton/domain";
import type { ScanRow } from "../../storage/draft";
import { joinDetails } from "../wording";
import { warningFor } from "./row-words";
import type { ScanRules } from "./scan-rules";
import type { Tally } from "./tally";

export type ScanOutcome = {
  kind: "added" | "unexpected" | "duplicate" | "invalid";
  serial?: Serial;
  message: string;
  /** What Undo takes away. */
  added: Serial[];
};

export function rejection(message: string): ScanOutcome {
  return { kind: "invalid", message, added: [] };
}

export function duplicate(serial: Serial): ScanOutcome {
  return { kind: "duplicate", serial, message: "already scanned", added: [] };
}

export function serialOutcome(row: ScanRow, rules: ScanRules, tally: Tally): ScanOutcome {
  const { serial } = row;
  const warning = warningFor(row, rules, tally);
  const kind = warning ? "unexpected" : "added";

  return { kind, serial, message: joinDetails("added", warning), added: [serial] };
}

export function cartonOutcome(
  added: ScanRow[],
  refusals: string[],
  rules: ScanRules,
  tally: Tally,
): ScanOutcome {
  const [refusal] = refusals;

  if (added.length === 0) {
    return refusal
      ? rejection(refusal)
      : { kind: "duplicate", message: "Carton already scanned", added: [] };
  }

  const warned = added.filter(row => warningFor(row, rules, tally)).length;

  return {
    kind: warned > 0 || refusal ? "unexpected" : "added",
    message: joinDetails(
      `${countOf(added.length, "headset")} added`,
      warned > 0 && `${warned} to look at`,
      refusal && `${refusals.length} left out. ${refusal}`,
    ),
    added: added.map(row => row.serial),
  };
}
