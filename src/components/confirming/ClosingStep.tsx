import { router } from "expo-router";
import type { ReactNode } from "react";
import { closeScreen } from "../../hooks/close-screen";
import { useFollowedItem } from "../../hooks/useOutbox";
import type { OutboxItem } from "../../outbox/item";
import { closingWords } from "../../views/outbox/closing-words";
import { describeItem } from "../../views/outbox/item-words";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Body, Screen } from "../ui/Screen";

type Props = {
  clientId: string;
  /** A further button, once the server has the work. */
  children?: ReactNode;
};

/** Ends a flow, and follows its work from this phone to the server. */
export function ClosingStep({ clientId, children }: Props): ReactNode {
  const { item, isGone } = useFollowedItem(clientId);
  return (
    item && (
      <ItemClosing item={item} isGone={isGone}>
        {children}
      </ItemClosing>
    )
  );
}

type ItemProps = Pick<Props, "children"> & { item: OutboxItem; isGone: boolean };

export function ItemClosing({ item, isGone, children }: ItemProps): ReactNode {
  const { clientId } = item;

  return (
    <Screen>
      <Header isModal title={item.work.title} subtitle={describeItem(item)} />
      <Body>
        <EmptyState {...closingWords(item, isGone)} />
      </Body>

      <ActionBar>
        {item.state === "sent" && children}
        {item.refusal && !isGone ? (
          <Button look="main" label="Fix" onPress={() => router.replace(`/outbox/${clientId}`)} />
        ) : (
          <Button look="main" label="Done" onPress={closeScreen} />
        )}
      </ActionBar>
    </Screen>
  );
}
