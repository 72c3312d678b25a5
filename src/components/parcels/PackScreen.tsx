import { staffAsHolder, type Plan, type Site } from "@baton/domain";
import { Redirect } from "expo-router";
import { useState, type ReactNode } from "react";
import { useDirectory } from "../../hooks/useDirectory";
import { useFleet } from "../../hooks/useFleet";
import { useMarkPacked } from "../../hooks/useMarkPacked";
import { useParcelDraft } from "../../hooks/useParcelDraft";
import { useParcels } from "../../hooks/useParcels";
import { useIsNewRecord } from "../../hooks/useRouteId";
import { useUser } from "../../hooks/useWorkspace";
import type { ParcelDraft } from "../../storage/draft";
import { loanName } from "../../views/loans/loan-words";
import type { ParcelView } from "../../views/parcels/parcel-view";
import { whyStranded } from "../../views/parcels/stranded";
import { withPlan } from "../../views/plans/plan-rules";
import { moveRules } from "../../views/scanning/move-rules";
import { joinDetails } from "../../views/wording";
import { PlanNote } from "../plans/PlanNote";
import { ScanStep } from "../scanning/ScanStep";
import { FetchFirst } from "../ui/FetchFirst";
import { GoneScreen, NotLoadedScreen } from "../ui/Loaded";
import { DestinationStep } from "./DestinationStep";
import { StrandedParcelScans } from "./StrandedParcelScans";

export function PackScreen({ parcelId }: { parcelId: string }): ReactNode {
  const directory = useDirectory();
  const { query, parcels } = useParcels();

  if (!directory.data) return <NotLoadedScreen title="Pack parcel" query={directory} />;
  if (!query.data) return <NotLoadedScreen title="Pack parcel" query={query} />;

  return (
    <FetchFirst title="Pack parcel">
      <PackFlow parcelId={parcelId} parcels={parcels} sites={directory.data.sites} />
    </FetchFirst>
  );
}

type FlowProps = { parcelId: string; parcels: ParcelView[]; sites: Site[] };

function PackFlow({ parcelId, parcels, sites }: FlowProps): ReactNode {
  const known = parcels.find(parcel => parcel.id === parcelId);
  const isNew = useIsNewRecord();
  const { draft, isStored, isSubmitted } = useParcelDraft(parcelId, known, sites);
  const [wasGone] = useState(!isNew && !isStored && !known);
  const [isChoosing, setIsChoosing] = useState(false);
  const destination = sites.find(site => site.id === draft.destinationSiteId);
  const stranded = whyStranded(draft, known);

  if (isSubmitted) return <Redirect href={`/parcel/${parcelId}`} />;
  if (wasGone)
    return <GoneScreen title="Pack parcel" message="This parcel was deleted or called off." />;
  if (stranded) return <StrandedParcelScans draft={draft} parcel={known} reason={stranded} />;

  if (!destination || isChoosing) {
    return <DestinationStep draft={draft} sites={sites} onChosen={() => setIsChoosing(false)} />;
  }

  return (
    <Packing
      draft={draft}
      destination={destination}
      plan={known?.plan ?? undefined}
      onBack={known ? undefined : () => setIsChoosing(true)}
    />
  );
}

type PackingProps = {
  draft: ParcelDraft;
  destination: Site;
  plan?: Plan;
  onBack?: () => void;
};

function Packing({ draft, destination, plan, onBack }: PackingProps): ReactNode {
  const user = useUser();
  const fleet = useFleet(draft.id);

  const packingRules = moveRules({
    record: "parcel",
    from: staffAsHolder(user),
    destination: destination.kind,
    fleet,
    parcelId: draft.subjectId,
  });
  const rules = withPlan(packingRules, plan, fleet);
  const markPacked = useMarkPacked({ draft, destinationSiteId: destination.id, rules, plan });

  return (
    <ScanStep
      draft={draft}
      rules={rules}
      subtitle={joinDetails(plan?.model, plan?.loan && loanName(plan.loan), destination.city)}
      above={plan?.note && <PlanNote note={plan.note} />}
      nextLabel="Mark packed"
      onNext={markPacked}
      onBack={onBack}
    />
  );
}
