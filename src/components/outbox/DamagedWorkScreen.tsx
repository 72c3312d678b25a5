import { useState, type ReactNode } from "react";
import { closeScreen } from "../../hooks/close-screen";
import { useDamagedWork, useDiscardDamaged } from "../../hooks/useDamagedWork";
import { useLocalDay } from "../../hooks/useLocalDay";
import type { DamagedWork } from "../../storage/damaged-work";
import { damagedTitle, describeDamaged } from "../../views/outbox/damaged-words";
import { HeadsetRow } from "../headsets/HeadsetRow";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { CardList, countedSection } from "../ui/CardList";
import { Header } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { OutboxScreen } from "./OutboxScreen";

/** What can still be read of work that was damaged in storage, so that it can be recorded again. */
export function DamagedWorkScreen({ clientId }: { clientId: string }): ReactNode {
  const today = useLocalDay();
  const discardDamaged = useDiscardDamaged();
  const all = useDamagedWork();
  // Held in state, so that the screen doesn't change while it closes after Discard.
  const [work] = useState(() => all.find(each => each.clientId === clientId));
  if (!work) return <OutboxScreen />;

  async function discard(damaged: DamagedWork): Promise<void> {
    if (await discardDamaged(damaged)) closeScreen();
  }

  const whatIsLeft =
    work.serials.length > 0
      ? "It may have had more headsets than these."
      : "No serial can be read.";

  return (
    <Screen>
      <Header title={damagedTitle(work)} subtitle={describeDamaged(work, today)} />

      <CardList
        above={
          <Callout
            tone="danger"
            message={`This was damaged in the phone's storage, so it can't be sent. ${whatIsLeft}`}
          />
        }
        sections={[countedSection("Still readable", work.serials)]}
        keyOf={serial => serial}
        renderRow={serial => <HeadsetRow serial={serial} onPress={null} />}
      />

      <ActionBar hint="Record it again unless it is already on record. Then discard this.">
        <Button look="danger" label="Discard" onPress={() => discard(work)} />
      </ActionBar>
    </Screen>
  );
}
