import type { RecordDetail, Report } from "@baton/domain";
import { describeMove, idsNamedBy } from "../custody/describe-move";
import { ownFlagsOf } from "../custody/flags";
import { sidesOf } from "../custody/move";
import { describeReports } from "../damage/list-reports";
import type { EventRow, MoveRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { findDisputes } from "../flags/disputes";
import { distinct, groupBy, serialsOf } from "../lib/lists";
import { notFound } from "../lib/refusal";

async function groupHeadsets(db: Reader, events: EventRow[]): Promise<RecordDetail["groups"]> {
  const headsets = await db.headsets.pick(["serial", "model"], { serial: serialsOf(events) });
  const models = new Map(headsets.map(({ serial, model }) => [serial, model]));
  const groups = groupBy(events, ({ serial, condition, fromCarton }) =>
    JSON.stringify([models.get(serial), condition, fromCarton]),
  );

  return [...groups.values()].map(alike => {
    const [{ serial, condition, fromCarton }] = alike;
    return { model: models.get(serial) ?? null, condition, fromCarton, serials: serialsOf(alike) };
  });
}

async function findReports(db: Reader, events: EventRow[]): Promise<Report[]> {
  const ids = distinct(events.map(event => event.damageReportId));
  return describeReports(db, await db.damageReports.find({ id: ids }, { by: ["serial"] }));
}

async function findAllDisputes(
  db: Reader,
  move: MoveRow,
  events: EventRow[],
): Promise<RecordDetail["disputes"]> {
  const flaggedSerials = serialsOf(events.filter(event => ownFlagsOf(event).length > 0));
  const disputes = await findDisputes(db, [{ ...move, flaggedSerials }]);

  return disputes.get(move.id) ?? [];
}

async function findLoan(db: Reader, { loanId, planId }: MoveRow): Promise<RecordDetail["loan"]> {
  const plan = planId ? await db.handoffs.first({ id: planId }) : undefined;
  const id = loanId ?? plan?.loanId;
  const loan = id && (await db.loans.first({ id }));
  if (!loan) return null;

  const [counts] = await db.countLent([loan.id]);
  return { id: loan.id, number: loan.number, outCount: counts?.outCount ?? 0 };
}

export async function readRecord(db: Reader, id: string): Promise<RecordDetail> {
  const move = await db.moves.first({ id });
  if (!move) throw notFound("That record doesn't exist.");

  const { from, to } = sidesOf(move);
  const { headsetCount, shipmentId, awaitsManager, seenBy, seenAt } = move;
  const events = await db.custodyEvents.find({ moveNumber: move.number }, { by: ["serial"] });
  const names = await lookUpNames(db, [...idsNamedBy(move), seenBy]);
  const signature = await db.signatures.first({ moveId: id });

  return {
    ...describeMove(move, names),
    from: from && names.holder(from),
    to: names.holder(to),
    headsetCount,
    shipmentId,
    loan: await findLoan(db, move),
    awaitsManager,
    seen: seenBy && seenAt ? { at: seenAt, byName: names.person(seenBy) } : null,
    signature: signature?.strokes ?? null,
    groups: await groupHeadsets(db, events),
    disputes: await findAllDisputes(db, move, events),
    reports: await findReports(db, events),
    struckSerials: move.struckAt ? [] : serialsOf(events.filter(event => event.struck)),
  };
}
