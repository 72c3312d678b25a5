import { countOf, type Attention } from "@baton/domain";
import type { IconName } from "../../theme/labels";
import { daysUntil, formatDay, type Time } from "../dates";
import { startOf } from "../days";
import { holderLink } from "../fleet/fleet-links";
import type { FleetView } from "../headsets/fleet-view";
import { loanLink } from "../loans/loan-links";
import { loanName } from "../loans/loan-words";
import { joinDetails } from "../wording";
import {
  LONGEST_CARRY_DAYS,
  LONGEST_PARCEL_DAYS,
  type Finding,
  type FleetProblem,
} from "./fleet-findings";

/** The lines of Needs attention that no other screen lists. */
export const LIST_NAMES = [
  "no-carrier",
  "slow-parcels",
  "with-deactivated",
  "with-carriers",
] as const;
export type ListName = (typeof LIST_NAMES)[number];

type ListWords = {
  icon: IconName;
  title: string;
  onHome: (count: number) => string;
  advice: string;
};

export const listWords: Record<ListName, ListWords> = {
  "no-carrier": {
    icon: "user-plus",
    title: "Collections with no carrier",
    onHome: count => `${countOf(count, "collection")} with no carrier`,
    advice: "Open a loan, and choose who collects it.",
  },
  "slow-parcels": {
    icon: "truck",
    title: "Slow parcels",
    onHome: count => countOf(count, "slow parcel"),
    advice: `Under way for over ${LONGEST_PARCEL_DAYS} days. Ask the cargo company, and then have a keeper record the arrival, or mark the headsets missing.`,
  },
  "with-deactivated": {
    icon: "user-x",
    title: "With deactivated accounts",
    onHome: count => `${countOf(count, "headset")} with former staff`,
    advice:
      "A keeper or a carrier can still receive these headsets. Otherwise set their holder, or mark them missing.",
  },
  "with-carriers": {
    icon: "user",
    title: `With carriers over ${LONGEST_CARRY_DAYS} days`,
    onHome: count => `${countOf(count, "headset")} held over ${LONGEST_CARRY_DAYS} days`,
    advice: "Ask the carrier to hand them on. If the record is wrong, correct it from their page.",
  },
};

export type ListSources = {
  attention: Attention | undefined;
  fleet: FleetView;
  findingsOf: (problem: FleetProblem) => Finding[];
  today: Date;
};

type ListEntry = {
  title: string;
  subtitle: string;
  /** What Home says of it, when it is the first. */
  inShort: string;
  /** What it adds to the number on Home. */
  count: number;
  link: string;
};

export function daysSince(time: Time, today: Date): string {
  return countOf(-daysUntil(time, today), "day");
}

function loanEntry(loan: Attention["loansWithoutCarrier"][number], today: Date): ListEntry {
  const due = `due ${formatDay(startOf(loan.dueBackOn), today)}`;

  return {
    title: loan.borrowerName,
    subtitle: joinDetails(loanName(loan), due),
    inShort: `${loan.borrowerName}, ${due}`,
    count: 1,
    link: loanLink(loan.id),
  };
}

function parcelEntry({ holder, count, since }: Finding, { fleet, today }: ListSources): ListEntry {
  const cargoCompany = fleet.parcel(holder.id)?.cargoCompany;

  return {
    title: holder.name,
    subtitle: joinDetails(cargoCompany, countOf(count, "headset"), daysSince(since, today)),
    inShort: `${cargoCompany ?? holder.name}, ${daysSince(since, today)}`,
    count: 1,
    link: holderLink(holder),
  };
}

function personEntry({ holder, count, since }: Finding, today: Date): ListEntry {
  const sinceWhen = `since ${formatDay(since, today)}`;

  return {
    title: holder.name,
    subtitle: joinDetails(countOf(count, "headset"), sinceWhen),
    inShort: `${holder.name}, ${sinceWhen}`,
    count,
    link: holderLink(holder),
  };
}

export function entriesOf(list: ListName, sources: ListSources): ListEntry[] {
  const { attention, findingsOf, today } = sources;
  const loans = attention?.loansWithoutCarrier ?? [];

  if (list === "no-carrier") return loans.map(loan => loanEntry(loan, today));
  if (list === "slow-parcels") return findingsOf(list).map(each => parcelEntry(each, sources));

  return findingsOf(list).map(finding => personEntry(finding, today));
}
