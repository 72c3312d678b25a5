import { router } from "expo-router";
import type { ReactNode } from "react";
import type { HomeRow } from "../../lib/home/home-row";
import { dueWords } from "../../lib/when";
import { Thumbnail } from "../ui/Photo";
import { Progress } from "../ui/Progress";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

export function TaskRow({ row, today }: { row: HomeRow; today: Date }): ReactNode {
  const due = row.dueAt ? dueWords(row.dueAt, today) : undefined;

  return (
    <Row
      lead={row.photoUrl ? <Thumbnail photoUrl={row.photoUrl} /> : <Tile {...row.tile} />}
      title={row.title}
      mono={row.isSerial}
      subtitle={row.subtitle}
      subtitleLines={row.photoUrl ? 2 : undefined}
      remark={row.remark}
      pill={row.pill ?? due}
      chevron={!row.pill && !due}
      onPress={() => router.navigate(row.link)}
    >
      {row.progress && <Progress {...row.progress} />}
    </Row>
  );
}
