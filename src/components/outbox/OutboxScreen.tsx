import { countOf } from "@baton/domain";
import type { ReactNode } from "react";
import { useDamagedWork } from "../../hooks/useDamagedWork";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useOutbox } from "../../hooks/useOutbox";
import { useOutboxActions } from "../../hooks/useOutboxActions";
import { useWorkspace } from "../../hooks/useWorkspace";
import { isStuck, maySetAside, needsChecking, type OutboxItem } from "../../outbox/item";
import { kindOf } from "../../outbox/kinds/table";
import { findBlockers } from "../../outbox/order";
import type { DamagedWork } from "../../storage/damaged-work";
import { formatRecentTime } from "../../views/dates";
import { describeItem, whyUnsent } from "../../views/outbox/item-words";
import { joinDetails } from "../../views/wording";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { CardList, countedSection } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Tile } from "../ui/Tile";
import { DamagedWorkRow } from "./DamagedWorkRow";
import { ElsewhereRow } from "./ElsewhereRow";

function ItemRow({ item, blocker }: { item: OutboxItem; blocker?: OutboxItem }): ReactNode {
  const today = useLocalDay();
  const actions = useOutboxActions();

  const buttons = isStuck(item) ? (
    <>
      {item.refusal && <Button small label="Fix" onPress={() => actions.fix(item)} />}
      <Button small label="Retry" onPress={() => actions.retry(item)} />
      <Button small look="danger" label="Discard" onPress={() => actions.discard(item)} />
    </>
  ) : (
    maySetAside(item) && (
      <Button small label="Set aside so the rest can go" onPress={() => actions.setAside(item)} />
    )
  );

  return (
    <Row
      lead={<Tile {...kindOf(item.work).words} />}
      title={item.work.title}
      subtitle={joinDetails(
        describeItem(item),
        `saved ${formatRecentTime(item.queuedAt, today)}`,
        item.attempts > 0 && countOf(item.attempts, "attempt"),
      )}
      remark={whyUnsent(item, blocker)}
      buttons={buttons}
    />
  );
}

export function OutboxScreen(): ReactNode {
  const { flush } = useWorkspace();
  const items = useOutbox();
  const damaged = useDamagedWork();
  const blockers = findBlockers(items);
  const queued = items.filter(item => item.state === "queued");

  function renderRow(item: OutboxItem | DamagedWork): ReactNode {
    if (!("work" in item)) return <DamagedWorkRow work={item} />;
    if (needsChecking(item)) return <ElsewhereRow item={item} />;

    return <ItemRow item={item} blocker={blockers.get(item.clientId)} />;
  }

  return (
    <Screen>
      <Header title="Outbox" />

      <CardList<OutboxItem | DamagedWork>
        sections={[
          countedSection("Damaged on this phone", damaged),
          countedSection(
            "Refused",
            items.filter(item => item.state === "refused"),
          ),
          countedSection(
            "Set aside",
            items.filter(item => item.state === "set_aside"),
          ),
          countedSection("Sent, but recorded elsewhere", items.filter(needsChecking)),
          countedSection("Waiting to send", queued),
        ]}
        keyOf={item => item.clientId}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="check"
            tone="good"
            title="Everything is sent"
            message="Work that you do without signal waits here."
          />
        }
      />

      {queued.length > 0 && (
        <ActionBar hint="This is safe on the phone, and is sent by itself, in order.">
          <Button look="main" icon="upload-cloud" label="Send now" onPress={flush} />
        </ActionBar>
      )}
    </Screen>
  );
}
