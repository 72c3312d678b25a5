import type { ZodType } from "zod";
import type { Api } from "./client";

export type QueryOf<Data> = {
  queryKey: readonly unknown[];
  queryFn: () => Promise<Data>;
  meta?: Record<string, unknown>;
  staleTime?: number;
  structuralSharing?: boolean;
};

export type Paged = { nextCursor: string | null };

export type PagedQueryOf<Page extends Paged> = {
  queryKey: readonly unknown[];
  queryFn: (context: { pageParam: string | null }) => Promise<Page>;
  initialPageParam: string | null;
  getNextPageParam: (page: Page) => string | null;
};

export function pagedQuery<Page extends Paged>(
  api: Api,
  path: string,
  filters: Record<string, string>,
  schema: ZodType<Page>,
): PagedQueryOf<Page> {
  return {
    queryKey: [path, filters],
    queryFn({ pageParam: cursor }) {
      const search = new URLSearchParams(cursor ? { ...filters, cursor } : filters);
      return api.get(`${path}?${search.toString()}`, schema);
    },
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  };
}

/** As much of a query's state as a screen needs. */
export type QueryResult<Data> = {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
};
