import { isStuck } from "../outbox/item";
import type { Outbox } from "../outbox/outbox";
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

  if (item.work.kind === "damage_report") {
    await takeOffItsRow(drafts, item.work.draft);

    const withdrawal = outbox
      .items()
      .find(({ work }) => work.kind === "withdraw_report" && work.subjectId === clientId);
    if (withdrawal) await outbox.remove(withdrawal.clientId);
  }

  await outbox.remove(clientId);
}
