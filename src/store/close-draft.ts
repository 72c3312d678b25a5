import type { Drafts } from "./drafts";

/** Ends a draft whose work is in the outbox. A report also marks its scanned row Damaged. */
export async function closeDraft(drafts: Drafts, id: string): Promise<void> {
  const draft = drafts.find(id);

  if (draft?.kind === "report" && draft.scanDraftId !== null) {
    await drafts.changeRows(draft.scanDraftId, [draft.serial], {
      condition: "damaged",
      damageReportId: draft.id,
      report: { note: draft.note.trim(), photoCount: draft.photoIds.length },
    });
  }

  await drafts.remove(id);
}
