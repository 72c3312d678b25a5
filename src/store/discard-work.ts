import { isStuck } from "../outbox/item";
import { laterStepsOf } from "../outbox/order";
import type { Outbox } from "../outbox/outbox";
import { draftOf } from "../outbox/work";
import type { ReportDraft } from "../storage/draft";
import type { Drafts } from "./drafts";

async function takeOffItsRow(drafts: Drafts, { id, scanDraftId }: ReportDraft): Promise<void> {
  if (!scanDraftId) return;

  const row = (await drafts.rowsOf(scanDraftId)).find(each => each.damageReportId === id);
  if (!row) return;

  await drafts.changeRows(scanDraftId, [row.serial], {
    condition: row.condition === "damaged" ? "good" : row.condition,
    damageReportId: undefined,
    report: undefined,
  });
}

export async function discardWork(drafts: Drafts, outbox: Outbox, clientId: string): Promise<void> {
  await drafts.remove(clientId);

  const item = outbox.find(clientId);
  if (!item || !isStuck(item)) return;

  const draft = draftOf(item.work);
  if (draft?.kind === "report") await takeOffItsRow(drafts, draft);

  // The item goes last. If the app is killed halfway, it still holds back what is left.
  for (const step of laterStepsOf(item, outbox.items())) {
    await drafts.remove(step.clientId);
    await outbox.remove(step.clientId);
  }
  await outbox.remove(clientId);
}
