import { z } from "zod";
import { parseJson } from "../lib/json";
import type { DamagedWork } from "../storage/damaged-work";
import { readWhatIsLeft, wholeValue, type Stored } from "../storage/disk";
import { salvageWork } from "./salvage-work";
import type { Progress } from "./item";
import { newItem } from "./new-item";
import type { Work } from "./work";

/** An item's progress changes often and is small. Its work is written once, in parts. */
export type Head = Progress & {
  partKeys: string[];
  /** Repeated from the work, so that the item can still be named if its parts are lost. */
  about?: Pick<Work, "kind" | "title">;
};

export type StoredItem = Head & { work: Work };

const headOutline = z.object({ clientId: z.string(), partKeys: z.array(z.string()) });
const workOutline = z.object({ kind: z.string(), payload: z.object({ clientId: z.string() }) });
const placed = z.object({ position: z.number() });

export function wholeHead(stored: Stored): Head | null {
  return wholeValue<Head>(stored, "progress", headOutline);
}

function textOf({ value }: Stored): string {
  return typeof value === "string" ? value : "";
}

function wholeWork(parts: Stored[]): Work | null {
  const [first] = parts;
  if (!first || !parts.every(part => part.isWhole)) return null;

  // The head is rewritten at each attempt, so its format can be newer than that of the parts.
  const work = { ...first, value: parseJson(parts.map(textOf).join("")) };
  return wholeValue<Work>(work, "work", workOutline);
}

/** Text from after a gap could join two halves into a serial that nobody scanned. */
function textBeforeTheBreak(parts: Stored[]): string {
  const broken = parts.findIndex(part => !part.isWhole);
  return (broken === -1 ? parts : parts.slice(0, broken + 1)).map(textOf).join("");
}

export async function readItem(head: Head): Promise<StoredItem | DamagedWork> {
  const parts = await Promise.all(head.partKeys.map(readWhatIsLeft));
  const work = wholeWork(parts);

  return work ? { ...head, work } : salvageWork(head, textBeforeTheBreak(parts));
}

/**
 * Looks for the item's work among the parts that no head names. If it is whole it is queued again,
 * which is safe even if it was sent, since the server stores each clientId once.
 */
export async function readItemWithoutHead(
  damagedHead: Stored & { id: string },
  unclaimedKeys: string[],
): Promise<StoredItem | DamagedWork> {
  const clientId = damagedHead.id;
  const position = placed.safeParse(damagedHead.value).data?.position ?? 0;
  let firstPart = "";

  for (const key of unclaimedKeys) {
    const part = await readWhatIsLeft(key);
    const work = wholeWork([part]);
    if (work?.payload.clientId === clientId) return { ...newItem(work, position), partKeys: [key] };

    const text = textOf(part);
    if (!work && text.startsWith('{"kind"') && text.includes(clientId)) firstPart = text;
  }

  return salvageWork({ clientId }, firstPart);
}
