import { staffAsHolder, type Site } from "@baton/domain";
import { Redirect } from "expo-router";
import { useState, type ReactNode } from "react";
import { useBatchQuestions } from "../../hooks/useBatchQuestions";
import { useDirectory } from "../../hooks/useDirectory";
import { useFleet } from "../../hooks/useFleet";
import { useParcelDraft } from "../../hooks/useParcelDraft";
import { useParcels } from "../../hooks/useParcels";
import { useServices } from "../../hooks/useServices";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { packParcelWork } from "../../outbox/kinds/pack-parcel";
import { confirmationOf } from "../../outbox/kinds/table";
import { rowToItem, type ParcelDraft } from "../../storage/draft";
import type { ParcelView } from "../../views/parcels/parcel-view";
import { moveRules } from "../../views/scanning/move-rules";
import { ScanStep } from "../scanning/ScanStep";
import { FetchFirst } from "../ui/FetchFirst";
import { NotLoadedScreen } from "../ui/Loaded";
import { DestinationStep } from "./DestinationStep";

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
  const { draft, isSubmitted } = useParcelDraft(parcelId, known, sites);
  const [isChoosing, setIsChoosing] = useState(false);
  const destination = sites.find(site => site.id === draft.destinationSiteId);

  if (isSubmitted) return <Redirect href={`/parcel/${parcelId}`} />;

  if (!destination || isChoosing) {
    return <DestinationStep draft={draft} sites={sites} onChosen={() => setIsChoosing(false)} />;
  }

  return (
    <Packing
      draft={draft}
      destination={destination}
      onBack={known ? undefined : () => setIsChoosing(true)}
    />
  );
}

type PackingProps = {
  draft: ParcelDraft;
  destination: Site;
  onBack?: () => void;
};

function Packing({ draft, destination, onBack }: PackingProps): ReactNode {
  const { connection } = useServices();
  const { drafts, outbox, submit } = useWorkspace();
  const user = useUser();
  const fleet = useFleet(draft.id);

  const rules = moveRules({
    record: "parcel",
    from: staffAsHolder(user),
    destination: destination.kind,
    fleet,
    parcelId: draft.subjectId,
  });
  const askBatchQuestions = useBatchQuestions(draft, rules);

  async function markPacked(): Promise<void> {
    if (!(await askBatchQuestions())) return;

    const items = (await drafts.rowsOf(draft.id)).map(rowToItem);

    const refused = outbox.find(draft.id);
    // ScanStep may have asked "then or now" since this was rendered.
    const { happenedNow } = await drafts.latest(draft);
    const original = refused && !happenedNow ? confirmationOf(refused.work) : null;
    const packedAt = original?.confirmedAt ?? connection.now();

    await submit(packParcelWork(draft, items, destination.id, packedAt));
  }

  return (
    <ScanStep
      draft={draft}
      rules={rules}
      subtitle={destination.city}
      nextLabel="Mark packed"
      onNext={markPacked}
      onBack={onBack}
    />
  );
}
