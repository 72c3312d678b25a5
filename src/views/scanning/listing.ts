import { listEntryFor, type Serial } from "@baton/domain";
import type { Pages, ScanRow } from "../../storage/draft";
import type { ScanRules } from "./scan-rules";
import { needsCheck, type Tally } from "./tally";

export type Filter = "scanned" | "not_scanned" | "unexpected" | "damaged" | "doubtful";

/** A row, or the serial of one that has not been scanned. */
export type ListEntry = ScanRow | Serial;

export function isNotScanned(entry: ListEntry): entry is Serial {
  return typeof entry === "string";
}

type Wanted = { filter: Filter; search: string; limit: number };

function fitsFilter(row: ScanRow, filter: Filter, rules: ScanRules, tally: Tally): boolean {
  if (filter === "unexpected") return rules.assess(row.serial).isUnexpected === true;
  if (filter === "damaged") return row.condition === "damaged";
  if (filter === "doubtful") return needsCheck(row, rules, tally);
  return true;
}

function notScanned(pages: Pages, rules: ScanRules, { search, limit }: Wanted): Serial[] {
  const outstanding = rules.goal?.outstanding ?? new Set<Serial>();
  const scanned = new Set(pages.flat().map(row => listEntryFor(row.serial, outstanding)));

  return [...outstanding]
    .filter(serial => !scanned.has(serial) && serial.includes(search))
    .slice(0, limit);
}

/** The first `limit` lines of the list, newest first. It reads no more pages than that takes. */
export function listRows(
  pages: Pages,
  rules: ScanRules,
  tally: Tally,
  wanted: Wanted,
): ListEntry[] {
  const { filter, search, limit } = wanted;
  if (filter === "not_scanned") return notScanned(pages, rules, wanted);

  const rows: ScanRow[] = [];

  for (const page of [...pages].reverse()) {
    const fitting = page.filter(
      row => row.serial.includes(search) && fitsFilter(row, filter, rules, tally),
    );

    rows.push(...fitting.reverse());
    if (rows.length >= limit) break;
  }

  return rows.slice(0, limit);
}
