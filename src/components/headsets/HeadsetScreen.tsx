import type { Serial } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { headsetQuery } from "../../api/headsets";
import { useFleet } from "../../hooks/useFleet";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useWorkspace } from "../../hooks/useWorkspace";
import { formatDayAndTime } from "../../views/dates";
import { newReportLink } from "../../views/links";
import { formatPlace, statusWords } from "../../views/wording";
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

  const headset = query.data;
  const known = fleet.find(serial);
  const onPhone = known && { status: known.status, holderName: known.holder.name };
  const isAhead = fleet.wasMovedHere(serial) && known?.holder.id !== headset?.holderId;
  const now = isAhead ? onPhone : (headset ?? onPhone);

  if (!now) return <NotLoadedScreen title={serial} query={query} />;

  return (
    <Screen>
      <Header
        title={serial}
        mono="title"
        subtitle={headset?.model ?? "Headset"}
        pill={statusWords[now.status]}
      />

      <CardList
        above={
          <>
            {query.isError && <CopyAge />}
            {isAhead && (
              <Callout tone="info" message="Your last move of it is not in its history yet." />
            )}
            {fleet.hasOpenReport(serial) && (
              <Callout tone="danger" message="It has an open damage report." />
            )}

            <Card>
              <Detail label="Holder" value={now.holderName} />
              {headset && (
                <Detail
                  label="Last place"
                  value={
                    headset.lastSiteName ??
                    formatPlace({ lat: headset.lastLat, lng: headset.lastLng, accuracyM: null })
                  }
                />
              )}
              {headset && (
                <Detail label="Last moved" value={formatDayAndTime(headset.lastEventAt, today)} />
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
