import {
  countOf,
  isOverdue,
  type Attention,
  type Counts,
  type RunningLoan,
  type TasksReply,
} from "@baton/domain";
import { sumOf } from "../../lib/lists";
import { dayOf, startOf } from "../days";
import { MISSING_LINK } from "../fleet/fleet-links";
import { formatFlags, joinDetails } from "../wording";
import { firstOf, type AttentionLine } from "./attention-line";
import {
  daysSince,
  entriesOf,
  LIST_NAMES,
  listWords,
  type ListName,
  type ListSources,
} from "./attention-lists";
import { assigneeNames, concernWords } from "./task-words";

type AttentionSources = ListSources & {
  runningLoans: RunningLoan[];
  counts: Counts | undefined;
  flagged: TasksReply["flagged"];
};

function overdueLoansLine({ runningLoans, fleet, today }: AttentionSources): AttentionLine | null {
  const overdue = runningLoans.filter(loan => isOverdue({ ...loan, status: "out" }, dayOf(today)));
  const [first] = overdue;
  if (!first) return null;

  const { name } = fleet.nameHolder({ type: "site", id: first.borrowerSiteId });
  const days = daysSince(startOf(first.dueBackOn), today);

  return {
    icon: "calendar",
    tone: "danger",
    title: countOf(overdue.length, "overdue loan"),
    subtitle: firstOf(overdue.length, `${name}, ${days}`),
    link: "/loans?list=overdue",
  };
}

function total(parts: { count: number }[]): number {
  return sumOf(parts, part => part.count);
}

function missingLine({ findingsOf, counts }: AttentionSources): AttentionLine | null {
  const findings = findingsOf("missing");
  const [first] = findings;
  if (!first) return null;

  const { id, name } = first.holder;
  const others = findings.length - 1;
  const isFromCount = counts?.latest.some(
    ({ siteId, startedAt }) =>
      siteId === id && startedAt === first.since && startedAt === first.latest,
  );

  return {
    icon: "help-circle",
    tone: "danger",
    title: countOf(total(findings), "missing headset"),
    subtitle: joinDetails(
      isFromCount ? `${name}'s count` : name,
      others > 0 && countOf(others, "other holder"),
    ),
    link: MISSING_LINK,
  };
}

function concernLine({ concern, count, first }: Attention["concerns"][number]): AttentionLine {
  const { icon, tone, onHome } = concernWords[concern];
  const detail = concern === "not_made" ? first.notMade?.reason : assigneeNames(first);

  return {
    icon,
    tone,
    title: onHome(count),
    subtitle: firstOf(count, joinDetails(first.title, detail)),
    link: `/open-tasks?concern=${concern}`,
  };
}

function listLine(list: ListName, sources: ListSources): AttentionLine | null {
  const entries = entriesOf(list, sources);
  const [first] = entries;
  if (!first) return null;

  return {
    icon: listWords[list].icon,
    tone: "warning",
    title: listWords[list].onHome(total(entries)),
    subtitle: firstOf(entries.length, first.inShort),
    link: `/attention/${list}`,
  };
}

function flaggedLine({ count, flags }: TasksReply["flagged"]): AttentionLine | null {
  if (count === 0) return null;

  return {
    icon: "flag",
    tone: "info",
    title: countOf(count, "flagged record"),
    subtitle: formatFlags(flags),
    link: "/flags",
  };
}

/** Nothing is stored for these, so each goes by itself once it has been dealt with. */
export function attentionLines(sources: AttentionSources): AttentionLine[] {
  const concerns = sources.attention?.concerns ?? [];

  return [
    overdueLoansLine(sources),
    missingLine(sources),
    ...concerns.map(concernLine),
    ...LIST_NAMES.map(list => listLine(list, sources)),
    flaggedLine(sources.flagged),
  ].filter(line => line !== null);
}
