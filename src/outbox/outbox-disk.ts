import { randomUUID } from "expo-crypto";
import {
  readAllStored,
  readWithFormat,
  removeStored,
  storedKeys,
  writeStored,
} from "../storage/disk";
import { migrate, type OldValue } from "../storage/migrations";
import type { OutboxItem, Progress } from "./item";
import type { Work } from "./work";

const ITEMS = "outbox/";

// Android can write a value of over 2 MB but not read it back, and a receipt can be larger.
const PART_LENGTH = 300_000;

/** An item's progress changes often and is small. Its work is written once, in parts. */
type Head = Progress & { partKeys: string[] };

export type StoredItem = Head & { work: Work };

export type OutboxDisk = {
  readItems: () => Promise<StoredItem[]>;
  writeItem: (item: OutboxItem) => Promise<StoredItem>;
  writeProgress: (item: StoredItem) => Promise<void>;
  remove: (clientId: string) => Promise<void>;
  removePartsExcept: (items: StoredItem[]) => Promise<void>;
};

async function readWork({ partKeys }: Head): Promise<Work> {
  const parts = await Promise.all(partKeys.map(key => readWithFormat<string>(key)));
  const [first] = parts;
  if (!first || !parts.every(part => part !== null)) {
    throw new Error("Part of an unsent item can't be read.");
  }

  // The head is rewritten at each attempt, so its format can be newer than that of the parts.
  const work = JSON.parse(parts.map(part => part.value).join("")) as OldValue;
  return migrate<Work>("work", work, first.format);
}

export function outboxDisk(userId: string): OutboxDisk {
  const ownItems = `${ITEMS}${userId}/`;
  const ownParts = `outbox-part/${userId}/`;

  function writeProgress(item: StoredItem): Promise<void> {
    return writeStored(ownItems + item.clientId, { ...item, work: undefined });
  }

  return {
    async readItems() {
      const heads = await readAllStored<Head>(ownItems, "progress");
      heads.sort((one, other) => one.position - other.position);

      return Promise.all(heads.map(async head => ({ ...head, work: await readWork(head) })));
    },

    async writeItem(item) {
      const text = JSON.stringify(item.work);
      const partKeys: string[] = [];

      for (let start = 0; start < text.length; start += PART_LENGTH) {
        const key = ownParts + randomUUID();
        await writeStored(key, text.slice(start, start + PART_LENGTH));
        partKeys.push(key);
      }

      // The head is written last, so an item is either whole or not there.
      await writeProgress({ ...item, partKeys });
      return { ...item, partKeys };
    },

    writeProgress,

    remove: clientId => removeStored([ownItems + clientId]),

    async removePartsExcept(items) {
      const inUse = new Set(items.flatMap(item => item.partKeys));
      const keys = await storedKeys(ownParts);

      await removeStored(keys.filter(key => !inUse.has(key)));
    },
  };
}

export function readEveryonesProgress(): Promise<Progress[]> {
  return readAllStored<Head>(ITEMS, "progress");
}
