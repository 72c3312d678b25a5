import type { Serial } from "@baton/domain";
import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createDamagedList, type DamagedList } from "../storage/damaged-work";
import { NO_PAGES, type Draft, type Pages, type ScanDraft, type ScanRow } from "../storage/draft";
import { draftDisk } from "../storage/draft-disk";

const ROWS_PER_PAGE = 100;

export type DraftsState = { drafts: Draft[]; pages: Record<string, Pages | undefined> };

/** One user's drafts. Each change is on disk before it is in `state`, and a failed one rejects. */
export type Drafts = {
  state: StoreApi<DraftsState>;
  /** Those that can't be opened. They can only be read and removed. */
  damaged: DamagedList;
  /** Some of its rows were damaged in storage, and it opened without them. */
  hasLostRows: (id: string) => boolean;
  find: (id: string) => Draft | undefined;
  pagesOf: (id: string) => Pages;
  hasRow: (id: string, serial: Serial) => boolean;
  /** The draft as it stands once the changes already begun are stored. */
  latest: <Kind extends Draft>(draft: Kind) => Promise<Kind>;
  /** Its rows, oldest first, once the changes already begun are stored. */
  rowsOf: (id: string) => Promise<ScanRow[]>;
  /** Changes the stored draft, which starts as `draft` if there is none yet. */
  save: <Kind extends Draft>(draft: Kind, changes?: Partial<Kind>) => Promise<void>;
  /** Stores a draft together with its rows: all of them, or nothing. */
  restore: (draft: Draft, rows: ScanRow[]) => Promise<void>;
  /** Gives the rows that were not there already. */
  addRows: (draft: ScanDraft, rows: ScanRow[]) => Promise<ScanRow[]>;
  changeRows: (id: string, serials: Serial[], changes: Partial<ScanRow>) => Promise<void>;
  removeRows: (id: string, serials: Serial[]) => Promise<void>;
  remove: (id: string) => Promise<void>;
};

function splitIntoPages(rows: ScanRow[]): ScanRow[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_PAGE) }, (_, number) =>
    rows.slice(number * ROWS_PER_PAGE, (number + 1) * ROWS_PER_PAGE),
  );
}

export async function openDrafts(userId: string): Promise<Drafts> {
  const disk = draftDisk(userId);
  const mutex = new Mutex();
  const onDisk = await disk.readDrafts();
  const damaged = createDamagedList(onDisk.damaged);
  const withLostRows = new Set<string>();
  const state = createStore<DraftsState>(() => ({ drafts: [], pages: {} }));
  // Changed in place, so that a duplicate is found as fast in a long draft as in a short one.
  const scanned = new Map<string, Set<Serial>>();

  const find: Drafts["find"] = id => state.getState().drafts.find(draft => draft.id === id);
  const pagesOf: Drafts["pagesOf"] = id => state.getState().pages[id] ?? NO_PAGES;
  const hasRow: Drafts["hasRow"] = (id, serial) => scanned.get(id)?.has(serial) ?? false;

  function addToState(draft: Draft, pages: Pages): void {
    scanned.set(draft.id, new Set(pages.flat().map(row => row.serial)));
    state.setState(old => ({
      drafts: [...old.drafts, draft],
      pages: { ...old.pages, [draft.id]: pages },
    }));
  }

  async function createIfNew(draft: Draft, rows: ScanRow[] = []): Promise<void> {
    if (find(draft.id)) return;

    const pages = splitIntoPages(rows);

    await disk.create(draft, pages);
    damaged.forget(draft.id);
    addToState(draft, pages);
  }

  async function save<Kind extends Draft>(draft: Kind, changes?: Partial<Kind>): Promise<void> {
    const stored = find(draft.id);
    // `draft` may be from an earlier render, so what is stored wins over it.
    const changed = { ...draft, ...stored, ...changes };
    if (!stored) return createIfNew(changed);

    await disk.writeDraft(changed);
    state.setState(old => ({ drafts: old.drafts.map(each => (each === stored ? changed : each)) }));
  }

  async function writePage(id: string, number: number, rows: ScanRow[]): Promise<void> {
    await disk.writePage(id, number, rows);

    const pages = [...pagesOf(id)];
    const serials = scanned.get(id);
    pages[number]?.forEach(row => serials?.delete(row.serial));
    rows.forEach(row => serials?.add(row.serial));

    pages[number] = rows;
    state.setState(old => ({ pages: { ...old.pages, [id]: pages } }));
  }

  async function addRows(draft: ScanDraft, rows: ScanRow[]): Promise<ScanRow[]> {
    await createIfNew(draft);

    const added = rows.filter(row => !hasRow(draft.id, row.serial));
    const pages = pagesOf(draft.id);
    const lastPage = pages.at(-1);
    const room = lastPage ? ROWS_PER_PAGE - lastPage.length : 0;
    const fitting = added.slice(0, room);

    if (lastPage && fitting.length > 0) {
      await writePage(draft.id, pages.length - 1, [...lastPage, ...fitting]);
    }

    for (const newPage of splitIntoPages(added.slice(room))) {
      await writePage(draft.id, pagesOf(draft.id).length, newPage);
    }

    return added;
  }

  async function rewriteRows(
    id: string,
    serials: Serial[],
    rewrite: (row: ScanRow) => ScanRow[],
  ): Promise<void> {
    const chosen = new Set(serials);

    for (const [number, page] of pagesOf(id).entries()) {
      if (!page.some(row => chosen.has(row.serial))) continue;

      const rows = page.flatMap(row => (chosen.has(row.serial) ? rewrite(row) : [row]));
      await writePage(id, number, rows);
    }
  }

  async function remove(id: string): Promise<void> {
    // It leaves memory first: a confirmed draft must take no more rows, even if the disk fails.
    scanned.delete(id);
    withLostRows.delete(id);
    damaged.forget(id);
    state.setState(old => ({
      drafts: old.drafts.filter(draft => draft.id !== id),
      pages: { ...old.pages, [id]: undefined },
    }));

    await disk.remove(id);
  }

  for (const { draft, pages, hasLostRows } of onDisk.opened) {
    addToState(draft, pages);
    if (hasLostRows) withLostRows.add(draft.id);
  }

  return {
    state,
    damaged,
    hasLostRows: id => withLostRows.has(id),
    find,
    pagesOf,
    hasRow,
    latest: draft => mutex.runExclusive(() => ({ ...draft, ...find(draft.id) })),
    rowsOf: id => mutex.runExclusive(() => pagesOf(id).flat()),
    save: (draft, changes) => mutex.runExclusive(() => save(draft, changes)),
    restore: (draft, rows) => mutex.runExclusive(() => createIfNew(draft, rows)),
    addRows: (draft, rows) => mutex.runExclusive(() => addRows(draft, rows)),
    changeRows: (id, serials, changes) =>
      mutex.runExclusive(() => rewriteRows(id, serials, row => [{ ...row, ...changes }])),
    removeRows: (id, serials) => mutex.runExclusive(() => rewriteRows(id, serials, () => [])),
    remove: id => mutex.runExclusive(() => remove(id)),
  };
}
