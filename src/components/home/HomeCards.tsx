import { countOf, staffAsHolder, type TasksReply } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useFleet, useFleetCheckedAt } from "../../hooks/useFleet";
import { useUser } from "../../hooks/useWorkspace";
import { formatFlags } from "../../views/wording";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

export function HeldCard(): ReactNode {
  const user = useUser();
  const fleet = useFleet();
  const checkedAt = useFleetCheckedAt();
  if (checkedAt === null) return null;

  const held = fleet.heldBy(staffAsHolder(user)).length;

  return (
    <Card>
      <Row
        chevron
        lead={<Tile icon="headphones" tone="info" />}
        title={`You hold ${held > 0 ? countOf(held, "headset") : "no headsets"}`}
        onPress={() => router.navigate("/held")}
      />
    </Card>
  );
}

export function FlaggedCard({ flagged }: Pick<TasksReply, "flagged">): ReactNode {
  if (flagged.count === 0) return null;

  return (
    <Card>
      <Row
        chevron
        lead={<Tile icon="flag" tone="info" />}
        title={countOf(flagged.count, "flagged record")}
        subtitle={formatFlags(flagged.flags)}
        onPress={() => router.navigate("/flags")}
      />
    </Card>
  );
}
