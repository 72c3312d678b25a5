import type { StopKind } from "@baton/domain";
import type { IconName, StatusLabel } from "../../theme/labels";
import { formatDayAndTime } from "../dates";
import { loanName } from "../loans/loan-words";
import { describeExpected } from "../plans/plan-words";
import type { Stop } from "./stops";

type KindAndDirection = Pick<Stop, "kind" | "direction">;

const takingVerbs: Partial<Record<StopKind, string>> = { pickup: "Pick up", collection: "Collect" };

function verbOf({ kind, direction }: KindAndDirection): string {
  if (direction === "give") return kind === "delivery" ? "Deliver" : "Give";
  return takingVerbs[kind] ?? "Receive";
}

/** "Deliver to Foundry Museum". */
export function stopTitle(stop: KindAndDirection & Pick<Stop, "counterpartName">): string {
  return `${verbOf(stop)} ${stop.direction === "give" ? "to" : "from"} ${stop.counterpartName}`;
}

/** "Deliver 25 HX-700A". */
export function whatToDo(stop: Stop): string {
  return `${verbOf(stop)} ${describeExpected(stop)}`;
}

export function stopIcon({ direction }: KindAndDirection): IconName {
  return direction === "give" ? "log-out" : "log-in";
}

export function loanOfStop({ loan }: Stop): string | null {
  return loan && loanName(loan);
}

export function notMadeRemark(
  { notMade }: Pick<Stop, "notMade">,
  today: Date,
): StatusLabel | undefined {
  if (!notMade) return undefined;

  const when = formatDayAndTime(notMade.attemptedAt, today);
  return { label: `Not made ${when}: ${notMade.reason}`, tone: "warning" };
}

type Reason = { label: string; icon: IconName };

const ownReasons: Record<StopKind, Reason[]> = {
  pickup: [{ label: "The headsets weren't ready", icon: "package" }],
  delivery: [{ label: "They refused the delivery", icon: "slash" }],
  collection: [
    { label: "They still need the headsets", icon: "headphones" },
    { label: "They can't find the headsets", icon: "help-circle" },
  ],
  plain: [],
};

export function reasonsNotMade({ kind }: Stop): Reason[] {
  return [
    { label: "Closed, or nobody there", icon: "lock" },
    ...ownReasons[kind],
    { label: "I couldn't get there in time", icon: "clock" },
  ];
}
