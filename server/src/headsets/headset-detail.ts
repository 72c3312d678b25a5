import { type CustodyEvent, type HeadsetDetail, type MoveKind, type Serial } from "@baton/domain";
import { describeMove, idsNamedBy } from "../custody/describe-move";
import { ownFlagsOf, sharedFlagsOf } from "../custody/flags";
import { type ReplayedHistory, replayHistory } from "../custody/history";
import { holderOf } from "../custody/move";
import { reportsOn } from "../damage/list-reports";
import type { Reader } from "../db/store";
import { lookUpNames, type Names } from "../directory/names";
import { notFound } from "../lib/refusal";

type Step = ReplayedHistory[number];

const SHOWN_WHEN_THEY_MATTER: MoveKind[] = ["parcel_packed", "count"];
const SHOWN_WHEN_OVERTAKEN: MoveKind[] = ["import", "parcel_sent"];

function endsMissingMark({ before, after }: Step): boolean {
  return before.missingSince !== null && after.missingSince === null;
}

function hasLineInHistory(step: Step): boolean {
  const { kind } = step.event;

  if (step.effect === "overtaken") return SHOWN_WHEN_OVERTAKEN.includes(kind);
  if (SHOWN_WHEN_THEY_MATTER.includes(kind))
    return step.effect === "moved" || endsMissingMark(step);
  return true;
}

function describeStep(step: Step, names: Names): CustodyEvent {
  const { event, effect, holderMismatch } = step;

  return {
    ...describeMove(event.move, names),
    flags: [...sharedFlagsOf(event.move), ...ownFlagsOf({ ...event.row, holderMismatch })],
    condition: event.condition,
    fromCarton: event.row.fromCarton,
    passedOver: effect === "repeated" || effect === "overtaken",
    struck: effect === "struck",
    endsMissingMark: endsMissingMark(step),
  };
}

export async function readHeadset(db: Reader, serial: Serial): Promise<HeadsetDetail> {
  const found = await db.findHeadsetWithHistory(serial);
  if (!found) throw notFound(`No headset has the serial ${serial}.`);

  const { headset, history, hasReports } = found;
  const steps = replayHistory(history);
  const lastMove = steps.findLast(step => step.effect === "moved")?.event.move;
  const names = await lookUpNames(db, [headset.holderId, ...history.flatMap(idsNamedBy)]);

  return {
    ...headset,
    holderName: names.holder(holderOf(headset)).name,
    lastSiteName: lastMove ? describeMove(lastMove, names).siteName : null,
    events: steps
      .filter(hasLineInHistory)
      .map(step => describeStep(step, names))
      .reverse(),
    reports: hasReports ? await reportsOn(db, serial) : [],
  };
}
