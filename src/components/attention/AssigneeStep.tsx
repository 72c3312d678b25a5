import type { OpenTask, User } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { candidatesQuery } from "../../api/attention";
import { useWorkspace } from "../../hooks/useWorkspace";
import { takeOverWords } from "../../views/attention/task-words";
import { joinDetails, roleNames } from "../../views/wording";
import { ChooserList, type Option } from "../ui/ChooserList";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Loaded } from "../ui/Loaded";
import { Pinned, Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

type Props = {
  task: OpenTask;
  /** That of the assignee who is to be replaced. */
  taskId: string;
  onChoose: (person: User) => Promise<void>;
  onBack: () => void;
};

export function AssigneeStep({ task, taskId, onChoose, onBack }: Props): ReactNode {
  const query = useQuery(candidatesQuery(useWorkspace().api, taskId));
  const consequence = takeOverWords(task);

  const optionOf = (person: User): Option => ({
    id: person.id,
    name: person.displayName,
    about: joinDetails(roleNames[person.role], person.siteName),
    icon: "user",
    choose: () => onChoose(person),
  });

  return (
    <Screen>
      <Header title="Who should do it?" subtitle={task.title} onBack={onBack} />

      <Loaded query={query}>
        {({ candidates }) =>
          candidates.length === 0 ? (
            <EmptyState
              icon="users"
              tone="neutral"
              title="Nobody else can do this"
              message="Ask operations to add someone who can, or to call the task off."
            />
          ) : (
            <>
              {consequence && (
                <Pinned>
                  <Text ink="neutral">{consequence}</Text>
                </Pinned>
              )}
              <ChooserList
                searchLabel="Search staff"
                groups={[{ title: "Those who can", options: candidates.map(optionOf) }]}
              />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
