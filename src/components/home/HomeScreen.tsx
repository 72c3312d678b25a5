import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useHome } from "../../hooks/useHome";
import { useIsShortOfRoom } from "../../hooks/useIsShortOfRoom";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useUnreadCount } from "../../hooks/useNotices";
import { useOnReturn } from "../../hooks/useOnReturn";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { formatRecentTime } from "../../views/dates";
import type { HomeRow } from "../../views/home/home-row";
import { mostUrgent } from "../../views/home/home-rows";
import {
  countTasks,
  homeSections,
  isDueToday,
  isOverdueTask,
} from "../../views/home/home-sections";
import { joinDetails, roleNames } from "../../views/wording";
import { DayPanel } from "../stops/DayPanel";
import { NextStopCard } from "../stops/NextStopCard";
import { CardList, countedSection } from "../ui/CardList";
import { TabHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { NotLoaded } from "../ui/Loaded";
import { Panel } from "../ui/Panel";
import { Screen } from "../ui/Screen";
import { HeldCard } from "./HeldCard";
import { HomeActions } from "./HomeActions";
import { ManagerFooter } from "./ManagerFooter";
import { LaterFold } from "./LaterFold";
import { NoTasks } from "./NoTasks";
import { TaskRow } from "./TaskRow";

type DueFilter = "Overdue" | "Due today";

export function HomeScreen(): ReactNode {
  const user = useUser();
  const { refresh } = useWorkspace();
  const { query, rows, day } = useHome();
  const unread = useUnreadCount();
  const today = useLocalDay();
  const isShortOfRoom = useIsShortOfRoom();
  const [chosenFilter, setFilter] = useState<DueFilter | null>(null);
  const [showsLater, setShowsLater] = useState(false);

  useOnReturn(() => void refresh());

  const later = rows.filter(row => row.isLater);
  const current = rows.filter(row => !row.isLater);
  const waiting = countTasks(current);
  const due: Record<DueFilter, HomeRow[]> = {
    Overdue: rows.filter(row => isOverdueTask(row, today)),
    "Due today": rows.filter(row => isDueToday(row, today)),
  };

  const next = day?.next;
  const pressing = mostUrgent(next ? rows.filter(row => !row.stop || row.state === "stuck") : rows);
  const updated = `${query.error ? "not updated since" : "updated"} ${formatRecentTime(query.dataUpdatedAt, today)}`;

  // The day's panel has no boxes, so a filter that was set before it appeared couldn't be cleared.
  const hasStopsToday = day !== undefined && day.total > 0;
  const filter = hasStopsToday ? null : chosenFilter;
  const sections = filter
    ? homeSections(due[filter], today)
    : [...homeSections(current, today, next), countedSection("Later", showsLater ? later : [])];

  // Where room is short it goes below the next stop, which must be whole without scrolling.
  const dayPanel = hasStopsToday && <DayPanel day={day} updated={updated} />;

  const openNotices = (): void => router.navigate("/notices");

  const dueBoxes = (["Overdue", "Due today"] as const).map(label => ({
    label,
    count: countTasks(due[label]),
    selected: filter === label,
    onPress: () => setFilter(filter === label ? null : label),
  }));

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
            {!isShortOfRoom && dayPanel}
            {query.data && !hasStopsToday && (
              <Panel
                caption={joinDetails(user.siteName ?? roleNames[user.role], updated)}
                count={waiting}
                unit={waiting === 1 ? "task waiting" : "tasks waiting"}
                boxes={[...dueBoxes, { label: "Unread", count: unread, onPress: openNotices }]}
              />
            )}
            {next && (
              <NextStopCard
                row={next}
                look={pressing ? "plain" : "main"}
                onOpen={link => router.navigate(link)}
              />
            )}
            {isShortOfRoom && dayPanel}
            <HomeActions pressing={pressing} />
            {user.role === "carrier" && !next && <HeldCard />}
          </>
        }
        sections={sections}
        keyOf={row => row.key}
        renderRow={row => <TaskRow row={row} today={today} />}
        empty={
          query.data &&
          !next && (
            <NoTasks
              filter={filter}
              hasLater={later.length > 0}
              onShowAll={() => setFilter(null)}
            />
          )
        }
        below={
          <>
            {!filter && (
              <LaterFold
                count={countTasks(later)}
                isOpen={showsLater}
                onToggle={() => setShowsLater(!showsLater)}
              />
            )}
            {next && <HeldCard />}
            {!query.data && <NotLoaded query={query} />}
            {query.data && user.role === "manager" && (
              <ManagerFooter flagged={query.data.flagged} />
            )}
          </>
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
