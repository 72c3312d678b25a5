import { handoffSides, staffAsHolder } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { useBatchQuestions } from "../../hooks/useBatchQuestions";
import { useDirectory } from "../../hooks/useDirectory";
import { useFleet } from "../../hooks/useFleet";
import { useHandoffDraft } from "../../hooks/useHandoffDraft";
import { useIsNewRecord } from "../../hooks/useRouteId";
import { useStops } from "../../hooks/useStops";
import { useUser } from "../../hooks/useWorkspace";
import { wasOpenedFromTask, type HandoffDraft } from "../../storage/draft";
import { findParty, type Party } from "../../views/handoff/parties";
import { withPlan } from "../../views/plans/plan-rules";
import { moveRules } from "../../views/scanning/move-rules";
import { loanOfStop } from "../../views/stops/stop-words";
import { joinDetails } from "../../views/wording";
import { ScanStep } from "../scanning/ScanStep";
import { AboutStop } from "../stops/AboutStop";
import { FetchFirst } from "../ui/FetchFirst";
import { GoneScreen, NotLoadedScreen } from "../ui/Loaded";
import { AcceptStep } from "./AcceptStep";
import { CounterpartStep } from "./CounterpartStep";
import { HandoffClosing } from "./HandoffClosing";

export function HandoffScreen({ handoffId }: { handoffId: string }): ReactNode {
  return (
    <FetchFirst title="Handoff">
      <HandoffFlow handoffId={handoffId} />
    </FetchFirst>
  );
}

function HandoffFlow({ handoffId }: { handoffId: string }): ReactNode {
  const directory = useDirectory();
  const isNew = useIsNewRecord();
  const { draft, isStored, isSubmitted } = useHandoffDraft(handoffId);
  const [wasGone] = useState(!isNew && !isStored && draft.serverDraftId === null);
  const [isChoosing, setIsChoosing] = useState(false);

  if (isSubmitted) return <HandoffClosing clientId={draft.id} />;
  if (wasGone)
    return (
      <GoneScreen title="Handoff" message="This stop has been recorded, cancelled or passed on." />
    );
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

  return (
    <ScanAndAccept
      draft={draft}
      party={party}
      onBack={wasOpenedFromTask(draft) ? undefined : () => setIsChoosing(true)}
    />
  );
}

type Props = { draft: HandoffDraft; party: Party; onBack?: () => void };

function ScanAndAccept({ draft, party, onBack }: Props): ReactNode {
  const user = useUser();
  const fleet = useFleet(draft.id);
  const stop = useStops(draft.id).find(each => each.refId === draft.serverDraftId && !each.isDone);
  const [isAccepting, setIsAccepting] = useState(false);

  const sides = handoffSides(draft.direction, staffAsHolder(user), party.holder);
  const plainRules = moveRules({
    record: "handoff",
    ...sides,
    destination: sides.to.kind,
    fleet,
  });
  const rules = withPlan(plainRules, stop, fleet);
  const askBatchQuestions = useBatchQuestions(draft, rules);

  if (isAccepting) {
    return (
      <AcceptStep
        draft={draft}
        party={party}
        sides={sides}
        stop={stop}
        onBack={() => setIsAccepting(false)}
      />
    );
  }

  return (
    <ScanStep
      draft={draft}
      rules={rules}
      subtitle={joinDetails(stop && loanOfStop(stop), stop?.model, party.about)}
      above={stop && <AboutStop stop={stop} draftId={draft.id} />}
      nextLabel="Review and confirm"
      onNext={() => askBatchQuestions().then(setIsAccepting)}
      onBack={onBack}
    />
  );
}
