import { formatCount, type Difference, type Report } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { shipmentQuery } from "../../api/shipments";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useSettling } from "../../hooks/useSettling";
import { useShareClaim } from "../../hooks/useShareClaim";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { formatDayAndTime } from "../../views/dates";
import { settlementHint } from "../../views/shipments/difference-words";
import { receiptGroups, uncountedGroups, type GroupRow } from "../../views/shipments/serial-groups";
import { differenceSections } from "../../views/shipments/shipment-record";
import { joinDetails, shipmentWords } from "../../views/wording";
import { ReportRow } from "../damage/ReportRow";
import { SerialsStep } from "../headsets/SerialsStep";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { CardList, countedSection } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { NotLoadedScreen, StaleDataWarning } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Tile } from "../ui/Tile";
import { DifferenceRow } from "./DifferenceRow";
import { ShipmentSummaryPanel } from "./ShipmentSummaryPanel";
import { StrikeOffStep } from "./StrikeOffStep";

type Line = Difference | Report | GroupRow;

function StrikeOffCard({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Card>
      <Row
        chevron
        lead={<Tile icon="slash" tone="danger" />}
        title="Strike off scans"
        subtitle="For a label that is not a headset"
        onPress={onPress}
      />
    </Card>
  );
}

/** A shipment's record. For a manager it is also where its differences are settled. */
export function ShipmentScreen({ id }: { id: string }): ReactNode {
  const today = useLocalDay();
  const isManager = useUser().role === "manager";
  const query = useQuery(shipmentQuery(useWorkspace().api, id));
  const { settleOne, settleRest } = useSettling(id);
  const share = useShareClaim();
  const [opened, setOpened] = useState<GroupRow | null>(null);
  const [isStrikingOff, setIsStrikingOff] = useState(false);

  const shipment = query.data;
  if (!shipment) return <NotLoadedScreen title="Shipment" query={query} />;

  const { reference, siteName, status, receivedAt, differences, reports } = shipment;
  const open = differences.filter(difference => difference.outcome === null);

  if (isStrikingOff) {
    return <StrikeOffStep shipment={shipment} onBack={() => setIsStrikingOff(false)} />;
  }

  if (opened) {
    return (
      <SerialsStep
        group={opened.group}
        subtitle={reference}
        onOpen={serial =>
          router.navigate(`/headset/${serial}${opened.isCounted ? `?shipmentId=${id}` : ""}`)
        }
        onBack={() => setOpened(null)}
      />
    );
  }

  function renderLine(line: Line): ReactNode {
    if ("outcome" in line)
      return <DifferenceRow difference={line} onDecide={isManager ? settleOne : undefined} />;
    if ("photoUrls" in line) return <ReportRow report={line} shipmentId={id} />;

    return (
      <Row
        chevron
        lead={<Tile icon={line.icon} tone={line.isCounted ? "accent" : "neutral"} />}
        title={line.title}
        subtitle={line.subtitle}
        onPress={() => setOpened(line)}
      />
    );
  }

  return (
    <Screen>
      <Header
        title={reference}
        subtitle={joinDetails(
          receivedAt
            ? `Received ${formatDayAndTime(receivedAt, today)}`
            : shipmentWords[status].label,
          siteName,
        )}
      >
        {status !== "expected" && (
          <IconButton icon="share" label="Share report" onPress={() => share(shipment)} />
        )}
      </Header>
      <StaleDataWarning query={query} />

      <CardList<Line>
        above={<ShipmentSummaryPanel shipment={shipment} />}
        sections={[
          ...differenceSections(shipment),
          countedSection("Damaged", reports),
          countedSection("Receipts", receiptGroups(shipment, today)),
          { title: "Not counted as received", items: uncountedGroups(shipment) },
        ]}
        below={
          isManager &&
          shipment.receivedCount > 0 && <StrikeOffCard onPress={() => setIsStrikingOff(true)} />
        }
        keyOf={line => line.id}
        renderRow={renderLine}
        empty={
          <EmptyState
            icon="download"
            title="Nothing received yet"
            message="Each confirmed receipt will be listed here."
          />
        }
        onRefresh={query.refetch}
      />

      {isManager && open.length > 0 && (
        <ActionBar hint={settlementHint(open)}>
          <Button
            look="main"
            label={`Settle the remaining ${formatCount(open.length)}`}
            onPress={() => settleRest(open)}
          />
        </ActionBar>
      )}

      {!isManager && (
        <ActionBar>
          <Button
            look="main"
            icon="maximize"
            label={status === "received" ? "Add a late carton" : "Scan headsets"}
            onPress={() => router.navigate(`/receive/${id}`)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
