import { ignore } from "../lib/errors";
import type { DamagedWork } from "./damaged-work";
import {
  readAllStored,
  readStored,
  readWhatIsLeft,
  removeStored,
  storedKeys,
  writeStored,
} from "./disk";
import type { Draft, Pages, ScanRow } from "./draft";
import { damagedDraft, isWholePage, readablePages, wholeDraft } from "./read-draft";

const DRAFTS = "draft/";

/** Stored beside a draft's pages, since nothing else would show that its last one is gone. */
type PageIndex = { pageCount: number; hasLostRows: boolean };

const EMPTY_INDEX: PageIndex = { pageCount: 0, hasLostRows: false };

type Rows = { pages: Pages; hasLostRows: boolean };

type StoredDrafts = { opened: ({ draft: Draft } & Rows)[]; damaged: DamagedWork[] };

/** A draft is written after its pages and removed before them, so a kill never leaves half of one. */
type DraftDisk = {
  readDrafts: () => Promise<StoredDrafts>;
  create: (draft: Draft, pages: Pages) => Promise<void>;
  writeDraft: (draft: Draft) => Promise<void>;
  writePage: (draftId: string, pageNumber: number, rows: readonly ScanRow[]) => Promise<void>;
  remove: (draftId: string) => Promise<void>;
};

export function draftDisk(userId: string): DraftDisk {
  const ownDrafts = `${DRAFTS}${userId}/`;
  const pagesOf = (draftId: string): string => `draft-page/${userId}/${draftId}/`;
  const indexOf = (draftId: string): string => `draft-index/${userId}/${draftId}`;
  const indexes = new Map<string, PageIndex>();

  async function writeIndex(draftId: string, index: PageIndex): Promise<void> {
    indexes.set(draftId, index);
    // The rows are safe without it, so a failure here must not fail a scan.
    await writeStored(indexOf(draftId), index).catch(ignore);
  }

  async function readRows(draftId: string): Promise<Rows> {
    const prefix = pagesOf(draftId);
    const index = (await readStored<PageIndex>(indexOf(draftId)).catch(() => null)) ?? EMPTY_INDEX;
    const numbers = (await storedKeys(prefix)).map(key => Number(key.slice(prefix.length)));
    const pageCount = Math.max(index.pageCount, ...numbers.map(number => number + 1));

    const keys = Array.from({ length: pageCount }, (_, number) => `${prefix}${number}`);
    const stored = await Promise.all(keys.map(readWhatIsLeft));
    const hasLostRows = index.hasLostRows || !stored.every(isWholePage);

    await writeIndex(draftId, { pageCount, hasLostRows });

    // New scans go on a new page, so that they don't overwrite one that may yet open.
    const lastPage = stored.at(-1);
    const newPages = lastPage && !isWholePage(lastPage) ? [[]] : [];
    return { pages: [...readablePages(stored), ...newPages], hasLostRows };
  }

  const disk: DraftDisk = {
    async readDrafts() {
      const found: StoredDrafts = { opened: [], damaged: [] };

      for (const stored of await readAllStored(ownDrafts)) {
        const draft = wholeDraft(stored);
        const rows = await readRows(stored.id);

        if (draft) found.opened.push({ draft, ...rows });
        else found.damaged.push(damagedDraft(stored.id, stored, rows.pages));
      }

      return found;
    },

    async create(draft, pages) {
      // Refused work is reopened under its old id, and a kill may have left pages under that.
      await disk.remove(draft.id);

      for (const [number, page] of pages.entries()) await disk.writePage(draft.id, number, page);
      await disk.writeDraft(draft);
    },

    writeDraft: draft => writeStored(ownDrafts + draft.id, draft),

    async writePage(draftId, pageNumber, rows) {
      await writeStored(`${pagesOf(draftId)}${pageNumber}`, rows);

      const index = indexes.get(draftId) ?? EMPTY_INDEX;
      const isNewPage = pageNumber >= index.pageCount;
      if (isNewPage) await writeIndex(draftId, { ...index, pageCount: pageNumber + 1 });
    },

    async remove(draftId) {
      await removeStored([ownDrafts + draftId]);
      indexes.delete(draftId);
      await removeStored([indexOf(draftId), ...(await storedKeys(pagesOf(draftId)))]);
    },
  };

  return disk;
}

/** A damaged one is null. */
export async function readEveryonesDrafts(): Promise<(Draft | null)[]> {
  return (await readAllStored(DRAFTS)).map(wholeDraft);
}
