import { parcelAsHolder, type Parcel, type Site } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent } from "react";
import { parcelItems } from "../outbox/kinds/pack-parcel";
import type { ParcelDraft } from "../storage/draft";
import { showFailure } from "../store/toast";
import { useDraft, type FlowDraft } from "./useDraft";
import { useWorkspace } from "./useWorkspace";

/** The draft for packing a parcel. `known` is the parcel, unless it starts here. */
export function useParcelDraft(
  parcelId: string,
  known: Parcel | undefined,
  sites: Site[],
): FlowDraft<ParcelDraft> {
  const { drafts } = useWorkspace();
  const destination = sites.find(site => site.id === known?.destinationSiteId);

  const flow = useDraft(
    (draft): draft is ParcelDraft => draft.kind === "parcel" && draft.subjectId === parcelId,
    () => ({
      kind: "parcel",
      id: known ? randomUUID() : parcelId,
      subjectId: parcelId,
      serverDraftId: known?.id ?? null,
      title: destination ? parcelAsHolder(parcelId, destination.name).name : "New parcel",
      destinationSiteId: destination?.id ?? null,
    }),
  );

  // A parcel that was unpacked starts again from what was in it.
  const bringBackContents = useEffectEvent(() => {
    if (!known || known.serials.length === 0) return;
    drafts.restore(flow.draft, parcelItems(known.serials, known.items)).catch(showFailure);
  });
  useEffect(() => bringBackContents(), []);

  return flow;
}
