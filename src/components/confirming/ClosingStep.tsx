import { router } from "expo-router";
import type { ReactNode } from "react";
import { closeScreen } from "../../hooks/close-screen";
import { useFollowedItem } from "../../hooks/useOutbox";
import type { OutboxItem } from "../../outbox/item";
import { kindOf } from "../../outbox/kinds/table";
import { closingWords } from "../../views/outbox/closing-words";
import { recordedWords } from "../../views/outbox/recorded-words";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Row } from "../ui/Row";
import { Body, Screen } from "../ui/Screen";
import { Tile } from "../ui/Tile";

type Props = {
  clientId: string;
  /** A card for what the user does next. It takes the main action from Done. */
  next?: ReactNode;
  /** A further button, once the server has the work. */
  children?: ReactNode;
};

function Recorded({ item, next }: { item: OutboxItem; next: ReactNode }): ReactNode {
  const recorded = recordedWords(item.work);
  const { icon, tone, title, message } = closingWords(item, false);

  return (
    <>
      {!next && (
        <EmptyState icon="check" tone="good" title={recorded.title} message={recorded.subtitle} />
      )}
      <Card>
        {next && <Row lead={<Tile icon="check" tone="good" />} {...recorded} />}
        <Row lead={<Tile icon={icon} tone={tone} />} title={title} subtitle={message} />
      </Card>
      {next}
    </>
  );
}

/** Ends a flow: says what was recorded, and follows it from this phone to the server. */
export function ClosingStep({ clientId, next, children }: Props): ReactNode {
  const { item, isGone } = useFollowedItem(clientId);
  if (!item) return null;

  const stands = item.state === "sent" || (item.state === "queued" && !isGone);

  return (
    <Screen>
      <Header isModal title={item.work.title} subtitle={kindOf(item.work).words.label} />

      <Body>
        {stands ? (
          <Recorded item={item} next={next} />
        ) : (
          <EmptyState {...closingWords(item, isGone)} />
        )}
      </Body>

      <ActionBar>
        {item.state === "sent" && children}
        {item.refusal && !isGone ? (
          <Button look="main" label="Fix" onPress={() => router.replace(`/outbox/${clientId}`)} />
        ) : (
          <Button look={stands && next ? "plain" : "main"} label="Done" onPress={closeScreen} />
        )}
      </ActionBar>
    </Screen>
  );
}
