import { router } from "expo-router";
import type { ReactNode } from "react";
import { useUser } from "../../hooks/useWorkspace";
import { countingLink } from "../../views/counts/count-links";
import type { HomeRow } from "../../views/home/home-row";
import { OpenCountCard } from "../counts/CountCards";
import { Button, Buttons } from "../ui/Button";

/** The one thing to do next, and the role's ways to start work without a task. */
export function HomeActions({ pressing }: { pressing: HomeRow | undefined }): ReactNode {
  const { role, siteId } = useUser();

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
            stacked={role === "keeper"}
            icon="repeat"
            label="New handoff"
            onPress={() => router.navigate("/handoff/new")}
          />
        )}
        {role === "keeper" && (
          <Button
            small
            stacked
            icon="package"
            label="New parcel"
            onPress={() => router.navigate("/pack/new")}
          />
        )}
        {role === "keeper" && siteId !== null && (
          <Button
            small
            stacked
            icon="check-square"
            label="Count stock"
            onPress={() => router.navigate(countingLink(siteId))}
          />
        )}
        {role === "manager" && (
          <Button small icon="calendar" label="Loans" onPress={() => router.navigate("/loans")} />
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

      {siteId !== null && <OpenCountCard siteId={siteId} />}
    </>
  );
}
