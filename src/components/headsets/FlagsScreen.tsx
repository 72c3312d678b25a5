import { countOf, type FlaggedRecord } from "@baton/domain";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { flagsQuery, markSeen } from "../../api/flags";
import { useWorkspace } from "../../hooks/useWorkspace";
import { SerialsStep } from "./SerialsStep";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { PagedList } from "../ui/PagedList";
import { Screen } from "../ui/Screen";
import { MoveRow } from "./MoveRow";

export function FlagsScreen(): ReactNode {
  const { api, queryClient } = useWorkspace();
  const [opened, setOpened] = useState<FlaggedRecord | null>(null);
  const query = flagsQuery(api);

  async function see({ id }: FlaggedRecord): Promise<void> {
    await markSeen(api, id);
    await queryClient.invalidateQueries({ queryKey: query.queryKey });
  }

  if (opened) {
    const isCut = opened.serials.length < opened.headsetCount;

    return (
      <SerialsStep
        group={{
          title: isCut ? "The first of its headsets" : "Its headsets",
          serials: opened.serials,
        }}
        subtitle={`To ${opened.toName}`}
        onOpen={serial => router.navigate(`/headset/${serial}`)}
        onBack={() => setOpened(null)}
      />
    );
  }

  return (
    <Screen>
      <Header title="Flagged records" />

      <PagedList
        query={query}
        itemsOf={page => page.records}
        renderRow={record => (
          <MoveRow
            move={record}
            buttons={
              <>
                <Button
                  small
                  label={countOf(record.headsetCount, "headset")}
                  onPress={() => setOpened(record)}
                />
                <Button small icon="check" label="Mark seen" onPress={() => see(record)} />
              </>
            }
          />
        )}
        empty={
          <EmptyState
            icon="flag"
            tone="good"
            title="Nothing flagged"
            message="Every flagged record has been seen."
          />
        }
      />
    </Screen>
  );
}
