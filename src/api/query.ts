import type { ZodType } from "zod";
import type { Api } from "./client";

export type QueryOf<Answer> = {
  queryKey: readonly unknown[];
  queryFn: () => Promise<Answer>;
  meta?: Record<string, unknown>;
  staleTime?: number;
  structuralSharing?: boolean;
};

type Paged = { nextCursor: string | null };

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
