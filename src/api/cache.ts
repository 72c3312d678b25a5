import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from "@tanstack/react-query-persist-client";
import type { Device } from "../device/device";
import { ignore } from "../lib/errors";
import { parseJson } from "../lib/json";
import { removeStored } from "../storage/disk";

type Files = Device["files"];

// In a file, since Android can't read back an AsyncStorage value of over 2 MB.
const CACHE_FILE = "cache.json";
const CACHE_KEY_IN_1_0 = "cache";

/** Raise this when a cached reply changes shape. The old cache is then fetched again. */
export const CACHE_FORMAT = 2;

/** Marks a query whose last answer should still be there after a restart. */
export const KEEP_OFFLINE = { keepOffline: true };

// By default one failed refetch would drop a query's good data from the stored cache.
function isWorthStoring(query: Query): boolean {
  return query.meta?.keepOffline === true && query.state.data !== undefined;
}

function persisterUntil(ended: AbortSignal, files: Files, throttleTime: number): Persister {
  return createAsyncStoragePersister({
    key: CACHE_FILE,
    throttleTime,
    deserialize: text => parseJson(text) as PersistedClient,
    storage: {
      getItem: name => files.read(name),
      removeItem: name => files.write(name, ""),
      // A throttled write can come due after sign-out has cleared the files.
      setItem: (name, text) => (ended.aborted ? undefined : files.write(name, text)),
    },
  });
}

type Cache = {
  queryClient: QueryClient;
  /** Changes reach the disk within a second by themselves. This doesn't wait for that. */
  storeNow: () => Promise<void>;
};

/** One user's cache of the server's answers, as it was left, until `ended`. */
export async function openCache(userId: string, files: Files, ended: AbortSignal): Promise<Cache> {
  const queryClient = new QueryClient({
    // The system can wrongly report no connection, so requests are always tried.
    defaultOptions: { queries: { networkMode: "always", retry: false, gcTime: Infinity } },
  });

  const stored = {
    queryClient,
    persister: persisterUntil(ended, files, 1_000),
    buster: `${CACHE_FORMAT}/${userId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
  };

  await removeStored([CACHE_KEY_IN_1_0]).catch(ignore);
  await persistQueryClientRestore(stored).catch(ignore);
  ended.addEventListener("abort", persistQueryClientSubscribe(stored));

  return {
    queryClient,
    storeNow: () =>
      persistQueryClientSave({ ...stored, persister: persisterUntil(ended, files, 0) }),
  };
}
