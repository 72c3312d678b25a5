import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { Paged, PagedQueryOf } from "../../api/query";
import { useOnReturn } from "../../hooks/useOnReturn";
import { CardList } from "./CardList";
import { Loaded } from "./Loaded";

type Props<Page extends Paged, Item> = {
  query: PagedQueryOf<Page>;
  itemsOf: (page: Page) => Item[];
  renderRow: (item: Item) => ReactNode;
  empty: ReactNode;
};

/** A list from the server that fetches its next page as the user nears the end. */
export function PagedList<Page extends Paged, Item extends { id: string }>({
  query,
  itemsOf,
  renderRow,
  empty,
}: Props<Page, Item>): ReactNode {
  const result = useInfiniteQuery(query);
  useOnReturn(() => void result.refetch({ cancelRefetch: false }));

  function fetchMore(): void {
    if (result.hasNextPage && !result.isFetchingNextPage) void result.fetchNextPage();
  }

  return (
    <Loaded query={result}>
      {({ pages }) => (
        <CardList
          sections={[{ items: pages.flatMap(itemsOf) }]}
          keyOf={item => item.id}
          renderRow={renderRow}
          empty={empty}
          onRefresh={result.refetch}
          onEndReached={fetchMore}
        />
      )}
    </Loaded>
  );
}
