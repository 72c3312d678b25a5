import {
  countOf,
  formatCount,
  shipmentStatusSchema,
  type ShipmentStatus,
  type ShipmentSummary,
} from "@baton/domain";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { shipmentsQuery } from "../../api/shipments";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { formatDayAndTime } from "../../views/dates";
import { joinDetails, shipmentWords } from "../../views/wording";
import { Chip, ChipLine } from "../ui/Chip";
import { EmptyState } from "../ui/EmptyState";
import { TabHeader } from "../ui/Header";
import { PagedList } from "../ui/PagedList";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Tile } from "../ui/Tile";
import { OfflineShipments } from "./OfflineShipments";

const emptyWords: Record<ShipmentStatus, { title: string; message: string }> = {
  expected: { title: "None expected", message: "Operations add a shipment when it is on its way." },
  receiving: { title: "None half received", message: "A shipment with more to come waits here." },
  received: { title: "None received yet", message: "Confirmed shipments are kept here." },
};

function ShipmentRow({ shipment }: { shipment: ShipmentSummary }): ReactNode {
  const today = useLocalDay();
  const { id, reference, siteName, receivedCount, expectedCount, receivedAt, openDifferences } =
    shipment;

  return (
    <Row
      chevron
      lead={<Tile icon="download" tone={shipmentWords[shipment.status].tone} />}
      title={reference}
      subtitle={joinDetails(
        siteName,
        `${formatCount(receivedCount)} of ${formatCount(expectedCount)}`,
        shipment.receivedByNames.join(", "),
        receivedAt && formatDayAndTime(receivedAt, today),
      )}
      remark={
        openDifferences > 0
          ? { label: countOf(openDifferences, "open difference"), tone: "warning" }
          : undefined
      }
      onPress={() => router.navigate(`/shipment/${id}`)}
    />
  );
}

export function ShipmentsScreen(): ReactNode {
  const { api } = useWorkspace();
  const isKeeper = useUser().role === "keeper";
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<ShipmentStatus>("expected");

  return (
    <Screen>
      <TabHeader title="Shipments" />

      <ChipLine>
        {shipmentStatusSchema.options.map(each => (
          <Chip
            key={each}
            label={shipmentWords[each].label}
            selected={each === status}
            onPress={() => setStatus(each)}
          />
        ))}
      </ChipLine>

      {isKeeper && isOffline ? (
        <OfflineShipments status={status} />
      ) : (
        <PagedList
          key={status}
          query={shipmentsQuery(api, status)}
          itemsOf={page => page.shipments}
          renderRow={shipment => <ShipmentRow shipment={shipment} />}
          empty={<EmptyState icon="download" {...emptyWords[status]} />}
        />
      )}
    </Screen>
  );
}
