import type { ReactNode } from "react";
import { isFailure } from "../../api/failure";
import type { Answer } from "../../api/query";
import { useLocalDay } from "../../hooks/useLocalDay";
import { dayAndTime } from "../../lib/when";
import { Button } from "./Button";
import { Callout } from "./Callout";
import { EmptyState } from "./EmptyState";
import { Header } from "./Header";
import { Pinned, Screen } from "./Screen";
import { Skeleton } from "./Skeleton";

type Props<Data> = { answer: Answer<Data>; children: (data: Data) => ReactNode };

/** Shows the server's answer, or why there is none. An old answer stays when a refetch fails. */
export function Loaded<Data>({ answer, children }: Props<Data>): ReactNode {
  if (answer.data === undefined) return <NoAnswer answer={answer} />;

  return (
    <>
      <Staleness answer={answer} />
      {children(answer.data)}
    </>
  );
}

export function Staleness({ answer }: { answer: Answer<unknown> }): ReactNode {
  const today = useLocalDay();
  if (!answer.error) return null;

  return (
    <Pinned>
      <Callout
        tone="warning"
        message={`Couldn't refresh. Loaded ${dayAndTime(answer.dataUpdatedAt, today)}.`}
      />
    </Pinned>
  );
}

export function NoAnswer({ answer: { error, refetch } }: { answer: Answer<unknown> }): ReactNode {
  if (!error) return <Skeleton />;

  if (isFailure(error, "refused")) {
    return (
      <EmptyState icon="slash" tone="neutral" title="Can't show this" message={error.message} />
    );
  }

  return (
    <EmptyState
      icon="wifi-off"
      tone="warning"
      title="Couldn't load this"
      message="The connection to the server failed. That doesn't mean that there is nothing here."
    >
      <Button label="Retry" icon="refresh-cw" onPress={refetch} />
    </EmptyState>
  );
}

/** Stands in for a screen whose header needs the answer too. */
export function NoAnswerScreen(props: { title: string; answer: Answer<unknown> }): ReactNode {
  return (
    <Screen>
      <Header title={props.title} />
      <NoAnswer answer={props.answer} />
    </Screen>
  );
}

export function GoneScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen>
      <Header title={title} />
      <EmptyState
        icon="slash"
        tone="neutral"
        title="No longer here"
        message="It may have been deleted."
      />
    </Screen>
  );
}
