import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import { ignore } from "../lib/errors";
import { createDamagedList, type DamagedList } from "../storage/damaged-work";
import type { OutboxItem, Progress } from "./item";
import { newItem } from "./new-item";
import { outboxDisk } from "./outbox-disk";
import type { StoredItem } from "./read-item";
import type { Work } from "./work";

/** One user's work on its way to the server, oldest first. */
export type Outbox = {
  state: StoreApi<{ items: StoredItem[] }>;
  /** Those that can't be sent. They can only be read and removed, and they hold nothing back. */
  damaged: DamagedList;
  items: () => OutboxItem[];
  find: (clientId: string) => OutboxItem | undefined;
  /** Resolves once the work is on disk. Corrected work takes the place of the item that was refused. */
  enqueue: (work: Work) => Promise<void>;
  /** Changes work in its place. Only for work that a refused item holds back, so none is under way. */
  amend: (work: Work) => Promise<void>;
  update: (clientId: string, changes: Partial<Progress>) => Promise<void>;
  /** Records that one of the phone's copies now includes this sent item. */
  noteIncluded: (clientId: string, copyName: string) => Promise<void>;
  remove: (clientId: string) => Promise<void>;
};

export async function openOutbox(userId: string): Promise<Outbox> {
  const disk = outboxDisk(userId);
  const mutex = new Mutex();
  const stored = await disk.readItems();
  const state = createStore(() => ({ items: stored.items }));
  const damaged = createDamagedList(stored.damaged);

  const items = (): StoredItem[] => state.getState().items;
  const find = (id: string): StoredItem | undefined => items().find(item => item.clientId === id);
  const allBut = (id: string): StoredItem[] => items().filter(item => item.clientId !== id);
  const removeUnusedParts = (): Promise<void> => disk.removePartsExcept(items()).catch(ignore);

  function publish(item: StoredItem): void {
    const all = [...allBut(item.clientId), item];
    state.setState({ items: all.sort((one, other) => one.position - other.position) });
  }

  async function write(work: Work): Promise<void> {
    const { clientId } = work.payload;
    const earlier = find(clientId);
    const position = earlier?.position ?? (items().at(-1)?.position ?? 0) + 1;

    try {
      publish(await disk.writeItem(newItem(work, position)));
    } catch (error) {
      // iOS keeps a failed write in memory, and would store it with the next one that succeeds.
      await (earlier ? disk.writeProgress(earlier) : disk.remove(clientId)).then(
        removeUnusedParts,
        ignore,
      );
      throw error;
    }

    damaged.forget(clientId);
    await removeUnusedParts();
  }

  async function enqueue(work: Work): Promise<void> {
    const earlier = find(work.payload.clientId);
    // A second Confirm changes nothing, since the server may have the first.
    if (!earlier || earlier.state === "refused") await write(work);
  }

  async function update(clientId: string, changes: Partial<Progress>): Promise<void> {
    const item = find(clientId);
    if (!item) return;

    // A full disk must not stop the sending that would empty it. At worst the item is sent again.
    await disk.writeProgress({ ...item, ...changes }).catch(ignore);
    publish({ ...item, ...changes });
  }

  function noteIncluded(clientId: string, copyName: string): Promise<void> {
    return update(clientId, { includedIn: [...(find(clientId)?.includedIn ?? []), copyName] });
  }

  async function remove(clientId: string): Promise<void> {
    await disk.remove(clientId);
    state.setState({ items: allBut(clientId) });
    damaged.forget(clientId);
    await removeUnusedParts();
  }

  return {
    state,
    damaged,
    items,
    find,
    enqueue: work => mutex.runExclusive(() => enqueue(work)),
    amend: work => mutex.runExclusive(() => write(work)),
    update: (clientId, changes) => mutex.runExclusive(() => update(clientId, changes)),
    noteIncluded: (clientId, copyName) =>
      mutex.runExclusive(() => noteIncluded(clientId, copyName)),
    remove: clientId => mutex.runExclusive(() => remove(clientId)),
  };
}
