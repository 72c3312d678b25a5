import { z } from "zod";
import { parseBrokenJson } from "../lib/json";
import type { DamagedWork } from "../storage/damaged-work";
import { workKinds } from "./kinds/table";

type Known = { clientId: string; queuedAt?: string; about?: { kind: string; title: string } };

const remainsSchema = z
  .object({ kind: z.string(), title: z.string(), serials: z.array(z.string()) })
  .partial();

/** What can be shown of an item from what is known of it, and the start of its work's text. */
export function salvageWork({ clientId, queuedAt, about }: Known, text: string): DamagedWork {
  const remains = remainsSchema.safeParse(parseBrokenJson(text)).data;
  const { kind, title, serials = [] } = { ...remains, ...about };
  const definition = Object.entries(workKinds).find(([name]) => name === kind)?.[1];

  return {
    clientId,
    title,
    kindLabel: definition?.words.label,
    savedAt: queuedAt,
    // The break may have come in the middle of a serial.
    serials: serials.filter(serial => !text.endsWith(`"${serial}`)),
  };
}
