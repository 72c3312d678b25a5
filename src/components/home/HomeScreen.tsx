import { formatCount } from "@baton/domain";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useHome } from "../../hooks/useHome";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useUnreadCount } from "../../hooks/useNotices";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { daysUntil, formatRecentTime } from "../../views/dates";
import { SECTIONS, type HomeRow } from "../../views/home/home-row";
import { mostUrgent } from "../../views/home/home-rows";
import { joinDetails, roleNames } from "../../views/wording";
import { Button } from "../ui/Button";
import { CardList, type Section } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { TabHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { NotLoaded } from "../ui/Loaded";
import { Panel } from "../ui/Panel";
import { Screen } from "../ui/Screen";
import { HeldCard } from "./HeldCard";
import { HomeActions } from "./HomeActions";
import { FlaggedCard } from "./HomeCards";
import { TaskRow } from "./TaskRow";

type DueFilter = "Overdue" | "Due today";

function countTasks(rows: HomeRow[]): number {
  return rows.reduce((count, row) => count + row.taskCount, 0);
}

function sectionsOf(rows: HomeRow[]): Section<HomeRow>[] {
  return SECTIONS.map(title => {
    const items = rows.filter(row => row.section === title);
    const count = items.reduce((sum, row) => sum + Math.max(1, row.taskCount), 0);

    return { title, aside: formatCount(count), items };
  });
}

export function HomeScreen(): ReactNode {
  const user = useUser();
  const { refresh } = useWorkspace();
  const { query, rows } = useHome();
  const unread = useUnreadCount();
  const today = useLocalDay();
  const [filter, setFilter] = useState<DueFilter | null>(null);

  const waiting = countTasks(rows);
  const toDo = rows.filter(row => row.taskCount > 0);
  const due: Record<DueFilter, HomeRow[]> = {
    Overdue: toDo.filter(row => row.dueAt && daysUntil(row.dueAt, today) < 0),
    "Due today": toDo.filter(row => row.dueAt && daysUntil(row.dueAt, today) === 0),
  };

  const openNotices = (): void => router.navigate("/notices");

  const dueBoxes = (["Overdue", "Due today"] as const).map(label => ({
    label,
    count: countTasks(due[label]),
    selected: filter === label,
    onPress: () => setFilter(filter === label ? null : label),
  }));

  const empty = filter ? (
    <EmptyState
      icon="calendar"
      title={`Nothing ${filter.toLowerCase()}`}
      message="Other tasks are hidden by this filter."
    >
      <Button label="Show all" onPress={() => setFilter(null)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="check"
      tone="good"
      title="Nothing waiting for you."
      message="New tasks will appear here."
    />
  );

  return (
    <Screen>
      <TabHeader title="Today">
        <IconButton
          icon="bell"
          label={unread === null ? "Notices" : `Notices, ${unread} unread`}
          badge={unread ?? 0}
          onPress={openNotices}
        />
      </TabHeader>

      <CardList
        above={
          <>
            {query.data && (
              <Panel
                caption={joinDetails(
                  user.siteName ?? roleNames[user.role],
                  `${query.error ? "not updated since" : "updated"} ${formatRecentTime(query.dataUpdatedAt, today)}`,
                )}
                count={waiting}
                unit={waiting === 1 ? "task waiting" : "tasks waiting"}
                boxes={[...dueBoxes, { label: "Unread", count: unread, onPress: openNotices }]}
              />
            )}
            <HomeActions pressing={mostUrgent(rows)} />
            {user.role === "carrier" && <HeldCard />}
          </>
        }
        sections={sectionsOf(filter ? due[filter] : rows)}
        keyOf={row => row.key}
        renderRow={row => <TaskRow row={row} today={today} />}
        empty={query.data && empty}
        below={
          query.data ? <FlaggedCard flagged={query.data.flagged} /> : <NotLoaded query={query} />
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
