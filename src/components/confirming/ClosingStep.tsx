import { router } from "expo-router";
import type { ReactNode } from "react";
import { closeScreen } from "../../hooks/close-screen";
import { useFollowedItem } from "../../hooks/useOutbox";
import type { OutboxItem } from "../../outbox/item";
import { describeItem } from "../../views/outbox/item-words";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Body, Screen } from "../ui/Screen";

function Fate({ item, isGone }: { item: OutboxItem; isGone: boolean }): ReactNode {
  if (isGone && item.state !== "sent") {
    return (
      <EmptyState icon="trash-2" tone="neutral" title="Discarded" message="Nothing was recorded." />
    );
  }

  if (item.state === "sent") {
    return <EmptyState icon="check" tone="good" title="Sent" message="The server has it." />;
  }

  if (item.refusal) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="Refused"
        message={item.refusal.message}
      />
    );
  }

  return (
    <EmptyState
      icon="smartphone"
      tone="warning"
      title="Saved on this phone"
      message="It will be sent by itself as soon as it can be. You can go on working."
    />
  );
}

/** Ends a flow, and follows its work from this phone to the server. */
export function ClosingStep({ clientId }: { clientId: string }): ReactNode {
  const { item, isGone } = useFollowedItem(clientId);
  if (!item) return null;

  return (
    <Screen>
      <Header isModal title={item.work.title} subtitle={describeItem(item)} />
      <Body>
        <Fate item={item} isGone={isGone} />
      </Body>

      <ActionBar>
        {item.refusal && !isGone ? (
          <Button look="main" label="Fix" onPress={() => router.replace(`/outbox/${clientId}`)} />
        ) : (
          <Button look="main" label="Done" onPress={closeScreen} />
        )}
      </ActionBar>
    </Screen>
  );
}
