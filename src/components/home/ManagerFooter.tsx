import type { TasksReply } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { NeedsAttention } from "../attention/NeedsAttention";
import { Button, Buttons } from "../ui/Button";

/** What a manager's Home has below their own tasks. */
export function ManagerFooter({ flagged }: Pick<TasksReply, "flagged">): ReactNode {
  return (
    <>
      <NeedsAttention flagged={flagged} />

      <Buttons>
        <Button
          small
          icon="users"
          label="Team's tasks"
          onPress={() => router.navigate("/open-tasks")}
        />
        <Button small icon="edit" label="New notice" onPress={() => router.navigate("/compose")} />
      </Buttons>
    </>
  );
}
