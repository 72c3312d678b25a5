import { countOf } from "@baton/domain";
import type { ReactNode } from "react";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

type Props = { count: number; isOpen: boolean; onToggle: () => void };

/** Stands for the tasks that are due in over a week, and shows or hides them. */
export function LaterFold({ count, isOpen, onToggle }: Props): ReactNode {
  if (count === 0) return null;
  if (isOpen) return <Button look="link" label="Hide later tasks" onPress={onToggle} />;

  return (
    <Card>
      <Row
        chevron
        lead={<Tile icon="calendar" tone="neutral" />}
        title="Later"
        subtitle={`${countOf(count, "task")} due in over a week`}
        onPress={onToggle}
      />
    </Card>
  );
}
