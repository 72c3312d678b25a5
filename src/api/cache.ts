import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type Persister,
} from "@tanstack/react-query-persist-client";
import { ignore } from "../lib/errors";

const CACHE_KEY = "cache";

/** Raise this when a cached reply changes shape. The old cache is then fetched again. */
export const CACHE_FORMAT = 2;

/** Marks a query whose last answer should still be there after a restart. */
export const KEEP_OFFLINE = { keepOffline: true };

// By default one failed refetch would drop a query's good data from the stored cache.
function isWorthStoring(query: Query): boolean {
  return query.meta?.keepOffline === true && query.state.data !== undefined;
}

function persisterUntil(ended: AbortSignal, throttleTime: number): Persister {
  return createAsyncStoragePersister({
    key: CACHE_KEY,
    throttleTime,
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      removeItem: key => AsyncStorage.removeItem(key),
      // A throttled write can come due after sign-out has cleared the cache.
      setItem: (key, text) => (ended.aborted ? undefined : AsyncStorage.setItem(key, text)),
    },
  });
}

type Cache = {
  queryClient: QueryClient;
  /** Changes reach the disk within a second by themselves. This doesn't wait for that. */
  storeNow: () => Promise<void>;
};

/** One user's cache of the server's answers, as it was left, until `ended`. */
export async function openCache(userId: string, ended: AbortSignal): Promise<Cache> {
  const queryClient = new QueryClient({
    // The phone's word on connectivity can be wrong, so real requests decide.
    defaultOptions: { queries: { networkMode: "always", retry: false, gcTime: Infinity } },
  });

  const stored = {
    queryClient,
    persister: persisterUntil(ended, 1_000),
    buster: `${CACHE_FORMAT}/${userId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
  };

  await persistQueryClientRestore(stored).catch(ignore);
  ended.addEventListener("abort", persistQueryClientSubscribe(stored));

  return {
    queryClient,
    storeNow: () => persistQueryClientSave({ ...stored, persister: persisterUntil(ended, 0) }),
  };
}

export function clearStoredCache(): Promise<void> {
  return AsyncStorage.removeItem(CACHE_KEY);
}
