import type { CorrectionKind, Serial } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { correctHeadsets, neverMovedQuery } from "../../api/corrections";
import { useExitQuestion } from "../../hooks/useExitQuestion";
import { useFleet } from "../../hooks/useFleet";
import { useWorkspace } from "../../hooks/useWorkspace";
import { correctionSubject } from "../../store/correction";
import { askToConfirm } from "../../store/question";
import { showSuccess } from "../../store/toast";
import { affectedSerials } from "../../views/corrections/affected-serials";
import {
  chosenTitle,
  correctionWords,
  describeSeenSince,
} from "../../views/corrections/correction-words";
import { GoneScreen } from "../ui/Loaded";
import { HolderStep, type NewHolder } from "./HolderStep";
import { KindStep } from "./KindStep";
import { ReasonStep } from "./ReasonStep";

/** A manager's correction: which one, the holder if it needs one, and the reason. */
export function CorrectionScreen(): ReactNode {
  const { api, refreshAfter } = useWorkspace();
  const fleet = useFleet();
  const [fleetWhenChosen] = useState(fleet);
  const [{ serials: chosen, onCorrected }] = useState(correctionSubject.getState);
  const [kind, setKind] = useState<CorrectionKind | null>(null);
  const [newHolder, setNewHolder] = useState<NewHolder | null>(null);
  const [reason, setReason] = useState("");
  const neverMoved = useQuery(neverMovedQuery(api, chosen));

  const finish = useExitQuestion(reason.trim() !== "", () =>
    askToConfirm({ title: "Discard this correction?", label: "Discard", isDestructive: true }),
  );

  const affectedBy = (each: CorrectionKind): Serial[] =>
    affectedSerials(each, chosen, { fleet, newHolder, neverMoved: neverMoved.data?.serials ?? [] });

  async function send(confirmed: CorrectionKind): Promise<void> {
    const serials = affectedBy(confirmed);
    const holder = newHolder ? { type: newHolder.type, id: newHolder.id } : undefined;

    await refreshAfter(correctHeadsets(api, { kind: confirmed, serials, reason, holder }));

    showSuccess(`${chosenTitle(serials)} ${correctionWords[confirmed].done}`);
    onCorrected?.();
    finish();
  }

  if (chosen.length === 0) return <GoneScreen title="Correct the record" />;

  if (!kind) {
    return (
      <KindStep
        chosen={chosen}
        affectedBy={affectedBy}
        isUnreachable={neverMoved.isError}
        onChoose={setKind}
      />
    );
  }

  const backToKinds = (): void => setKind(null);

  if (kind === "holder" && !newHolder) {
    return (
      <HolderStep subtitle={chosenTitle(chosen)} onChoose={setNewHolder} onBack={backToKinds} />
    );
  }

  return (
    <ReasonStep
      kind={kind}
      chosen={chosen}
      serials={affectedBy(kind)}
      warning={describeSeenSince(affectedBy(kind), fleetWhenChosen, fleet)}
      holderName={newHolder?.name}
      reason={reason}
      onChangeReason={setReason}
      onConfirm={() => send(kind)}
      onBack={newHolder ? () => setNewHolder(null) : backToKinds}
    />
  );
}
