import { requireMigrated } from "../db/migrate";
import type { SiteRow } from "../db/schema";
import { createPostgresStore, type Transaction, type Store } from "../db/store";
import { findSite } from "./find-site";
import { readList, type ListedHeadset } from "./lists/read-list";

export type ImportOptions = { site: string; column?: string; dryRun?: boolean };

export type Importer = (
  tx: Transaction,
  site: SiteRow,
  headsets: ListedHeadset[],
) => Promise<string[]>;

/** Does all of the work and then undoes it, so that a dry run meets every check of a real one. */
async function rehearse(
  store: Store,
  work: (tx: Transaction) => Promise<string[]>,
): Promise<string[]> {
  const rollback = new Error("This was a dry run, so nothing was saved.");
  let lines: string[] = [];

  try {
    await store.transaction(async tx => {
      lines = await work(tx);
      throw rollback;
    });
  } catch (error) {
    if (error !== rollback) throw error;
  }

  return [...lines, rollback.message];
}

/** Imports the whole file in one transaction, and gives the lines to print. */
export async function runImport(
  databaseUrl: string,
  file: string,
  { site, column, dryRun }: ImportOptions,
  importer: Importer,
): Promise<string[]> {
  const { headsets, description } = await readList(file, column);
  await requireMigrated(databaseUrl);

  const store = createPostgresStore(databaseUrl);
  const work = async (tx: Transaction): Promise<string[]> =>
    importer(tx, await findSite(tx, site), headsets);

  try {
    const outcome = dryRun ? await rehearse(store, work) : await store.transaction(work);
    return [...description, "", ...outcome];
  } finally {
    await store.close();
  }
}
