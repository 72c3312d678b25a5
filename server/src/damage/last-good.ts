import { isSameHolder, isScan, type Report, type ReportDetail } from "@baton/domain";
import type { ReplayedHistory } from "../custody/history";
import type { Names } from "../directory/names";

/** A report that was dismissed or withdrawn never showed any damage. */
function showsDamageAt(time: string, { createdAt, decisions }: Report): boolean {
  const last = decisions.at(-1);

  if (time <= createdAt || last?.kind === "dismiss" || last?.kind === "withdraw") return false;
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
