import type { RecordDetail, Report } from "@baton/domain";
import { idsNamedBy } from "../custody/describe-move";
import { describeRecord } from "../custody/describe-record";
import { ownFlagsOf } from "../custody/flags";
import { sidesOf } from "../custody/move";
import { describeReports } from "../damage/list-reports";
import type { EventGroup } from "../db/queries/event-groups";
import type { MoveRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { findDisputes } from "../flags/disputes";
import { distinct } from "../lib/lists";
import { notFound } from "../lib/refusal";
import { findPlanAndLoan } from "./record-plan";

async function findReports(db: Reader, groups: EventGroup[]): Promise<Report[]> {
  const ids = distinct(groups.map(group => group.damageReportId));
  return describeReports(db, await db.damageReports.find({ id: ids }, { by: ["serial"] }));
}

async function findAllDisputes(
  db: Reader,
  move: MoveRow,
  groups: EventGroup[],
): Promise<RecordDetail["disputes"]> {
  const flaggedSerials = groups.flatMap(group =>
    ownFlagsOf(group).length > 0 ? group.serials : [],
  );
  const disputes = await findDisputes(db, [{ ...move, flaggedSerials }]);

  return disputes.get(move.id) ?? [];
}

export async function readRecord(db: Reader, id: string): Promise<RecordDetail> {
  const move = await db.moves.first({ id });
  if (!move) throw notFound("That record doesn't exist.");

  const { from, to } = sidesOf(move);
  const { shipmentId, awaitsManager, seenBy, seenAt } = move;
  const groups = await db.findEventGroups(move.number);
  const struckGroups = move.struckAt ? [] : groups.filter(group => group.struck);
  const struckSerials = struckGroups.flatMap(group => group.serials);
  const names = await lookUpNames(db, [...idsNamedBy(move), seenBy]);
  const signature = await db.signatures.first({ moveId: id });

  return {
    ...describeRecord(move, names, struckSerials.length),
    from: from && names.holder(from),
    to: names.holder(to),
    shipmentId,
    ...(await findPlanAndLoan(db, move)),
    awaitsManager,
    seen: seenBy && seenAt ? { at: seenAt, byName: names.person(seenBy) } : null,
    signature: signature?.strokes ?? null,
    groups,
    disputes: await findAllDisputes(db, move, groups),
    reports: await findReports(db, groups),
    struckSerials,
  };
}
