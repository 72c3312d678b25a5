import type { CountDetail, Counts, User } from "@baton/domain";
import type { CountPartRow, CountRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { idsOf } from "../lib/lists";
import { notFound } from "../lib/refusal";
import { readResult } from "./count-result";

type NamedPart = CountPartRow & { countedByName: string };

const SUMMARY = ["id", "siteId", "startedAt", "endedAt"] as const;

type Summary = Pick<CountRow, (typeof SUMMARY)[number]>;

export async function requireCount(db: Reader, id: string): Promise<CountRow> {
  const count = await db.stockCounts.first({ id });
  if (!count) throw notFound("That count doesn't exist.");
  return count;
}

async function findParts(db: Reader, countId: string): Promise<NamedPart[]> {
  const parts = await db.countParts.find({ countId }, { by: ["startedAt", "id"] });
  const keeperIds = parts.map(part => part.countedBy);
  const names = await lookUpNames(db, keeperIds);

  return parts.map(part => ({ ...part, countedByName: names.person(part.countedBy) }));
}

async function findLatest(db: Reader): Promise<Counts["latest"]> {
  const counts = await db.stockCounts.pick(SUMMARY, { isLatest: true }, { by: ["siteId"] });
  return counts.flatMap(({ endedAt, ...count }) => (endedAt ? { ...count, endedAt } : []));
}

async function findOwnOpen(db: Reader, { role, siteId }: User): Promise<Summary | undefined> {
  if (role !== "keeper" || siteId === null) return undefined;

  const [open] = await db.stockCounts.pick(SUMMARY, { siteId, status: "open" });
  return open;
}

/** Differs whenever the user's counts do, without reading any part's serials. */
export async function fingerprintCounts(db: Reader, user: User): Promise<string> {
  const open = await findOwnOpen(db, user);
  const parts = open ? await db.countParts.pick(["id"], { countId: open.id }, { by: ["id"] }) : [];

  return JSON.stringify([await findLatest(db), idsOf(parts)]);
}

export async function listCounts(db: Reader, user: User): Promise<Counts> {
  const open = await findOwnOpen(db, user);

  return {
    latest: await findLatest(db),
    open: open ? { ...open, parts: await findParts(db, open.id) } : null,
  };
}

export async function readCount(db: Reader, id: string): Promise<CountDetail> {
  const count = await requireCount(db, id);
  const { siteId, status, endedAt, endedBy } = count;
  const parts = await findParts(db, id);
  const names = await lookUpNames(db, [siteId, endedBy]);

  return {
    ...count,
    siteName: names.site(siteId),
    ended: endedAt && endedBy ? { at: endedAt, byName: names.person(endedBy) } : null,
    parts: parts.map(part => ({ ...part, scanCount: part.serials.length })),
    result: status === "finished" ? await readResult(db, count, parts) : null,
  };
}
