import type { ReactNode } from "react";
import { useIsFetchingFirst } from "../../hooks/useFetchFirst";
import { Header } from "./Header";
import { Screen } from "./Screen";
import { Skeleton } from "./Skeleton";

/** Opens a flow on current figures, waiting 2 seconds for them at most. */
export function FetchFirst({ title, children }: { title: string; children: ReactNode }): ReactNode {
  if (!useIsFetchingFirst()) return children;

  return (
    <Screen>
      <Header title={title} />
      <Skeleton />
    </Screen>
  );
}
