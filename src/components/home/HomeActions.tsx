import { router } from "expo-router";
import type { ReactNode } from "react";
import { useUser } from "../../hooks/useWorkspace";
import type { HomeRow } from "../../views/home/home-row";
import { Button, Buttons } from "../ui/Button";

/** The one thing to do next, and the role's ways to start work without a task. */
export function HomeActions({ pressing }: { pressing: HomeRow | undefined }): ReactNode {
  const { role } = useUser();

  return (
    <>
      {pressing && (
        <Buttons>
          <Button
            look="main"
            icon={pressing.tile.icon}
            label={pressing.action}
            onPress={() => router.navigate(pressing.link)}
          />
        </Buttons>
      )}

      <Buttons>
        {role !== "manager" && (
          <Button
            small
            icon="repeat"
            label="New handoff"
            onPress={() => router.navigate("/handoff/new")}
          />
        )}
        {role === "keeper" && (
          <Button
            small
            icon="package"
            label="New parcel"
            onPress={() => router.navigate("/pack/new")}
          />
        )}
        {role === "manager" && (
          <Button
            small
            icon="edit"
            label="New notice"
            onPress={() => router.navigate("/compose")}
          />
        )}
        {role !== "keeper" && (
          <Button
            small
            icon="maximize"
            label="Scan to find"
            onPress={() => router.navigate("/find")}
          />
        )}
      </Buttons>
    </>
  );
}
