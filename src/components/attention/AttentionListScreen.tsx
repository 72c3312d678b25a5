import type { ReactNode } from "react";
import { useAttention } from "../../hooks/useAttention";
import { useWorkspace } from "../../hooks/useWorkspace";
import { entriesOf, LIST_NAMES, listWords } from "../../views/attention/attention-lists";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { GoneScreen, Loaded } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { AttentionRow } from "./AttentionRow";

export function AttentionListScreen({ name }: { name: string }): ReactNode {
  const { refresh } = useWorkspace();
  const { sources, queries } = useAttention();

  const list = LIST_NAMES.find(each => each === name);
  if (!list) return <GoneScreen title="Needs attention" />;

  const { icon, title, advice } = listWords[list];
  const entries = entriesOf(list, sources);

  return (
    <Screen>
      <Header title={title} />

      <Loaded query={list === "no-carrier" ? queries.attention : queries.fleet}>
        {() => (
          <CardList
            above={entries.length > 0 && <Text ink="neutral">{advice}</Text>}
            sections={[{ items: entries }]}
            keyOf={entry => entry.link}
            renderRow={entry => <AttentionRow line={{ ...entry, icon, tone: "warning" }} />}
            empty={
              <EmptyState
                icon="check"
                tone="good"
                title="All dealt with"
                message="Home will show it if there is another."
              />
            }
            onRefresh={refresh}
          />
        )}
      </Loaded>
    </Screen>
  );
}
