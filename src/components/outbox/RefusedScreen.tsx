import { formatCount } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { closeScreen } from "../../hooks/close-screen";
import { useOutboxActions } from "../../hooks/useOutboxActions";
import { useWorkspace } from "../../hooks/useWorkspace";
import { withoutSerials } from "../../outbox/corrections";
import type { OutboxItem } from "../../outbox/item";
import { itemsOf } from "../../outbox/kinds/table";
import { draftOf } from "../../outbox/work";
import { describeItem } from "../../views/outbox/item-words";
import { overtakenSending, strandedPacking } from "../../views/parcels/stranded";
import { strandedReceipt } from "../../views/receiving/move-targets";
import { conditionWords } from "../../views/wording";
import { HeadsetRow } from "../headsets/HeadsetRow";
import { OwnParcelButton } from "../parcels/OwnParcelButton";
import { RefusedSendScreen } from "../parcels/RefusedSendScreen";
import { MoveScansStep } from "../receiving/MoveScansStep";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { CardList, countedSection } from "../ui/CardList";
import { Header } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { OutboxScreen } from "./OutboxScreen";

/** Refused work, whole, with the ways to correct it. */
export function RefusedScreen({ clientId }: { clientId: string }): ReactNode {
  const { outbox } = useWorkspace();
  const [item] = useState(() => outbox.find(clientId));
  const [isMoving, setIsMoving] = useState(false);
  if (!item?.refusal) return <OutboxScreen />;

  const sending = overtakenSending(item);
  if (sending) return <RefusedSendScreen item={item} sending={sending} />;

  const named = new Set(item.refusal.serials);
  const rows = itemsOf(item.work);
  const stranded = strandedReceipt(item);

  if (stranded && isMoving) {
    return <MoveScansStep draft={stranded} rows={rows} onBack={() => setIsMoving(false)} />;
  }

  return (
    <Screen>
      <Header title={item.work.title} subtitle={describeItem(item)} />

      <CardList
        above={<Callout tone="danger" message={item.refusal.message} />}
        sections={[
          countedSection(
            "Refused",
            rows.filter(row => named.has(row.serial)),
          ),
          countedSection(
            named.size > 0 ? "The rest" : "Headsets",
            rows.filter(row => !named.has(row.serial)),
          ),
        ]}
        keyOf={row => row.serial}
        renderRow={row => (
          <HeadsetRow
            serial={row.serial}
            onPress={null}
            pill={draftOf(item.work) ? conditionWords[row.condition] : undefined}
          />
        )}
      />

      <Remedies item={item} named={[...named]} onMove={stranded && (() => setIsMoving(true))} />
    </Screen>
  );
}

type RemediesProps = { item: OutboxItem; named: string[]; onMove?: () => void };

function Remedies({ item, named, onMove }: RemediesProps): ReactNode {
  const { submit } = useWorkspace();
  const actions = useOutboxActions();
  const draft = draftOf(item.work);
  const corrected = withoutSerials(item.work, named);
  const packing = strandedPacking(item);

  const thenLeave = (isDone: boolean): void => (isDone ? closeScreen() : undefined);

  return (
    <ActionBar
      hint="Nothing of it is recorded yet. Resent, it keeps its original time and place."
      secondLine={
        <>
          {draft && <Button label="Edit" onPress={() => actions.reopen(item, draft)} />}
          <Button label="Retry" onPress={() => actions.retry(item).then(thenLeave)} />
          <Button
            look="danger"
            label="Discard"
            onPress={() => actions.discard(item).then(thenLeave)}
          />
        </>
      }
    >
      {onMove && <Button look="main" label="Move to another shipment" onPress={onMove} />}
      {packing && <OwnParcelButton packing={packing} />}
      {corrected && (
        <Button
          look="main"
          label={`Remove ${formatCount(named.length)} and resend`}
          onPress={() => submit(corrected).then(closeScreen)}
        />
      )}
    </ActionBar>
  );
}
