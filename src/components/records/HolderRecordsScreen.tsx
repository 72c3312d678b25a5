import type { Holder } from "@baton/domain";
import type { ReactNode } from "react";
import { holderRecordsQuery } from "../../api/records";
import { useFleet } from "../../hooks/useFleet";
import { useWorkspace } from "../../hooks/useWorkspace";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { PagedList } from "../ui/PagedList";
import { Screen } from "../ui/Screen";
import { RecordRow } from "./RecordRow";

export function HolderRecordsScreen({ holder }: { holder: Holder }): ReactNode {
  const { api } = useWorkspace();
  const { name } = useFleet().nameHolder(holder);

  return (
    <Screen>
      <Header title="All records" subtitle={name} />

      <PagedList
        query={holderRecordsQuery(api, holder.id)}
        itemsOf={page => page.records}
        renderRow={record => <RecordRow record={record} />}
        empty={
          <EmptyState
            icon="clock"
            title="No records yet"
            message="Handoffs, receipts and parcels appear here once they are confirmed."
          />
        }
      />
    </Screen>
  );
}
