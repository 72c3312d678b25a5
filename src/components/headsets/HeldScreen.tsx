import { countOf, staffAsHolder } from "@baton/domain";
import type { ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { CopyAge } from "./CopyAge";
import { HeadsetRow } from "./HeadsetRow";

export function HeldScreen(): ReactNode {
  const { refresh } = useWorkspace();
  const user = useUser();
  const fleet = useFleet();
  const serials = fleet.heldBy(staffAsHolder(user));

  return (
    <Screen>
      <Header title="With you" subtitle={countOf(serials.length, "headset")} />

      <CardList
        above={<CopyAge of="fleet" />}
        sections={[{ items: serials }]}
        keyOf={serial => serial}
        renderRow={serial => (
          <HeadsetRow serial={serial} status={fleet.find(serial)?.status ?? "with_carrier"} />
        )}
        empty={
          <EmptyState
            icon="headphones"
            title="You hold no headsets"
            message="Those that you receive at a handoff appear here."
          />
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
