import type { ReactNode } from "react";
import { holderRecordsQuery } from "../../api/records";
import { useWorkspace } from "../../hooks/useWorkspace";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { PagedList } from "../ui/PagedList";
import { Screen } from "../ui/Screen";
import { RecordRow } from "./RecordRow";

export function HolderRecordsScreen({ holderId }: { holderId: string }): ReactNode {
  const { api } = useWorkspace();

  return (
    <Screen>
      <Header title="All records" />

      <PagedList
        query={holderRecordsQuery(api, holderId)}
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
