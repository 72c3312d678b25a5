import { formatCount, limits, personNameSchema, type Sides } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { useAcceptorName } from "../../hooks/useAcceptorName";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useCorrectedWork } from "../../hooks/useCorrectedWork";
import { usePages } from "../../hooks/useDraft";
import { usePlanCheck } from "../../hooks/usePlanCheck";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { inputError } from "../../lib/input-error";
import { handoffWork } from "../../outbox/kinds/handoff";
import { rowToItem, type HandoffDraft } from "../../storage/draft";
import { acceptanceByCode } from "../../views/handoff/acceptance";
import type { Party } from "../../views/handoff/parties";
import { whatBecomesOfRest } from "../../views/handoff/the-rest";
import { standingSignature } from "../../views/signature/signed";
import type { Stop } from "../../views/stops/stops";
import { LocationRow } from "../confirming/LocationRow";
import { ConditionRow } from "../headsets/ConditionRow";
import { CopyAge } from "../headsets/CopyAge";
import { SerialsStep, type SerialGroup } from "../headsets/SerialsStep";
import { BorrowerSignature } from "../signature/BorrowerSignature";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { CardList, countedSection } from "../ui/CardList";
import { Field } from "../ui/Field";
import { Header } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { CodeAcceptance } from "./CodeAcceptance";
import { HandoffPanel } from "./HandoffPanel";
import { PlanFindings } from "./PlanFindings";

const STOP_IS_GONE =
  "This stop is no longer open: it was recorded, cancelled or passed on. Confirm only if the headsets really change hands.";

type Props = {
  draft: HandoffDraft;
  party: Party;
  sides: Sides;
  stop: Stop | undefined;
  onBack: () => void;
};

/** Shown to the counterpart: what they accept, and their way to accept it. */
export function AcceptStep({ draft, party, sides, stop, onBack }: Props): ReactNode {
  const { submit } = useWorkspace();
  const user = useUser();
  const corrected = useCorrectedWork(draft);
  const confirming = useConfirmation(draft.id, corrected);
  const items = usePages(draft.id).flat().map(rowToItem);
  const [typedName, setTypedName] = useAcceptorName(draft, items);
  const canGiveCode = party.acceptors.length > 0;
  const isBorrower = party.holder.kind === "borrower";
  const [acceptsByName, setAcceptsByName] = useState(!canGiveCode || typedName !== "");
  const [openGroup, setOpenGroup] = useState<SerialGroup | null>(null);
  const { comparison, answer, chooseRest } = usePlanCheck(draft, stop, items);

  const acceptance = acceptanceByCode(draft, items);
  const acceptedBy = acceptance?.name ?? (acceptsByName ? typedName.trim() : "");
  const showsNameField = acceptsByName && !acceptance;
  const isAccepted = inputError(personNameSchema, acceptedBy) === undefined;

  function outcome(): string {
    if (!stop || !comparison || !answer.rest) return `${sides.to.name} becomes the holder.`;

    const verb = draft.direction === "give" ? "give" : "take";
    const rest = whatBecomesOfRest(stop, answer.rest, comparison.shortBy);
    return `You ${verb} ${formatCount(items.length)}. ${rest}`;
  }

  function hint(): string {
    if (isAccepted) return outcome();
    return acceptsByName
      ? "Type the name of the person who accepts."
      : `${party.name} has to accept first.`;
  }

  async function confirm(): Promise<void> {
    const confirmation = await confirming.stamp();
    if (!confirmation) return;

    await submit(
      handoffWork(draft, {
        user,
        counterpart: party.counterpart,
        receiver: sides.to,
        items,
        acceptance: acceptance ?? { name: acceptedBy },
        signature: standingSignature(draft, items),
        answer,
        confirmation,
      }),
    );
  }

  if (openGroup) {
    return (
      <SerialsStep group={openGroup} subtitle={draft.title} onBack={() => setOpenGroup(null)} />
    );
  }

  return (
    <Screen>
      <Header title="Confirm handoff" subtitle={draft.title} onBack={onBack} />

      <CardList
        above={
          <>
            <CopyAge of="fleet" />
            <HandoffPanel
              sides={sides}
              items={items}
              planned={comparison?.repeated.length === 0 ? stop?.expectedCount : null}
              loan={stop?.loan}
            />

            {draft.serverDraftId && !stop ? (
              <Callout tone="warning" message={STOP_IS_GONE} />
            ) : null}
            {stop && comparison && (
              <PlanFindings
                stop={stop}
                comparison={comparison}
                rest={answer.rest}
                disabled={confirming.isStamping}
                onChooseRest={chooseRest}
                onOpen={setOpenGroup}
              />
            )}

            {showsNameField ? (
              <Field
                label={
                  isBorrower
                    ? "Contact's name"
                    : "Their name (a manager will see that no code was given)"
                }
                value={typedName}
                editable={!confirming.isStamping}
                onChangeText={setTypedName}
                maxLength={limits.nameLength}
                autoCapitalize="words"
                autoCorrect={false}
              />
            ) : (
              <CodeAcceptance
                draft={draft}
                party={party}
                items={items}
                isCorrection={corrected !== undefined}
                acceptedBy={acceptance?.name}
                onAcceptByName={() => setAcceptsByName(true)}
              />
            )}

            {isBorrower && (
              <BorrowerSignature draft={draft} items={items} disabled={confirming.isStamping} />
            )}

            {showsNameField && canGiveCode && (
              <Button
                look="link"
                label="Accept with a code instead"
                onPress={() => setAcceptsByName(false)}
              />
            )}

            <Card>
              <LocationRow confirming={confirming} />
            </Card>
          </>
        }
        sections={[countedSection("Headsets", items)]}
        keyOf={item => item.serial}
        renderRow={item => <ConditionRow item={item} />}
      />

      <ActionBar hint={hint()}>
        <Button look="main" label="Confirm" disabled={!isAccepted} onPress={confirm} />
      </ActionBar>
    </Screen>
  );
}
