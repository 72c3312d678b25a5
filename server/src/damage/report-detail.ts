import type { ReportDetail } from "@baton/domain";
import { idsNamedBy } from "../custody/describe-move";
import { holderOf, sidesOf } from "../custody/move";
import type { ReportRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { replayHistory } from "../custody/history";
import { noSuchReport } from "./decide-report";
import { lastGoodBefore } from "./last-good";
import { describeReports, reportsOn } from "./list-reports";

/** A phone knows a handoff by its draft's id, or by its clientId, which is the id of its move. */
async function nameHandoff(db: Reader, id: string): Promise<string | null> {
  const handoff = (await db.handoffs.first({ id })) ?? (await db.moves.first({ id }));
  if (!handoff) return null;

  const { from, to } = sidesOf(handoff);
  const names = await lookUpNames(db, [from?.id, to.id]);
  return from && `${names.holder(from).name} to ${names.holder(to).name}`;
}

async function nameRecord(db: Reader, id: string): Promise<string | null> {
  const [record] = await db.findNames([id]);
  return record?.name ?? null;
}

async function describeDuring(db: Reader, report: ReportRow): Promise<ReportDetail["during"]> {
  const { shipmentId, handoffId, parcelId } = report;

  if (shipmentId) return { kind: "shipment", name: await nameRecord(db, shipmentId) };
  if (handoffId) return { kind: "handoff", name: await nameHandoff(db, handoffId) };
  if (parcelId) return { kind: "parcel", name: await nameRecord(db, parcelId) };
  return null;
}

export async function readReport(db: Reader, id: string): Promise<ReportDetail> {
  const [report] = await describeReports(db, await db.damageReports.find({ id }));
  if (!report) throw noSuchReport();

  const [found, reports, during] = await Promise.all([
    db.findHeadsetWithHistory(report.serial),
    reportsOn(db, report.serial),
    describeDuring(db, report),
  ]);
  const headset = found?.headset;
  const replay = replayHistory(found?.history ?? []);
  const names = await lookUpNames(db, [
    headset?.holderId,
    ...replay.flatMap(step => idsNamedBy(step.event.move)),
  ]);

  const position = reports.findIndex(each => each.id === id);

  return {
    ...report,
    during,
    headset: headset
      ? {
          status: headset.status,
          holder: names.holder(holderOf(headset)),
          statusSince: headset.outOfServiceSince ?? headset.lastEventAt,
        }
      : null,
    lastGood: lastGoodBefore(report.createdAt, replay, reports, names),
    eventCount: replay.filter(step => step.effect === "moved").length,
    earlierReports: reports.slice(position + 1),
    laterReports: reports.slice(0, position),
  };
}
