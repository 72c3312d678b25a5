import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSiteCounts } from "../../hooks/useCounts";
import { useDraft } from "../../hooks/useDraft";
import { useFleet } from "../../hooks/useFleet";
import { useServices } from "../../hooks/useServices";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { CountDraft } from "../../storage/draft";
import { countLink } from "../../views/counts/count-links";
import { countRules } from "../../views/counts/count-rules";
import { viewCount } from "../../views/counts/count-view";
import { ClosingStep } from "../confirming/ClosingStep";
import { ScanStep } from "../scanning/ScanStep";
import { Button } from "../ui/Button";
import { FetchFirst } from "../ui/FetchFirst";
import { NotLoadedScreen } from "../ui/Loaded";
import { OpenCountCard } from "./CountCards";
import { FinishStep } from "./FinishStep";

type Props = { siteId: string; draftId?: string };

export function CountingScreen(props: Props): ReactNode {
  // Without the fleet, the keeper would finish without knowing what that marks missing.
  const fleet = useQuery(useWorkspace().copies.fleet);
  if (!fleet.data) return <NotLoadedScreen title="Stock count" query={fleet} />;

  return (
    <FetchFirst title="Stock count">
      <CountingFlow {...props} />
    </FetchFirst>
  );
}

function CountingFlow({ siteId, draftId }: Props): ReactNode {
  const { now } = useServices().connection;
  const siteName = useFleet().nameHolder({ type: "site", id: siteId }).name;
  const [isFinishing, setIsFinishing] = useState(false);
  const { draft, isSubmitted } = useDraft(
    (each): each is CountDraft =>
      each.kind === "count" && (draftId ? each.id === draftId : each.subjectId === siteId),
    () => ({
      kind: "count",
      id: randomUUID(),
      subjectId: siteId,
      title: siteName,
      startedAt: now(),
      moreToCome: false,
    }),
  );

  const counts = useSiteCounts(siteId, draft.id);
  const fleet = useFleet(draft.id);
  const count = viewCount(siteId, draft.startedAt, counts, fleet);
  const rules = countRules(count, draft.startedAt, fleet);

  if (isSubmitted) {
    const resultId = count.isFinished ? counts.latest?.id : null;

    return (
      <ClosingStep clientId={draft.id}>
        {resultId ? (
          <Button label="See the result" onPress={() => router.replace(countLink(resultId))} />
        ) : null}
      </ClosingStep>
    );
  }

  if (isFinishing) {
    return (
      <FinishStep draft={draft} count={count} rules={rules} onBack={() => setIsFinishing(false)} />
    );
  }

  return (
    <ScanStep
      draft={draft}
      rules={rules}
      subtitle="Stock count"
      above={counts.open && !count.isFinished && <OpenCountCard siteId={siteId} />}
      nextLabel="Review and finish"
      onNext={() => setIsFinishing(true)}
    />
  );
}
