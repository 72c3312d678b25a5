import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import type { DamagedWork } from "../../storage/damaged-work";
import { damagedTitle, describeDamaged } from "../../views/outbox/damaged-words";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

export function DamagedWorkRow({ work }: { work: DamagedWork }): ReactNode {
  const today = useLocalDay();

  return (
    <Row
      chevron
      lead={<Tile icon="alert-triangle" tone="danger" />}
      title={damagedTitle(work)}
      subtitle={describeDamaged(work, today)}
      remark={{ label: "It can't be sent. See what is left of it.", tone: "danger" }}
      onPress={() => router.navigate(`/outbox/damaged/${work.clientId}`)}
    />
  );
}
