import type { ReactNode } from "react";
import { isFailure } from "../../api/failure";
import type { QueryResult } from "../../api/query";
import { useLocalDay } from "../../hooks/useLocalDay";
import { messageOf } from "../../lib/errors";
import { formatDayAndTime } from "../../views/dates";
import { Button } from "./Button";
import { Callout } from "./Callout";
import { EmptyState } from "./EmptyState";
import { Header } from "./Header";
import { Pinned, Screen } from "./Screen";
import { Skeleton } from "./Skeleton";

type Props<Data> = { query: QueryResult<Data>; children: (data: Data) => ReactNode };

/** Shows the server's answer, or why there is none. An old answer stays when a refetch fails. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data === undefined) return <NotLoaded query={query} />;

  return (
    <>
      <StaleDataWarning query={query} />
      {children(query.data)}
    </>
  );
}

export function StaleDataWarning({ query }: { query: QueryResult<unknown> }): ReactNode {
  const today = useLocalDay();
  if (!query.error) return null;

  return (
    <Pinned>
      <Callout
        tone="warning"
        message={`Couldn't refresh. Loaded ${formatDayAndTime(query.dataUpdatedAt, today)}.`}
      />
    </Pinned>
  );
}

export function NotLoaded({
  query: { error, refetch },
}: {
  query: QueryResult<unknown>;
}): ReactNode {
  if (!error) return <Skeleton />;

  if (isFailure(error, "refused")) {
    return (
      <EmptyState icon="slash" tone="neutral" title="Can't show this" message={error.message} />
    );
  }

  const hasAnswered = isFailure(error, "try_later");
  const reason = hasAnswered ? messageOf(error) : "The connection to the server failed.";

  return (
    <EmptyState
      icon={hasAnswered ? "alert-triangle" : "wifi-off"}
      tone="warning"
      title="Couldn't load this"
      message={`${reason} That doesn't mean that there is nothing here.`}
    >
      <Button label="Retry" icon="refresh-cw" onPress={refetch} />
    </EmptyState>
  );
}

/** Stands in for a screen whose header needs the answer too. */
export function NotLoadedScreen(props: { title: string; query: QueryResult<unknown> }): ReactNode {
  return (
    <Screen>
      <Header title={props.title} />
      <NotLoaded query={props.query} />
    </Screen>
  );
}

type GoneProps = { title: string; message?: string };

export function GoneScreen({ title, message = "It may have been deleted." }: GoneProps): ReactNode {
  return (
    <Screen>
      <Header title={title} />
      <EmptyState icon="slash" tone="neutral" title="No longer here" message={message} />
    </Screen>
  );
}
