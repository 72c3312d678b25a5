import type { ReportRequest, Saved, User } from "@baton/domain";
import type { Transaction } from "../db/store";
import { distinct } from "../lib/lists";
import { notInFuture, now } from "../lib/time";
import { requireUploaded } from "../media/photos";
import { askManagersToReview } from "../directory/assignments";
import { closeReportsIfWrittenOff, lockReportsOn } from "./record-decision";

export async function fileReport(
  tx: Transaction,
  user: User,
  request: ReportRequest,
): Promise<Saved> {
  const { clientId: id, createdAt = now(), ...content } = request;

  const photoUrls = distinct(content.photoUrls);
  await requireUploaded(tx, photoUrls);

  await lockReportsOn(tx, content.serial);
  await tx.damageReports.insert({
    ...content,
    id,
    photoUrls,
    reportedBy: user.id,
    createdAt: notInFuture(createdAt),
  });

  // A report that syncs after a write-off ends as it would have if it had come first.
  if (await closeReportsIfWrittenOff(tx, content.serial)) return { id, status: "written_off" };

  await askManagersToReview(tx, id);
  return { id, status: "open" };
}
