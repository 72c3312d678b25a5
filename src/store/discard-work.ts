import { isStuck } from "../outbox/item";
import type { Outbox } from "../outbox/outbox";
import type { Drafts } from "./drafts";

export async function discardWork(drafts: Drafts, outbox: Outbox, clientId: string): Promise<void> {
  await drafts.remove(clientId);

  const item = outbox.find(clientId);
  if (!item || !isStuck(item)) return;

  if (item.work.kind === "damage_report") {
    const { scanDraftId, serial } = item.work.draft;
    const unreported = { condition: "good", damageReportId: undefined, report: undefined } as const;
    if (scanDraftId) await drafts.changeRows(scanDraftId, [serial], unreported);

    const withdrawal = outbox
      .items()
      .find(({ work }) => work.kind === "withdraw_report" && work.subjectId === clientId);
    if (withdrawal) await outbox.remove(withdrawal.clientId);
  }

  await outbox.remove(clientId);
}
