import { flagSchema, type FlagsPage, type Saved, type TasksReply, type User } from "@baton/domain";
import { describeRecords } from "../custody/describe-record";
import { requireManager } from "../directory/permissions";
import type { Reader, Transaction } from "../db/store";
import { cutPage, pageFrom } from "../http/paging";
import { notFound } from "../lib/refusal";
import { now } from "../lib/time";
import { findDisputes } from "./disputes";

export async function countFlagged(db: Reader, user: User): Promise<TasksReply["flagged"]> {
  if (user.role !== "manager") return { count: 0, flags: [] };

  const counts = await db.moves.countBy("flags", { awaitsManager: true });
  const raised = new Set([...counts.keys()].flat());

  return {
    count: [...counts.values()].reduce((sum, count) => sum + count, 0),
    flags: flagSchema.options.filter(flag => raised.has(flag)),
  };
}

export async function listFlagged(db: Reader, user: User, cursor?: string): Promise<FlagsPage> {
  requireManager(user);

  const found = await db.moves.find(
    { awaitsManager: true },
    { by: ["confirmedAt", "id"], descending: true, ...pageFrom(cursor) },
  );
  const { rows, nextCursor } = cutPage(found, move => move.confirmedAt);
  const flaggedSerials = new Map(rows.map(move => [move.id, move.flaggedSerials]));
  const disputes = await findDisputes(db, rows);

  const records = (await describeRecords(db, rows)).map(record => ({
    ...record,
    serials: flaggedSerials.get(record.id) ?? [],
    disputes: disputes.get(record.id) ?? [],
  }));

  return { records, nextCursor };
}

export async function markSeen(tx: Transaction, user: User, id: string): Promise<Saved> {
  requireManager(user);
  if (!(await tx.moves.first({ id }))) throw notFound("That record doesn't exist.");

  await tx.moves.update(
    { id, awaitsManager: true },
    { awaitsManager: false, seenBy: user.id, seenAt: now() },
  );

  return { id };
}

/** Undoes Mark seen, unless a late record has explained the flag meanwhile. */
export async function markUnseen(tx: Transaction, user: User, id: string): Promise<Saved> {
  requireManager(user);

  const [move] = await tx.moves.lock({ id });
  if (!move) throw notFound("That record doesn't exist.");

  const awaitsManager = move.flags.length > 0 && move.struckAt === null;
  await tx.moves.update({ id }, { awaitsManager, seenBy: null, seenAt: null });

  return { id };
}
