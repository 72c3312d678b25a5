import { nounFor, type RecordDetail } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import type { QueryResult } from "../../api/query";
import { recordQuery } from "../../api/records";
import { openCorrection } from "../../hooks/open-correction";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useRecordActions } from "../../hooks/useRecordActions";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { formatDayAndTime } from "../../views/dates";
import { conditionTotals, recordLines } from "../../views/records/record-lines";
import { recordTitle, strikeNote } from "../../views/records/record-words";
import { moveWords } from "../../views/wording";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { CardList, countedSection } from "../ui/CardList";
import { Header } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { NotLoadedScreen, StaleDataWarning } from "../ui/Loaded";
import { Panel } from "../ui/Panel";
import { Screen } from "../ui/Screen";
import { RecordFacts } from "./RecordFacts";
import { RecordFlags } from "./RecordFlags";
import { RecordLineRow } from "./RecordLineRow";

/** Any confirmed record: a handoff, a receipt, a parcel's step, an import or a correction. */
export function RecordScreen({ moveId }: { moveId: string }): ReactNode {
  const { api } = useWorkspace();
  // A record can have 20,000 headsets, so one that is out of sight isn't polled.
  const query = useQuery({ ...recordQuery(api, moveId), subscribed: useIsFocused() });

  if (!query.data) return <NotLoadedScreen title="Record" query={query} />;
  return <RecordPage record={query.data} query={query} />;
}

type Props = { record: RecordDetail; query: QueryResult<RecordDetail> };

function RecordPage({ record, query }: Props): ReactNode {
  const today = useLocalDay();
  const isManager = useUser().role === "manager";
  const actions = useRecordActions(record);

  const isHandoff = record.kind === "handoff";
  const isStruck = record.struck;

  return (
    <Screen>
      <Header
        title={moveWords[record.kind].label}
        subtitle={`Recorded ${formatDayAndTime(record.confirmedAt, today)}`}
        pill={isStruck ? { label: "Struck", tone: "danger" } : undefined}
      >
        {isHandoff && <IconButton icon="share" label="Share as PDF" onPress={actions.shareProof} />}
      </Header>
      <StaleDataWarning query={query} />

      <CardList
        above={
          <>
            {isStruck && <Callout tone="danger" message={strikeNote(record).label} />}
            <Panel
              caption={recordTitle(record)}
              count={record.headsetCount}
              unit={nounFor(record.headsetCount, "headset")}
              boxes={conditionTotals(record)}
            />
            {record.flags.length > 0 && <RecordFlags record={record} />}
            <RecordFacts record={record} />
          </>
        }
        sections={[countedSection("Headsets", recordLines(record))]}
        keyOf={line => line.serial}
        renderRow={line => <RecordLineRow line={line} />}
        onRefresh={query.refetch}
      />

      {isManager && record.headsetCount > 0 && (
        <ActionBar>
          {isHandoff && !isStruck && (
            <Button look="danger" label="Strike" onPress={actions.strike} />
          )}
          <Button
            icon="edit-3"
            label="Correct"
            onPress={() => openCorrection(record.groups.flatMap(group => group.serials))}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
