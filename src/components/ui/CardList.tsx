import { formatCount } from "@baton/domain";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAction, type Action } from "../../hooks/useAction";
import { useScrollToFocusedField } from "../../hooks/useScrollToFocusedField";
import { ignore } from "../../lib/errors";
import { GUTTER, space } from "../../theme/theme";
import { CardSlice } from "./Card";
import { Heading } from "./Heading";
import { ListCell, ListLengthContext } from "./ListCell";

export type Section<Item> = { title?: string; aside?: string; items: readonly Item[] };

/** A section whose heading says how many rows it has. */
export function countedSection<Item>(title: string, items: readonly Item[]): Section<Item> {
  return { title, aside: formatCount(items.length), items };
}

type Entry<Item> =
  | { kind: "heading"; key: string; title: string; aside?: string }
  | { kind: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean };

type Props<Item> = {
  /** Each is one card. Those without items are left out. */
  sections: Section<Item>[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  above?: ReactNode;
  below?: ReactNode;
  empty?: ReactNode;
  onRefresh?: Action;
  onEndReached?: () => void;
  /** A stray tap then can't take the focus from the field that a hardware scanner types into. */
  leavesFocusAlone?: boolean;
};

function entriesOf<Item>(section: Section<Item>, keyOf: (item: Item) => string): Entry<Item>[] {
  const { title, aside, items } = section;

  const rows = items.map((item, index): Entry<Item> => {
    const isLast = index === items.length - 1;
    return { kind: "row", key: keyOf(item), item, isFirst: index === 0, isLast };
  });

  if (!title || rows.length === 0) return rows;

  // Two sections may share a title.
  return [{ kind: "heading", key: `${title} ${aside}`, title, aside }, ...rows];
}

// Otherwise the list would hold its place, and a new first row would arrive out of sight.
const SHOW_NEW_FIRST_ROWS = { disabled: true };

/** Cards of rows under headings. It draws only what is in view, so it can be long. */
export function CardList<Item>(props: Props<Item>): ReactNode {
  const { sections, keyOf, renderRow, above, below, empty, onRefresh, onEndReached } = props;
  const refresh = useAction(onRefresh ?? ignore);
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  const list = useRef<FlashListRef<Entry<Item>>>(null);
  const fieldScrolling = useScrollToFocusedField(offset =>
    list.current?.scrollToOffset({ offset }),
  );

  const entries = sections.flatMap(section => entriesOf(section, keyOf));
  const length = useRef(entries.length);
  useLayoutEffect(() => {
    length.current = entries.length;
  });

  return (
    <ListLengthContext value={length}>
      <FlashList
        {...fieldScrolling}
        ref={list}
        data={entries}
        CellRendererComponent={ListCell}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.kind}
        renderItem={({ item: entry }) =>
          entry.kind === "heading" ? (
            <View style={styles.block}>
              <Heading title={entry.title} aside={entry.aside} />
            </View>
          ) : (
            <View style={entry.isLast ? styles.block : styles.row}>
              <CardSlice isFirst={entry.isFirst} isLast={entry.isLast}>
                {renderRow(entry.item)}
              </CardSlice>
            </View>
          )
        }
        ListHeaderComponent={above ? <View style={styles.block}>{above}</View> : null}
        ListFooterComponent={below ? <View style={styles.block}>{below}</View> : null}
        ListEmptyComponent={<>{empty}</>}
        onRefresh={onRefresh && refresh.run}
        refreshing={refresh.isBusy}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={SHOW_NEW_FIRST_ROWS}
        keyboardShouldPersistTaps={props.leavesFocusAlone ? "always" : "handled"}
        contentContainerStyle={{ paddingBottom }}
      />
    </ListLengthContext>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER },
  block: { gap: space.md, paddingHorizontal: GUTTER, paddingBottom: space.md },
});
