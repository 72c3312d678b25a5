import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import { ignore } from "../lib/errors";
import type { OutboxItem, Progress, Work } from "./item";
import { outboxDisk, type StoredItem } from "./outbox-disk";

/** One user's work on its way to the server, oldest first. */
export type Outbox = {
  state: StoreApi<{ items: StoredItem[] }>;
  items: () => OutboxItem[];
  find: (clientId: string) => OutboxItem | undefined;
  /** Resolves once the work is on disk. Mended work takes the place of the item that was refused. */
  enqueue: (work: Work) => Promise<void>;
  note: (clientId: string, changes: Partial<Progress>) => Promise<void>;
  remove: (clientId: string) => Promise<void>;
};

function newItem(work: Work, position: number): OutboxItem {
  const photoIds = work.kind === "damage_report" ? work.draft.photoIds : [];

  return {
    work,
    position,
    clientId: work.payload.clientId,
    queuedAt: new Date().toISOString(),
    state: "queued",
    attempts: 0,
    lastError: null,
    serverFaults: 0,
    refusal: null,
    photos: photoIds.map(id => ({ id, url: null })),
  };
}

export async function openOutbox(userId: string): Promise<Outbox> {
  const disk = outboxDisk(userId);
  const mutex = new Mutex();
  const stored = await disk.readItems();
  const state = createStore(() => ({ items: stored }));

  const items = (): StoredItem[] => state.getState().items;
  const find = (id: string): StoredItem | undefined => items().find(item => item.clientId === id);
  const allBut = (id: string): StoredItem[] => items().filter(item => item.clientId !== id);
  const tidy = (): Promise<void> => disk.removePartsExcept(items()).catch(ignore);

  function show(item: StoredItem): void {
    const all = [...allBut(item.clientId), item];
    state.setState({ items: all.sort((one, other) => one.position - other.position) });
  }

  async function enqueue(work: Work): Promise<void> {
    const { clientId } = work.payload;
    const earlier = find(clientId);
    if (earlier && earlier.state !== "refused") return;

    const position = earlier?.position ?? (items().at(-1)?.position ?? 0) + 1;

    try {
      show(await disk.writeItem(newItem(work, position)));
    } catch (error) {
      // iOS keeps a failed write in memory, and would store it with the next one that succeeds.
      await (earlier ? disk.writeProgress(earlier) : disk.remove(clientId)).then(tidy, ignore);
      throw error;
    }

    await tidy();
  }

  async function note(clientId: string, changes: Partial<Progress>): Promise<void> {
    const item = find(clientId);
    if (!item) return;

    // A full disk must not stop the sending that would empty it. Losing a note costs only a repeat.
    await disk.writeProgress({ ...item, ...changes }).catch(ignore);
    show({ ...item, ...changes });
  }

  async function remove(clientId: string): Promise<void> {
    await disk.remove(clientId);
    state.setState({ items: allBut(clientId) });
    await tidy();
  }

  return {
    state,
    items,
    find,
    enqueue: work => mutex.runExclusive(() => enqueue(work)),
    note: (clientId, changes) => mutex.runExclusive(() => note(clientId, changes)),
    remove: clientId => mutex.runExclusive(() => remove(clientId)),
  };
}
