import { conditionSchema, serialSchema, type Serial } from "@baton/domain";
import { z } from "zod";
import type { DamagedWork } from "./damaged-work";
import { wholeValue, type Stored } from "./disk";
import type { Draft, Pages, ScanRow } from "./draft";
import { migrate, type OldValue } from "./migrations";

const draftOutline = z.object({ kind: z.string(), id: z.string() });
const rowOutline = z.object({ serial: serialSchema, condition: conditionSchema });
const titled = z.object({ title: z.string() });

export function wholeDraft(stored: Stored): Draft | null {
  return wholeValue<Draft>(stored, "draft", draftOutline);
}

export function isWholePage({ isWhole, value }: Stored): boolean {
  return isWhole && Array.isArray(value);
}

function readableRows({ isWhole, value }: Stored): OldValue[] {
  const rows = Array.isArray(value) ? (value as OldValue[]) : [];
  if (isWhole) return rows;

  // The last row before the break may be half of one.
  return rows.slice(0, -1).filter(row => rowOutline.safeParse(row).success);
}

export function readablePages(stored: Stored[]): Pages {
  // A page that once failed to open may open later, after its headsets were scanned again.
  const seen = new Set<Serial>();

  return stored.map(page => {
    const rows = readableRows(page)
      .map(row => migrate<ScanRow>("row", row, page.format))
      .filter(row => !seen.has(row.serial));

    for (const row of rows) seen.add(row.serial);
    return rows;
  });
}

export function damagedDraft(id: string, stored: Stored, pages: Pages): DamagedWork {
  return {
    clientId: id,
    title: titled.safeParse(stored.value).data?.title,
    kindLabel: "Draft",
    savedAt: undefined,
    serials: pages.flat().map(row => row.serial),
  };
}
