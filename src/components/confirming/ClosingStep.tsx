import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useOutbox } from "../../hooks/useOutbox";
import { leave } from "../../lib/leave";
import { describeItem } from "../../lib/outbox-words";
import type { OutboxItem } from "../../outbox/item";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Body, Screen } from "../ui/Screen";

function Fate({ item }: { item: OutboxItem | undefined }): ReactNode {
  if (!item || item.state === "sent") {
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
  const item = useOutbox().find(each => each.clientId === clientId);
  // The item leaves the outbox soon after it is sent.
  const [heading] = useState(item && { title: item.work.title, subtitle: describeItem(item) });

  return (
    <Screen>
      <Header isModal title={heading?.title ?? "Confirmed"} subtitle={heading?.subtitle} />
      <Body>
        <Fate item={item} />
      </Body>

      <ActionBar>
        {item?.refusal ? (
          <Button look="main" label="Fix" onPress={() => router.replace(`/outbox/${clientId}`)} />
        ) : (
          <Button look="main" label="Done" onPress={leave} />
        )}
      </ActionBar>
    </Screen>
  );
}
