import type { OpenTask } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { assigneeNames, stuckWords, taskTiles } from "../../views/attention/task-words";
import { loanName } from "../../views/loans/loan-words";
import { joinDetails } from "../../views/wording";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

export function OpenTaskRow({ task }: { task: OpenTask }): ReactNode {
  const today = useLocalDay();

  return (
    <Row
      lead={<Tile {...taskTiles[task.type]} />}
      title={task.title}
      subtitle={joinDetails(assigneeNames(task), task.loan && loanName(task.loan))}
      remark={stuckWords(task, today)}
      chevron
      onPress={() => router.navigate(`/open-tasks/${task.id}`)}
    />
  );
}
