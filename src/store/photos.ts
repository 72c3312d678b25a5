import { Mutex } from "async-mutex";
import { randomUUID } from "expo-crypto";
import type { Device } from "../device/device";
import { ignore } from "../lib/errors";
import { isUnsent } from "../outbox/item";
import { readEveryonesProgress } from "../outbox/outbox-disk";
import { readEveryonesDrafts } from "../storage/draft-disk";

export type Photos = {
  /** Keeps an image. `record` must store its id in a draft, or the next sweep deletes it. */
  add: (temporaryUri: string, record: (id: string) => Promise<void>) => Promise<void>;
  /** Deletes the photos that no draft or unsent item needs, whoever that belongs to. */
  sweep: () => Promise<void>;
};

/** Null while a damaged draft or item hides which photos it needs. */
async function neededPhotoIds(): Promise<Set<string> | null> {
  // Drafts are read first: a report that is being saved is in the outbox before it leaves them.
  const drafts = await readEveryonesDrafts();
  const items = await readEveryonesProgress();
  if (!drafts.every(draft => draft !== null) || !items.every(item => item !== null)) return null;

  return new Set([
    ...drafts.flatMap(draft => (draft.kind === "report" ? draft.photoIds : [])),
    ...items.filter(isUnsent).flatMap(item => item.photos.map(photo => photo.id)),
  ]);
}

export function createPhotos({ photos }: Device): Photos {
  const mutex = new Mutex();

  async function add(uri: string, record: (id: string) => Promise<void>): Promise<void> {
    const id = randomUUID();
    await photos.keep(id, uri);
    await record(id);
  }

  async function sweep(): Promise<void> {
    const needed = await neededPhotoIds();
    if (!needed) return;

    for (const id of await photos.list()) {
      if (!needed.has(id)) await photos.remove(id);
    }
  }

  return {
    add: (uri, record) => mutex.runExclusive(() => add(uri, record)),
    sweep: () => mutex.runExclusive(sweep).catch(ignore),
  };
}
