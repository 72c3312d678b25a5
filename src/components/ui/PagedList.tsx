import { useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import type { Paged, PagedQueryOptions } from "../../api/query";
import { CardList } from "./CardList";
import { Loaded } from "./Loaded";

type Props<Page extends Paged, Item> = {
  query: PagedQueryOptions<Page>;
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
  // A list that is out of sight isn't polled. It is fetched again when the user comes back.
  const result = useInfiniteQuery({ ...query, subscribed: useIsFocused() });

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
