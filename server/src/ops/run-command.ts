import { requireMigrated } from "../db/migrate";
import { createPostgresStore, type Transaction, type Store } from "../db/store";

export type CommandOptions = { dryRun?: boolean };

/** Gives the lines to print. */
export type Job = (tx: Transaction) => Promise<string[]>;

/** Does all of the work and then undoes it, so that a dry run meets every check of a real one. */
async function runAndRollBack(store: Store, job: Job): Promise<string[]> {
  const rollback = new Error("This was a dry run, so nothing was saved.");
  let lines: string[] = [];

  try {
    await store.transaction(async tx => {
      lines = await job(tx);
      throw rollback;
    });
  } catch (error) {
    if (error !== rollback) throw error;
  }

  return [...lines, rollback.message];
}

export async function withStore(
  databaseUrl: string,
  work: (store: Store) => Promise<string[]>,
): Promise<string[]> {
  await requireMigrated(databaseUrl);
  const store = createPostgresStore(databaseUrl);

  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

/** Does a command's work in one transaction, so that it saves everything or nothing. */
export function runCommand(
  databaseUrl: string,
  { dryRun }: CommandOptions,
  job: Job,
): Promise<string[]> {
  return withStore(databaseUrl, store =>
    dryRun ? runAndRollBack(store, job) : store.transaction(job),
  );
}
