import { countOf, staffAsHolder } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useFleet, useFleetCheckedAt } from "../../hooks/useFleet";
import { useUser } from "../../hooks/useWorkspace";
import { holderLink } from "../../views/fleet/fleet-links";
import { holdingsOf, modelsLine } from "../../views/fleet/holdings";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

export function HeldCard(): ReactNode {
  const holder = staffAsHolder(useUser());
  const fleet = useFleet();
  const checkedAt = useFleetCheckedAt();
  if (checkedAt === null) return null;

  const holdings = holdingsOf(fleet, holder);
  const count = holdings.held.length;

  return (
    <Card>
      <Row
        chevron
        lead={<Tile icon="headphones" tone="info" />}
        title={`You hold ${count > 0 ? countOf(count, "headset") : "no headsets"}`}
        subtitle={modelsLine(holdings)}
        onPress={() => router.navigate(holderLink(holder))}
      />
    </Card>
  );
}
