import { countOf, type Parcel } from "@baton/domain";
import { deleteParcelWork } from "../outbox/kinds/parcel-steps";
import { askToConfirm } from "../store/question";
import { describeDiscard } from "../views/outbox/discard-words";
import { useParcels } from "./useParcels";
import { useRemovedRowsReports } from "./useRemovedRowsReports";
import { useWorkspace } from "./useWorkspace";

function describeLoss(scanCount: number, unpacked: Parcel | undefined): string {
  if (!unpacked) return `Its ${countOf(scanCount, "scan")} will be deleted from this phone.`;

  return unpacked.plan
    ? "The unpacked parcel will be emptied. Its task stays."
    : "The unpacked parcel will be deleted, with its scans.";
}

/** Gives the function that discards a scanning draft after asking, and says whether it did. */
export function useDiscardDraft(): (draftId: string) => Promise<boolean> {
  const { drafts, outbox, discard, submit } = useWorkspace();
  const { parcels } = useParcels();
  const askAboutReports = useRemovedRowsReports();

  return async draftId => {
    const rows = await drafts.rowsOf(draftId);
    const draft = drafts.find(draftId);
    // A draft that was reopened from refused work takes that work with it.
    const refused = outbox.find(draftId);
    // The server keeps an unpacked parcel's list, from which the rows would come back.
    const unpacked = parcels.find(
      ({ id, status, serials }) =>
        id === draft?.subjectId && status === "draft" && serials.length > 0,
    );

    const isSure = await askToConfirm({
      title: "Discard this draft?",
      message: refused
        ? describeDiscard(refused, outbox.items())
        : describeLoss(rows.length, unpacked),
      label: "Discard",
      isDestructive: true,
    });
    if (!isSure) return false;

    if (draft && !(await askAboutReports(draft.subjectId, rows))) return false;

    if (draft && unpacked && !refused) {
      await submit(deleteParcelWork(draft, { onlyContents: unpacked.plan !== null }));
    }

    await discard(draftId);
    return true;
  };
}
