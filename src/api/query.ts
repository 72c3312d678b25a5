import {
  infiniteQueryOptions,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from "@tanstack/react-query";
import type { ZodType } from "zod";
import type { Api } from "./client";

export type Paged = { nextCursor: string | null };

export type PagedQueryOptions<Page> = UseInfiniteQueryOptions<
  Page,
  Error,
  InfiniteData<Page>,
  QueryKey,
  string | null
>;

export function pagedQuery<Page extends Paged>(
  api: Api,
  path: string,
  filters: Record<string, string>,
  schema: ZodType<Page>,
): PagedQueryOptions<Page> {
  const queryKey: QueryKey = [path, filters];

  return infiniteQueryOptions({
    queryKey,
    queryFn({ pageParam: cursor }) {
      const search = new URLSearchParams(cursor ? { ...filters, cursor } : filters);
      return api.get(`${path}?${search.toString()}`, schema);
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
}

/** As much of a query's state as a screen needs. */
export type QueryResult<Data> = {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
};
