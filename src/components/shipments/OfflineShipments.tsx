import { formatCount, type ShipmentStatus } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { usePendingWork } from "../../hooks/useOutbox";
import { useWorkspace } from "../../hooks/useWorkspace";
import { viewShipment } from "../../views/receiving/shipment-view";
import { joinDetails, shipmentWords } from "../../views/wording";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

/** Without signal: the shipments whose lists are on this phone, each ready to be scanned into. */
export function OfflineShipments({ status }: { status: ShipmentStatus }): ReactNode {
  const { copies, refresh } = useWorkspace();
  const query = useQuery(copies.packingLists);
  const pendingWork = usePendingWork("packingLists");

  return (
    <Loaded query={query}>
      {({ value }) => {
        const shipments = value.packingLists.map(list => viewShipment(list, pendingWork));

        return (
          <CardList
            sections={[{ items: shipments.filter(shipment => shipment.status === status) }]}
            keyOf={shipment => shipment.id}
            renderRow={({ id, reference, receivedBy, expectedCount }) => (
              <Row
                chevron
                lead={<Tile icon="download" tone={shipmentWords[status].tone} />}
                title={reference}
                subtitle={joinDetails(
                  `${formatCount(receivedBy.size)} of ${formatCount(expectedCount)}`,
                  status === "received" ? "add a late carton" : "ready to scan",
                )}
                onPress={() => router.navigate(`/receive/${id}`)}
              />
            )}
            empty={
              <EmptyState
                icon="wifi-off"
                title="None on this phone"
                message="Older shipments need a connection."
              />
            }
            onRefresh={refresh}
          />
        );
      }}
    </Loaded>
  );
}
