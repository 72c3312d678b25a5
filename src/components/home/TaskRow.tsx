import { router } from "expo-router";
import type { ReactNode } from "react";
import { useDiscardDraft } from "../../hooks/useDiscardDraft";
import { useUser } from "../../hooks/useWorkspace";
import { dueWords } from "../../views/dates";
import { canOpen, type HomeRow } from "../../views/home/home-row";
import { IconButton } from "../ui/IconButton";
import { Thumbnail } from "../ui/Photo";
import { Progress } from "../ui/Progress";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

export function TaskRow({ row, today }: { row: HomeRow; today: Date }): ReactNode {
  const discardDraft = useDiscardDraft();
  const { role } = useUser();
  const { looseDraftId } = row;
  const due = row.dueAt ? dueWords(row.dueAt, today) : undefined;

  return (
    <Row
      lead={row.photoUrl ? <Thumbnail photoUrl={row.photoUrl} /> : <Tile {...row.tile} />}
      title={row.title}
      mono={row.isSerial}
      subtitle={row.subtitle}
      maxSubtitleLines={row.photoUrl ? 2 : undefined}
      remark={row.remark}
      pill={row.pill ?? due}
      chevron={!row.pill && !due && !looseDraftId}
      end={
        looseDraftId && (
          <IconButton
            look="quiet"
            icon="trash-2"
            label={`Discard ${row.title}`}
            onPress={() => discardDraft(looseDraftId)}
          />
        )
      }
      onPress={canOpen(row, role) ? () => router.navigate(row.link) : undefined}
    >
      {row.progress && <Progress {...row.progress} />}
    </Row>
  );
}
