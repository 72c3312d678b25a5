import type { User } from "@baton/domain";
import type { FetchQueryOptions, QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";
import { fetchOwnAccount } from "../api/auth";
import type { Api } from "../api/client";
import { copiesOf, type Copies, type CopyName } from "../api/copies";
import { ignore } from "../lib/errors";
import { oneAtATime } from "../lib/one-at-a-time";
import { waitAtMost } from "../lib/wait-at-most";
import { isIncludedIn, needsChecking, type OutboxItem } from "../outbox/item";
import type { Outbox } from "../outbox/outbox";
import { closeDraft } from "./close-draft";
import type { Drafts } from "./drafts";

export type Refresher = {
  /** Fetches what is on screen and what will be needed offline. Never rejects. */
  refresh: () => Promise<void>;
  /** Like `refresh`, but stops waiting after this long. The downloads carry on. */
  refreshWithin: (ms: number) => Promise<void>;
  /** Refreshes once a write has ended, even if it was refused: a colleague may have acted first. */
  refreshAfter: <Reply>(write: Promise<Reply>) => Promise<Reply>;
  /** A copy from before `startedAt` is one that the last refresh didn't bring, or not in time. */
  lastRefresh: StoreApi<{ startedAt: number }>;
  /** The user has seen which of a sent item's headsets are elsewhere, so it can leave the outbox. */
  markChecked: (clientId: string) => Promise<void>;
};

type Context = {
  api: Api;
  queryClient: QueryClient;
  copies: Copies;
  drafts: Drafts;
  outbox: Outbox;
  user: User;
  storeCache: () => Promise<void>;
  onAccount: (user: User) => void;
};

/** Each copy is refreshed by itself, so one that fails or is slow holds up no other. */
export function createRefresher(context: Context): Refresher {
  const { api, queryClient, copies, drafts, outbox, storeCache, onAccount } = context;
  const lastRefresh = createStore(() => ({ startedAt: 0 }));
  let { user } = context;

  async function removeIfDone(clientId: string): Promise<void> {
    const item = outbox.find(clientId);
    if (!item || needsChecking(item)) return;
    if (!copiesOf(user.role).every(each => isIncludedIn(item, each))) return;

    await closeDraft(drafts, clientId);
    await outbox.remove(clientId);
  }

  async function noteIncluded({ clientId }: OutboxItem, name: CopyName): Promise<void> {
    await outbox.noteIncluded(clientId, name);
    await removeIfDone(clientId);
  }

  async function markChecked(clientId: string): Promise<void> {
    await outbox.update(clientId, { toCheck: [] });
    await removeIfDone(clientId);
  }

  function updater<Data>(name: CopyName, query: FetchQueryOptions<Data>): () => Promise<void> {
    const fetch = (): Promise<Data> => queryClient.fetchQuery({ ...query, staleTime: 0 });

    async function update(): Promise<void> {
      const sent = outbox
        .items()
        .filter(item => item.state === "sent" && !isIncludedIn(item, name));

      // A fetch joins one that is under way, whose answer may be from before those items were sent.
      // So that one is waited out first.
      const isUnderWay = queryClient.isFetching({ queryKey: query.queryKey }) > 0;
      if (sent.length > 0 && isUnderWay) await fetch().catch(ignore);

      await fetch();
      if (sent.length > 0 && query.meta?.keepOffline) await storeCache();
      for (const item of sent) await noteIncluded(item, name);
    }

    return oneAtATime(() => update().catch(ignore));
  }

  const updaters: Record<CopyName, () => Promise<void>> = {
    tasks: updater("tasks", copies.tasks),
    notices: updater("notices", copies.notices),
    directory: updater("directory", copies.directory),
    runningLoans: updater("runningLoans", copies.runningLoans),
    fleet: updater("fleet", copies.fleet),
    counts: updater("counts", copies.counts),
    packingLists: updater("packingLists", copies.packingLists),
    parcels: updater("parcels", copies.parcels),
  };

  async function updateAccount(): Promise<void> {
    user = await fetchOwnAccount(api);
    onAccount(user);
  }

  async function refresh(): Promise<void> {
    const startedAt = Date.now();

    await Promise.allSettled([
      ...copiesOf(user.role).map(name => updaters[name]()),
      queryClient.invalidateQueries({}, { cancelRefetch: false }),
      updateAccount(),
    ]);
    lastRefresh.setState({ startedAt });
  }

  async function refreshWithin(ms: number): Promise<void> {
    const startedAt = Date.now();

    await waitAtMost(ms, refresh());
    lastRefresh.setState({ startedAt });
  }

  /** A refresh joins the fetches that are under way, whose answers may be from before a write. */
  async function refreshAnew(): Promise<void> {
    if (queryClient.isFetching() > 0) await refresh();
    await refresh();
  }

  function refreshAfter<Reply>(write: Promise<Reply>): Promise<Reply> {
    return write.finally(() => void refreshAnew());
  }

  return { refresh, refreshWithin, refreshAfter, lastRefresh, markChecked };
}
