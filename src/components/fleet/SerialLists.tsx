import type { Serial } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { useWorkspace } from "../../hooks/useWorkspace";
import { sumOf } from "../../lib/lists";
import type { SerialList } from "../../views/fleet/holdings";
import { CardList, countedSection, type Section } from "../ui/CardList";

const FIRST_ROWS = 100;

type Props = {
  lists: SerialList[];
  renderRow: (serial: Serial) => ReactNode;
  above?: ReactNode;
  empty?: ReactNode;
};

function firstRows(lists: SerialList[], limit: number): Section<Serial>[] {
  let room = limit;

  return lists.map(({ title, serials }) => {
    const items = serials.slice(0, room);
    room -= items.length;
    return { ...countedSection(title, serials), items };
  });
}

/** Takes on rows as it is scrolled, since laying out a whole warehouse would delay its page. */
export function SerialLists({ lists, ...list }: Props): ReactNode {
  const { refresh } = useWorkspace();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const total = sumOf(lists, ({ serials }) => serials.length);

  return (
    <CardList
      {...list}
      sections={firstRows(lists, limit)}
      keyOf={serial => serial}
      onEndReached={limit < total ? () => setLimit(limit * 2) : undefined}
      onRefresh={refresh}
    />
  );
}
