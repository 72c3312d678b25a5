import { randomUUID } from "expo-crypto";
import type { DamagedWork } from "../storage/damaged-work";
import { readAllStored, removeStored, storedKeys, writeStored } from "../storage/disk";
import type { OutboxItem, Progress } from "./item";
import { readItem, readItemWithoutHead, wholeHead, type StoredItem } from "./read-item";

const ITEMS = "outbox/";

// Android can write a value of over 2 MB but not read it back, and a receipt can be larger.
const PART_LENGTH = 300_000;

type StoredItems = { items: StoredItem[]; damaged: DamagedWork[] };

export type OutboxDisk = {
  readItems: () => Promise<StoredItems>;
  writeItem: (item: OutboxItem) => Promise<StoredItem>;
  writeProgress: (item: StoredItem) => Promise<void>;
  remove: (clientId: string) => Promise<void>;
  removePartsExcept: (items: StoredItem[]) => Promise<void>;
};

export function outboxDisk(userId: string): OutboxDisk {
  const ownItems = `${ITEMS}${userId}/`;
  const ownParts = `outbox-part/${userId}/`;
  // Kept until the user discards the item, since a read that failed once may work next time.
  const partsOfDamaged = new Map<string, string[]>();

  function writeProgress(item: StoredItem): Promise<void> {
    return writeStored(ownItems + item.clientId, { ...item, work: undefined });
  }

  async function remove(clientId: string): Promise<void> {
    await removeStored([ownItems + clientId]);
    partsOfDamaged.delete(clientId);
  }

  async function readItems(): Promise<StoredItems> {
    const storedHeads = await readAllStored(ownItems);
    const claimed = new Set(storedHeads.flatMap(stored => wholeHead(stored)?.partKeys ?? []));
    const unclaimed = (await storedKeys(ownParts)).filter(key => !claimed.has(key));
    const items: StoredItem[] = [];
    const damaged: DamagedWork[] = [];

    for (const stored of storedHeads) {
      const head = wholeHead(stored);
      const item = head ? await readItem(head) : await readItemWithoutHead(stored, unclaimed);

      if ("work" in item) {
        items.push(item);
      } else if (head?.state === "sent") {
        await remove(item.clientId);
      } else {
        damaged.push(item);
        partsOfDamaged.set(item.clientId, head?.partKeys ?? unclaimed);
      }
    }

    return { items: items.sort((one, other) => one.position - other.position), damaged };
  }

  return {
    readItems,

    async writeItem(item) {
      const text = JSON.stringify(item.work);
      const partKeys: string[] = [];

      for (let start = 0; start < text.length; start += PART_LENGTH) {
        const key = ownParts + randomUUID();
        await writeStored(key, text.slice(start, start + PART_LENGTH));
        partKeys.push(key);
      }

      // The head is written last, so an item is either whole or not there.
      const stored = { ...item, partKeys, about: { kind: item.work.kind, title: item.work.title } };
      await writeProgress(stored);
      return stored;
    },

    writeProgress,

    remove,

    async removePartsExcept(items) {
      const inUse = new Set(
        [...items.map(item => item.partKeys), ...partsOfDamaged.values()].flat(),
      );
      const keys = await storedKeys(ownParts);

      await removeStored(keys.filter(key => !inUse.has(key)));
    },
  };
}

/** A damaged one is null. */
export async function readEveryonesProgress(): Promise<(Progress | null)[]> {
  return (await readAllStored(ITEMS)).map(wholeHead);
}
