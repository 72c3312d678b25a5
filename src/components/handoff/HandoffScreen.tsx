import { handoffSides, staffAsHolder } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { useBatchQuestions } from "../../hooks/useBatchQuestions";
import { useDirectory } from "../../hooks/useDirectory";
import { useFleet } from "../../hooks/useFleet";
import { useHandoffDraft } from "../../hooks/useHandoffDraft";
import { useUser } from "../../hooks/useWorkspace";
import type { HandoffDraft } from "../../storage/draft";
import { findParty, type Party } from "../../views/handoff/parties";
import { moveRules } from "../../views/scanning/move-rules";
import { ClosingStep } from "../confirming/ClosingStep";
import { ScanStep } from "../scanning/ScanStep";
import { FetchFirst } from "../ui/FetchFirst";
import { NotLoadedScreen } from "../ui/Loaded";
import { AcceptStep } from "./AcceptStep";
import { CounterpartStep } from "./CounterpartStep";

export function HandoffScreen({ handoffId }: { handoffId: string }): ReactNode {
  return (
    <FetchFirst title="Handoff">
      <HandoffFlow handoffId={handoffId} />
    </FetchFirst>
  );
}

function HandoffFlow({ handoffId }: { handoffId: string }): ReactNode {
  const directory = useDirectory();
  const { draft, isSubmitted } = useHandoffDraft(handoffId);
  const [isChoosing, setIsChoosing] = useState(false);

  if (isSubmitted) return <ClosingStep clientId={draft.id} />;
  if (!directory.data) return <NotLoadedScreen title="Handoff" query={directory} />;

  const party = findParty(directory.data, draft.counterpart);

  if (!party || isChoosing) {
    return (
      <CounterpartStep
        draft={draft}
        directory={directory.data}
        onChosen={() => setIsChoosing(false)}
      />
    );
  }

  const isFromTask = draft.serverDraftId !== null;
  return (
    <ScanAndAccept
      draft={draft}
      party={party}
      onBack={isFromTask ? undefined : () => setIsChoosing(true)}
    />
  );
}

type Props = { draft: HandoffDraft; party: Party; onBack?: () => void };

function ScanAndAccept({ draft, party, onBack }: Props): ReactNode {
  const user = useUser();
  const fleet = useFleet(draft.id);
  const [isAccepting, setIsAccepting] = useState(false);

  const sides = handoffSides(draft.direction, staffAsHolder(user), party.holder);
  const rules = moveRules({
    record: "handoff",
    ...sides,
    destination: sides.to.kind,
    fleet,
  });
  const askBatchQuestions = useBatchQuestions(draft, rules);

  if (isAccepting) {
    return (
      <AcceptStep draft={draft} party={party} sides={sides} onBack={() => setIsAccepting(false)} />
    );
  }

  return (
    <ScanStep
      draft={draft}
      rules={rules}
      subtitle={party.about}
      nextLabel="Review and confirm"
      onNext={() => askBatchQuestions().then(setIsAccepting)}
      onBack={onBack}
    />
  );
}
