import { countOf, type TasksReply } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { formatFlags } from "../../views/wording";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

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
