import type { ReactNode } from "react";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

type Props = { filter: string | null; hasLater: boolean; onShowAll: () => void };

export function NoTasks({ filter, hasLater, onShowAll }: Props): ReactNode {
  if (filter) {
    return (
      <EmptyState
        icon="calendar"
        title={`Nothing ${filter.toLowerCase()}`}
        message="Other tasks are hidden by this filter."
      >
        <Button label="Show all" onPress={onShowAll} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="check"
      tone="good"
      title={hasLater ? "Nothing due this week." : "Nothing waiting for you."}
      message="New tasks will appear here."
    />
  );
}
