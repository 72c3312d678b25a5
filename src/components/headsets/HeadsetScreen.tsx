import type { Serial } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { headsetQuery } from "../../api/headsets";
import { openCorrection } from "../../hooks/open-correction";
import { useFleet, useFleetCheckedAt } from "../../hooks/useFleet";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { categoryWords } from "../../views/fleet/fleet-words";
import { headsetNow } from "../../views/headsets/headset-now";
import { newReportLink } from "../../views/links";
import { statusWords } from "../../views/wording";
import { WithdrawalCard } from "../damage/WithdrawalCard";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { NotLoadedScreen } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Skeleton } from "../ui/Skeleton";
import { CopyAge } from "./CopyAge";
import { HeadsetFacts } from "./HeadsetFacts";
import { timelineOf } from "./timeline";

type Props = {
  serial: Serial;
  /** The shipment whose page this was opened from. */
  shipmentId?: string;
  /** It was opened by scanning the headset itself. */
  wasScanned: boolean;
};

const MISSING = "It is marked missing, and left out of stock figures.";

const FOUND =
  "You have found a missing headset. Nothing is recorded yet: the mark stays until it is handed over, packed or counted, or a manager sets its holder.";

const FOUND_LOST =
  "You have found a headset that was written off as lost. It stays retired until a manager sets its holder.";

export function HeadsetScreen({ serial, shipmentId, wasScanned }: Props): ReactNode {
  const isManager = useUser().role === "manager";
  const query = useQuery(headsetQuery(useWorkspace().api, serial));
  const fleet = useFleet();
  const isCopyNewer = (useFleetCheckedAt() ?? 0) > query.dataUpdatedAt;

  const headset = query.data;
  const known = fleet.find(serial);
  const now = headsetNow(known, headset, isCopyNewer || fleet.wasMovedHere(serial));
  const isAhead = now?.holder.id !== headset?.holderId;

  // An unsent report has no page of its own yet, so it is withdrawn from here.
  const reportsNotInHistory = fleet
    .reportsOn(serial)
    .filter(report => !headset?.reports.some(({ id }) => id === report.id));

  if (!now) return <NotLoadedScreen title={serial} query={query} />;

  const isInUse = now.status !== "retired";
  const isLost = !isInUse && known?.retiredReason === "lost";

  return (
    <Screen>
      <Header
        title={serial}
        mono="title"
        subtitle={headset?.model ?? known?.model ?? "Headset"}
        pill={now.missingSince ? categoryWords.missing : statusWords[now.status]}
      />

      <CardList
        above={
          <>
            {query.isError && <CopyAge of="fleet" />}
            {isAhead && headset && (
              <Callout tone="info" message="Its last move is not in the history below yet." />
            )}
            {now.missingSince && <Callout tone="warning" message={wasScanned ? FOUND : MISSING} />}
            {wasScanned && isLost && <Callout tone="warning" message={FOUND_LOST} />}
            {fleet.hasOpenReport(serial) && (
              <Callout tone="danger" message="It has an open damage report." />
            )}
            {reportsNotInHistory.map(report => (
              <WithdrawalCard key={report.id} report={report} />
            ))}

            <HeadsetFacts now={now} known={known} detail={isAhead ? undefined : headset} />
          </>
        }
        sections={[{ title: "History", items: headset ? timelineOf(headset) : [] }]}
        keyOf={moment => moment.key}
        renderRow={moment => moment.row}
        empty={
          query.isError ? (
            <EmptyState
              icon="clock"
              title="No history to show"
              message="It comes from the server, once that can be reached."
            />
          ) : (
            <Skeleton />
          )
        }
        onRefresh={query.refetch}
      />

      {(isInUse || isManager) && (
        <ActionBar
          hint={
            isInUse && shipmentId ? "A report made here goes on the shipment's claim." : undefined
          }
        >
          {isManager && (
            <Button icon="edit-3" label="Correct" onPress={() => openCorrection([serial])} />
          )}
          {isInUse && (
            <Button
              icon="camera"
              label="Report damage"
              onPress={() => router.navigate(newReportLink(serial, shipmentId))}
            />
          )}
        </ActionBar>
      )}
    </Screen>
  );
}
