import { randomUUID } from "expo-crypto";
import type { ParcelIds } from "../outbox/parcel-corrections";
import type { ParcelDraft } from "../storage/draft";
import { showQuestion } from "../store/question";
import { describeExpected } from "../views/plans/plan-words";
import { useParcels } from "./useParcels";
import { useWorkspace } from "./useWorkspace";

/** Gives the function that finds a parcel for scans whose own is taken or gone. Null is Cancel. */
export function useOtherParcel(): (draft: ParcelDraft) => Promise<ParcelIds | null> {
  const { drafts } = useWorkspace();
  const { parcels } = useParcels();

  return async ({ destinationSiteId }) => {
    const newParcel = { subjectId: randomUUID(), serverDraftId: null };
    const begun = drafts.state.getState().drafts.map(draft => draft.subjectId);

    // A planned parcel that was sent short leaves another for the rest, and only that joins its loan.
    const planned = parcels
      .filter(
        parcel => parcel.destinationSiteId === destinationSiteId && !begun.includes(parcel.id),
      )
      .find(({ plan, serials, unsent }) => plan && serials.length === 0 && !unsent);
    if (!planned?.plan) return newParcel;

    const answer = await showQuestion({
      title: "Are these for the open task?",
      message: `A parcel of ${describeExpected(planned.plan)} to the same place is still to be packed.`,
      choices: [
        { label: "No, separate", ids: newParcel },
        { label: "Yes", ids: { subjectId: planned.id, serverDraftId: planned.id } },
      ],
    });
    return answer?.choice.ids ?? null;
  };
}
