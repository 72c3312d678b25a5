import {
  type Fleet,
  type FleetReport,
  madeDuringId,
  parcelIdsOf,
  type Serial,
  STANDING_REPORT_STATUSES,
} from "@baton/domain";
import type { ReportRow } from "../db/schema";
import type { Reader } from "../db/store";
import { distinct } from "../lib/lists";

const CURSOR_PATTERN = /^(\d{1,15})\.(.+)$/;

async function latestCursor(db: Reader): Promise<string> {
  const [entry] = await db.fleetLog.pick(
    ["number", "token"],
    {},
    { by: ["number"], descending: true, limit: 1 },
  );

  return entry ? `${entry.number}.${entry.token}` : "none";
}

/** Undefined for a cursor that isn't in the log: it was pruned, or is from before a restore. */
async function serialsChangedSince(db: Reader, cursor: string): Promise<Serial[] | undefined> {
  const [, digits, token] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!digits) return undefined;

  const number = Number(digits);
  const [entry] = await db.fleetLog.pick(["token"], { number });

  return entry?.token === token ? db.findChangedSerials(number) : undefined;
}

function toFleetReport(report: ReportRow): FleetReport {
  return { ...report, madeDuring: madeDuringId(report) };
}

/** `db` is one snapshot, so the cursor stands for exactly the changes that the reply shows. */
export async function readFleet(db: Reader, since = ""): Promise<Fleet> {
  const cursor = await latestCursor(db);
  if (since === cursor) return { cursor, isWhole: false, groups: [], reports: [], parcels: [] };

  const changed = await serialsChangedSince(db, since);
  const groups = await db.groupFleet(changed);
  const reports = await db.damageReports.find(
    changed ? { serial: changed } : { status: STANDING_REPORT_STATUSES },
    { by: ["createdAt", "id"] },
  );
  const parcels = await db.parcels.pick(
    ["id", "status", "destinationSiteId", "cargoCompany", "trackingNumber", "sentAt"],
    { id: distinct(parcelIdsOf(groups)) },
  );

  return { cursor, isWhole: !changed, groups, reports: reports.map(toFleetReport), parcels };
}
