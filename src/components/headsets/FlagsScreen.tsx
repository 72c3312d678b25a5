import type { FlaggedRecord } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { flagsQuery } from "../../api/flags";
import { useMarkSeen } from "../../hooks/useMarkSeen";
import { useWorkspace } from "../../hooks/useWorkspace";
import { disputeNotes, recordTitle } from "../../views/records/record-words";
import { formatFlags } from "../../views/wording";
import { RecordRow } from "../records/RecordRow";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { PagedList } from "../ui/PagedList";
import { Screen } from "../ui/Screen";

export function FlagsScreen(): ReactNode {
  const { api } = useWorkspace();
  const { see, undo } = useMarkSeen();
  const [lastSeen, setLastSeen] = useState<FlaggedRecord | null>(null);

  function flaggedRow(record: FlaggedRecord): ReactNode {
    const markSeen = (): Promise<void> => see(record.id).then(() => setLastSeen(record));

    return (
      <RecordRow
        record={record}
        notes={[{ label: formatFlags(record.flags), tone: "warning" }, ...disputeNotes(record)]}
        buttons={<Button small icon="check" label="Mark seen" onPress={markSeen} />}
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

      {lastSeen && (
        <ActionBar hint={`Marked seen: ${recordTitle(lastSeen)}`}>
          <Button
            icon="corner-up-left"
            label="Undo"
            onPress={() => undo(lastSeen.id).then(() => setLastSeen(null))}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
