import { concernSchema, type Concern } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { openTasksQuery } from "../../api/attention";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useWorkspace } from "../../hooks/useWorkspace";
import { byDueDay, concernWords } from "../../views/attention/task-words";
import { CardList } from "../ui/CardList";
import { Chip, ChipCloud } from "../ui/Chip";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Loaded } from "../ui/Loaded";
import { Pinned, Screen } from "../ui/Screen";
import { OpenTaskRow } from "./OpenTaskRow";

export function OpenTasksScreen(props: { concern?: Concern }): ReactNode {
  const query = useQuery(openTasksQuery(useWorkspace().api));
  const today = useLocalDay();
  const [concern, setConcern] = useState(props.concern);

  const whenListed = concern
    ? concernWords[concern].whenListed
    : "Everyone's open tasks appear here, apart from those on your own Home.";

  return (
    <Screen>
      <Header title="Team's tasks" />

      <Pinned>
        <ChipCloud>
          <Chip label="All" selected={!concern} onPress={() => setConcern(undefined)} />
          {concernSchema.options.map(each => (
            <Chip
              key={each}
              label={concernWords[each].label}
              selected={each === concern}
              onPress={() => setConcern(each)}
            />
          ))}
        </ChipCloud>
      </Pinned>

      <Loaded query={query}>
        {({ tasks }) => (
          <CardList
            key={concern}
            sections={byDueDay(
              tasks.filter(task => !concern || task.concern === concern),
              today,
            )}
            keyOf={task => task.id}
            renderRow={task => <OpenTaskRow task={task} />}
            empty={<EmptyState icon="check" tone="good" title="None now" message={whenListed} />}
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}
