import { readAllStored, readStored, removeStored, storedKeys, writeStored } from "../lib/disk";
import type { Draft, Pages, ScanRow } from "./draft";

const DRAFTS = "draft/";

export type DraftDisk = {
  readDrafts: () => Promise<Draft[]>;
  readPages: (draftId: string) => Promise<Pages>;
  writeDraft: (draft: Draft) => Promise<void>;
  writePage: (draftId: string, pageNumber: number, rows: readonly ScanRow[]) => Promise<void>;
  remove: (draftId: string) => Promise<void>;
};

export function draftDisk(userId: string): DraftDisk {
  const ownDrafts = `${DRAFTS}${userId}/`;
  const pagesOf = (draftId: string): string => `draft-page/${userId}/${draftId}/`;

  return {
    readDrafts: () => readAllStored<Draft>(ownDrafts),

    async readPages(draftId) {
      const { length } = await storedKeys(pagesOf(draftId));
      const keysInOrder = Array.from({ length }, (_, number) => `${pagesOf(draftId)}${number}`);
      const pages = await Promise.all(keysInOrder.map(key => readStored<ScanRow[]>(key)));

      if (!pages.every(page => page !== null)) throw new Error("Part of a draft can't be read.");
      return pages;
    },

    writeDraft: draft => writeStored(ownDrafts + draft.id, draft),

    writePage: (draftId, pageNumber, rows) => writeStored(`${pagesOf(draftId)}${pageNumber}`, rows),

    async remove(draftId) {
      // The draft goes first, so that a kill in between can't leave it with only some of its rows.
      await removeStored([ownDrafts + draftId]);
      await removeStored(await storedKeys(pagesOf(draftId)));
    },
  };
}

export function readEveryonesDrafts(): Promise<Draft[]> {
  return readAllStored<Draft>(DRAFTS);
}
