import type { FlaggedRecord } from "@baton/domain";
import type { ReactNode } from "react";
import { flagsQuery } from "../../api/flags";
import { useMarkSeen } from "../../hooks/useMarkSeen";
import { useWorkspace } from "../../hooks/useWorkspace";
import { disputeNotes } from "../../views/records/record-words";
import { formatFlags } from "../../views/wording";
import { RecordRow } from "../records/RecordRow";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { PagedList } from "../ui/PagedList";
import { Screen } from "../ui/Screen";

export function FlagsScreen(): ReactNode {
  const { api } = useWorkspace();
  const { see } = useMarkSeen();

  function flaggedRow(record: FlaggedRecord): ReactNode {
    return (
      <RecordRow
        record={record}
        notes={[{ label: formatFlags(record.flags), tone: "warning" }, ...disputeNotes(record)]}
        buttons={<Button small icon="check" label="Mark seen" onPress={() => see(record.id)} />}
      />
    );
  }

  return (
    <Screen>
      <Header title="Flagged records" />

      <PagedList
        query={flagsQuery(api)}
        itemsOf={page => page.records}
        renderRow={flaggedRow}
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
