import { useState, type ReactNode } from "react";
import { isFailure } from "../../api/failure";
import type { QueryResult } from "../../api/query";
import { closeScreen } from "../../hooks/close-screen";
import { useDiscardDraft } from "../../hooks/useDiscardDraft";
import { usePages } from "../../hooks/useDraft";
import type { ReceiptDraft } from "../../storage/draft";
import { ConditionRow } from "../headsets/ConditionRow";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { CardList, countedSection } from "../ui/CardList";
import { Header } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { MoveScansStep } from "./MoveScansStep";

const CALLED_OFF =
  "Your warehouse no longer expects this shipment. Operations may have replaced its list.";
const NOT_LOADED = "This shipment's list isn't on this phone, and the server can't be reached.";

type Props = { draft: ReceiptDraft; query: QueryResult<unknown> };

/** The scans of a shipment that is gone, to read and to move to another. */
export function StrandedScans({ draft, query }: Props): ReactNode {
  const rows = usePages(draft.id).flat();
  const discardDraft = useDiscardDraft();
  const [isMoving, setIsMoving] = useState(false);
  const isCalledOff = isFailure(query.error, "refused");

  async function discard(): Promise<void> {
    if (await discardDraft(draft.id)) closeScreen();
  }

  if (isMoving)
    return <MoveScansStep draft={draft} rows={rows} onBack={() => setIsMoving(false)} />;

  return (
    <Screen>
      <Header title={draft.title} subtitle="Receipt" />

      <CardList
        above={<Callout tone="warning" message={isCalledOff ? CALLED_OFF : NOT_LOADED} />}
        sections={[countedSection("Your scans", rows)]}
        keyOf={row => row.serial}
        renderRow={row => <ConditionRow item={row} />}
      />

      <ActionBar
        hint="Your scans are safe on this phone."
        secondLine={
          isCalledOff ? (
            <Button look="danger" label="Discard" onPress={discard} />
          ) : (
            <Button icon="refresh-cw" label="Retry" onPress={query.refetch} />
          )
        }
      >
        <Button look="main" label="Move to another shipment" onPress={() => setIsMoving(true)} />
      </ActionBar>
    </Screen>
  );
}
