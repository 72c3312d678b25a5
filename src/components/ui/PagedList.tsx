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
  const answer = useInfiniteQuery(query);
  useOnReturn(() => void answer.refetch({ cancelRefetch: false }));

  function fetchMore(): void {
    if (answer.hasNextPage && !answer.isFetchingNextPage) void answer.fetchNextPage();
  }

  return (
    <Loaded answer={answer}>
      {({ pages }) => (
        <CardList
          sections={[{ items: pages.flatMap(itemsOf) }]}
          keyOf={item => item.id}
          renderRow={renderRow}
          empty={empty}
          onRefresh={answer.refetch}
          onEndReached={fetchMore}
        />
      )}
    </Loaded>
  );
}
