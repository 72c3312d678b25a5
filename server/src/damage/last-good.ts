import { isSameHolder, isScan, type Report, type ReportDetail } from "@baton/domain";
import type { ReplayedHistory } from "../custody/history";
import type { Names } from "../directory/names";
import { stillStands } from "./list-reports";

function showsDamageAt(time: string, report: Report): boolean {
  if (time <= report.createdAt || !stillStands(report)) return false;

  const last = report.decisions.at(-1);
  return last?.kind === "return_to_service" ? time < last.decidedAt : true;
}

/**
 * The last Good check before `time`, and who has held the headset since. A check doesn't count while
 * one of its `reports` shows damage: a phone with an old copy starts such a row as Good.
 */
export function lastGoodBefore(
  time: string,
  steps: ReplayedHistory,
  reports: Report[],
  names: Names,
): ReportDetail["lastGood"] {
  const check = steps
    .filter(({ event, effect }) => isScan(event.kind) && event.performedBy && effect !== "struck")
    .filter(({ event }) => event.move.condition === "good" && event.confirmedAt <= time)
    .findLast(({ event }) => !reports.some(report => showsDamageAt(event.confirmedAt, report)));
  if (!check?.event.performedBy) return null;

  const holders = steps.slice(steps.indexOf(check)).map(step => step.after.holder);
  const changesOfHands = holders.filter((holder, index) => {
    const previous = holders[index - 1];
    return !previous || !isSameHolder(previous, holder);
  });

  return {
    at: check.event.confirmedAt,
    checkedByName: names.person(check.event.performedBy),
    holderNames: changesOfHands.map(holder => names.holder(holder).name),
  };
}
