import { parcelAsHolder, type Parcel, type Site } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent } from "react";
import { parcelItems } from "../outbox/kinds/pack-parcel";
import type { ParcelDraft } from "../storage/draft";
import { showFailure } from "../store/toast";
import { withCurrentDamage } from "../views/damage/known-condition";
import { useDraft, type FlowDraft } from "./useDraft";
import { useFleet } from "./useFleet";
import { useWorkspace } from "./useWorkspace";

/** The draft for packing a parcel. `known` is the parcel, unless it starts here. */
export function useParcelDraft(
  parcelId: string,
  known: Parcel | undefined,
  sites: Site[],
): FlowDraft<ParcelDraft> {
  const { drafts } = useWorkspace();
  const fleet = useFleet();
  const destination = sites.find(site => site.id === known?.destinationSiteId);
  const wasUnpacked = known?.status === "draft" && known.serials.length > 0;

  const flow = useDraft(
    (draft): draft is ParcelDraft => draft.kind === "parcel" && draft.subjectId === parcelId,
    () => ({
      kind: "parcel",
      id: known ? randomUUID() : parcelId,
      subjectId: parcelId,
      serverDraftId: known?.id ?? null,
      title: destination ? parcelAsHolder(parcelId, destination.name).name : "New parcel",
      destinationSiteId: destination?.id ?? null,
      wasUnpacked,
    }),
  );

  // A parcel that was unpacked starts again from what was in it.
  const bringBackContents = useEffectEvent(() => {
    if (!wasUnpacked) return;

    const rows = parcelItems(known.serials, known.items).map(row => withCurrentDamage(fleet, row));
    drafts.restore(flow.draft, rows).catch(showFailure);
  });
  useEffect(() => bringBackContents(), []);

  return flow;
}
