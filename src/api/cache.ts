import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { ignore } from "../lib/errors";

const CACHE_KEY = "cache";

/** Raise this when a cached reply changes shape. The old cache is then fetched again. */
export const CACHE_FORMAT = 1;

/** Marks a query whose last answer should still be there after a restart. */
export const KEEP_OFFLINE = { keepOffline: true };

// By default one failed refetch would drop a query's good data from the stored cache.
function isWorthStoring(query: Query): boolean {
  return query.meta?.keepOffline === true && query.state.data !== undefined;
}

/** One user's cache of the server's answers, as it was left, until `ended`. */
export async function openCache(userId: string, ended: AbortSignal): Promise<QueryClient> {
  const queryClient = new QueryClient({
    // The phone's word on connectivity can be wrong, so real requests decide.
    defaultOptions: { queries: { networkMode: "always", retry: false, gcTime: Infinity } },
  });

  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      removeItem: key => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can come due after sign-out has cleared the cache.
      setItem: (key, text) => (ended.aborted ? undefined : AsyncStorage.setItem(key, text)),
    },
  });

  const stored = { queryClient, persister, buster: `${CACHE_FORMAT}/${userId}` };
  await persistQueryClientRestore({ ...stored, maxAge: Infinity }).catch(ignore);

  const stopStoring = persistQueryClientSubscribe({
    ...stored,
    dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
  });
  ended.addEventListener("abort", stopStoring);

  return queryClient;
}

export function clearStoredCache(): Promise<void> {
  return AsyncStorage.removeItem(CACHE_KEY);
}
