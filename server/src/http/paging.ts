import { idSchema, phoneTimeSchema } from "@baton/domain";
import { z } from "zod";
import { malformed } from "../lib/refusal";

const PAGE_SIZE = 50;

const cursorSchema = z.tuple([phoneTimeSchema.endsWith("Z"), idSchema]);

export type Page<Row> = { rows: Row[]; nextCursor: string | null };

/** For a list ordered by a time and then by id. One extra row tells whether more follow. */
export function pageFrom(cursor: string | undefined): { after?: [string, string]; limit: number } {
  if (cursor === undefined) return { limit: PAGE_SIZE + 1 };

  const after = cursorSchema.safeParse(cursor.split("_"));
  if (!after.success) throw malformed("That cursor didn't come from this server.");

  return { after: after.data, limit: PAGE_SIZE + 1 };
}

export function cutPage<Row extends { id: string }>(
  found: Row[],
  timeOf: (row: Row) => string,
): Page<Row> {
  const rows = found.slice(0, PAGE_SIZE);
  const last = found.length > PAGE_SIZE ? rows.at(-1) : undefined;

  return { rows, nextCursor: last ? `${timeOf(last)}_${last.id}` : null };
}
