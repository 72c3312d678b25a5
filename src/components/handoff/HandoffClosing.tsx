import { router } from "expo-router";
import type { ReactNode } from "react";
import { closeScreen } from "../../hooks/close-screen";
import { useHome } from "../../hooks/useHome";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useFollowedItem } from "../../hooks/useOutbox";
import { taskRefOf } from "../../outbox/kinds/table";
import { recordedWords } from "../../views/handoff/recorded-words";
import { closingWords } from "../../views/outbox/closing-words";
import { isForToday } from "../../views/stops/carrier-day";
import { ItemClosing } from "../confirming/ClosingStep";
import { NextStopCard } from "../stops/NextStopCard";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Row } from "../ui/Row";
import { Body, Screen } from "../ui/Screen";
import { Tile } from "../ui/Tile";

/** Ends a handoff: what was recorded, whether it has been sent, and a carrier's next stop. */
export function HandoffClosing({ clientId }: { clientId: string }): ReactNode {
  const { item, isGone } = useFollowedItem(clientId);
  const { day } = useHome();
  const today = useLocalDay();
  if (!item) return null;

  const recorded = recordedWords(item.work);
  const stands = item.state === "sent" || (item.state === "queued" && !isGone);
  if (!recorded || !stands) return <ItemClosing item={item} isGone={isGone} />;

  const { icon, tone, title, message } = closingWords(item, isGone);
  const nextToday = day?.next && isForToday(day.next, today) ? day.next : undefined;
  const next = nextToday?.stop.refId === taskRefOf(item.work) ? undefined : nextToday;

  return (
    <Screen>
      <Header isModal title={item.work.title} />

      <Body>
        {!next && (
          <EmptyState icon="check" tone="good" title={recorded.title} message={recorded.subtitle} />
        )}
        <Card>
          {next && <Row lead={<Tile icon="check" tone="good" />} {...recorded} />}
          <Row
            lead={<Tile icon={tone === "good" ? "upload-cloud" : icon} tone={tone} />}
            title={title}
            subtitle={tone === "good" ? undefined : message}
          />
        </Card>
        {next && <NextStopCard row={next} look="main" onOpen={link => router.replace(link)} />}
      </Body>

      <ActionBar>
        <Button look={next ? "plain" : "main"} label="Done" onPress={closeScreen} />
      </ActionBar>
    </Screen>
  );
}
