import type { Day, OpenTask, Saved } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useState, type ReactNode } from "react";
import { changeTaskDay, openTasksQuery, reassignTask } from "../../api/attention";
import { closeScreen } from "../../hooks/close-screen";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useWorkspace } from "../../hooks/useWorkspace";
import { showSuccess } from "../../store/toast";
import { newDayWords } from "../../views/attention/task-words";
import { dueWords } from "../../views/dates";
import { dayOf, formatWithWeekday, nextDays } from "../../views/days";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { DayPicker } from "../ui/DayPicker";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { NotLoadedScreen, StaleDataWarning } from "../ui/Loaded";
import { Body, Screen } from "../ui/Screen";
import { AssigneeStep } from "./AssigneeStep";
import { OpenTaskFacts } from "./OpenTaskFacts";

/** A colleague's task, which a manager can give to someone else or move to another day. */
export function OpenTaskScreen({ taskId }: { taskId: string }): ReactNode {
  const { api, refreshAfter } = useWorkspace();
  const query = useQuery(openTasksQuery(api));
  const navigation = useNavigation();
  const today = useLocalDay();
  const [day, setDay] = useState<Day | null>(null);
  const [replaced, setReplaced] = useState<OpenTask["assignees"][number] | null>(null);

  async function save(change: Promise<Saved>, message: string): Promise<void> {
    await refreshAfter(change).finally(() => setReplaced(null));

    showSuccess(message);
    if (navigation.isFocused()) closeScreen();
  }

  if (!query.data) return <NotLoadedScreen title="Task" query={query} />;

  const task = query.data.tasks.find(each => each.assignees.some(one => one.taskId === taskId));
  if (!task) {
    return (
      <Screen>
        <Header title="Task" />
        <EmptyState
          icon="check"
          tone="good"
          title="No longer open"
          message="It has been done, called off or passed on."
        />
      </Screen>
    );
  }

  if (replaced) {
    return (
      <AssigneeStep
        task={task}
        taskId={replaced.taskId}
        onChoose={({ id, displayName }) =>
          save(
            reassignTask(api, replaced.taskId, { assigneeId: id, seenAssigneeId: replaced.id }),
            `Given to ${displayName}.`,
          )
        }
        onBack={() => setReplaced(null)}
      />
    );
  }

  const dayName = day && formatWithWeekday(day, today);

  return (
    <Screen>
      <Header
        title={task.title}
        subtitle="Task"
        pill={task.dueAt ? dueWords(task.dueAt, today) : undefined}
      />
      <StaleDataWarning query={query} />

      <Body>
        <OpenTaskFacts task={task} onReplace={setReplaced} />
        <DayPicker
          label="New day"
          value={day}
          onChange={setDay}
          suggestions={nextDays(today)}
          earliest={dayOf(today)}
        />
      </Body>

      <ActionBar hint={dayName ? newDayWords(task, dayName) : "Choose a day to move the task."}>
        <Button
          look="main"
          icon="calendar"
          label="Change day"
          disabled={!day}
          onPress={() =>
            day ? save(changeTaskDay(api, taskId, day), `Moved to ${dayName}.`) : undefined
          }
        />
      </ActionBar>
    </Screen>
  );
}
