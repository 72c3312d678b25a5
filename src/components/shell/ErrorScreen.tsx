import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import type { Action } from "../../hooks/useAction";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

type Props = { title: string; detail: string; onRetry: Action; children?: ReactNode };

export function ErrorScreen({ title, detail, onRetry, children }: Props): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="alert-triangle"
        tone="danger"
        title={title}
        message={`Your drafts and unsent work have not been touched. If this keeps happening, tell operations: ${detail}`}
      >
        {children}
        <Button look="main" label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return <ErrorScreen title="Something went wrong" detail={error.message} onRetry={retry} />;
}
