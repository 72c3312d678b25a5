import { readAllStored, readWithFormat, removeStored, storedKeys, writeStored } from "./disk";
import type { Draft, Pages, ScanRow } from "./draft";
import { migrate, type OldValue } from "./migrations";

const DRAFTS = "draft/";

/** A draft is written after its pages and removed before them, so a kill never leaves half of one. */
type DraftDisk = {
  readDrafts: () => Promise<Draft[]>;
  readPages: (draftId: string) => Promise<Pages>;
  create: (draft: Draft, pages: Pages) => Promise<void>;
  writeDraft: (draft: Draft) => Promise<void>;
  writePage: (draftId: string, pageNumber: number, rows: readonly ScanRow[]) => Promise<void>;
  remove: (draftId: string) => Promise<void>;
};

async function readPage(key: string): Promise<ScanRow[]> {
  const page = await readWithFormat<OldValue[]>(key);
  if (!page) throw new Error("Part of a draft can't be read.");

  return page.value.map(row => migrate<ScanRow>("row", row, page.format));
}

export function draftDisk(userId: string): DraftDisk {
  const ownDrafts = `${DRAFTS}${userId}/`;
  const pagesOf = (draftId: string): string => `draft-page/${userId}/${draftId}/`;

  const disk: DraftDisk = {
    readDrafts: () => readAllStored<Draft>(ownDrafts, "draft"),

    async readPages(draftId) {
      const { length } = await storedKeys(pagesOf(draftId));
      const keysInOrder = Array.from({ length }, (_, number) => `${pagesOf(draftId)}${number}`);

      return Promise.all(keysInOrder.map(readPage));
    },

    async create(draft, pages) {
      // Refused work is reopened under its old id, and a kill may have left pages under that.
      await disk.remove(draft.id);

      for (const [number, page] of pages.entries()) await disk.writePage(draft.id, number, page);
      await disk.writeDraft(draft);
    },

    writeDraft: draft => writeStored(ownDrafts + draft.id, draft),

    writePage: (draftId, pageNumber, rows) => writeStored(`${pagesOf(draftId)}${pageNumber}`, rows),

    async remove(draftId) {
      await removeStored([ownDrafts + draftId]);
      await removeStored(await storedKeys(pagesOf(draftId)));
    },
  };

  return disk;
}

export function readEveryonesDrafts(): Promise<Draft[]> {
  return readAllStored<Draft>(DRAFTS, "draft");
}
