import type { Serial } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { headsetQuery } from "../../api/headsets";
import { useFleet, useFleetCheckedAt } from "../../hooks/useFleet";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useWorkspace } from "../../hooks/useWorkspace";
import { formatDayAndTime } from "../../views/dates";
import { newReportLink } from "../../views/links";
import { formatPlace, statusWords } from "../../views/wording";
import { WithdrawalCard } from "../damage/WithdrawalCard";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { CardList } from "../ui/CardList";
import { Detail } from "../ui/Detail";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { NotLoadedScreen } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Skeleton } from "../ui/Skeleton";
import { CopyAge } from "./CopyAge";
import { timelineOf } from "./timeline";

type Props = {
  serial: Serial;
  /** The shipment whose page this was opened from. */
  shipmentId?: string;
};

export function HeadsetScreen({ serial, shipmentId }: Props): ReactNode {
  const today = useLocalDay();
  const query = useQuery(headsetQuery(useWorkspace().api, serial));
  const fleet = useFleet();
  const isCopyNewer = (useFleetCheckedAt() ?? 0) > query.dataUpdatedAt;

  const headset = query.data;
  const known = fleet.find(serial);
  const onPhone = known && { status: known.status, holderName: known.holder.name };
  const usesCopy = isCopyNewer || fleet.wasMovedHere(serial);
  const now = usesCopy ? (onPhone ?? headset) : (headset ?? onPhone);
  const isAhead = usesCopy && known !== undefined && known.holder.id !== headset?.holderId;
  const lastMovedAt = isAhead ? known.lastMovedAt : headset?.lastEventAt;

  // An unsent report has no page of its own yet, so it is withdrawn from here.
  const reportsNotInHistory = fleet
    .reportsOn(serial)
    .filter(report => !headset?.reports.some(({ id }) => id === report.id));

  if (!now) return <NotLoadedScreen title={serial} query={query} />;

  return (
    <Screen>
      <Header
        title={serial}
        mono="title"
        subtitle={headset?.model ?? known?.model ?? "Headset"}
        pill={statusWords[now.status]}
      />

      <CardList
        above={
          <>
            {query.isError && <CopyAge of="fleet" />}
            {isAhead && headset && (
              <Callout tone="info" message="Its last move is not in the history below yet." />
            )}
            {fleet.hasOpenReport(serial) && (
              <Callout tone="danger" message="It has an open damage report." />
            )}
            {reportsNotInHistory.map(report => (
              <WithdrawalCard key={report.id} report={report} />
            ))}

            <Card>
              <Detail label="Holder" value={now.holderName} />
              {headset && !isAhead && (
                <Detail
                  label="Last place"
                  value={
                    headset.lastSiteName ??
                    formatPlace({ lat: headset.lastLat, lng: headset.lastLng, accuracyM: null })
                  }
                />
              )}
              {lastMovedAt && (
                <Detail label="Last moved" value={formatDayAndTime(lastMovedAt, today)} />
              )}
            </Card>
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

      {now.status !== "retired" && (
        <ActionBar hint={shipmentId && "A report made here goes on the shipment's claim."}>
          <Button
            icon="camera"
            label="Report damage"
            onPress={() => router.navigate(newReportLink(serial, shipmentId))}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
