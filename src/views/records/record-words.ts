import type {
  CustodyEvent,
  Dispute,
  FlaggedRecord,
  MoveKind,
  MoveSummary,
  Place,
  RecordDetail,
  Rest,
} from "@baton/domain";
import type { StatusLabel } from "../../theme/labels";
import { describeExpected } from "../plans/plan-words";
import { formatFlags, formatPlace, joinDetails, joinSentences } from "../wording";

/** Who a record is about. A parcel's name already says where it goes. */
export function recordTitle({ kind, fromName, toName }: MoveSummary): string {
  switch (kind) {
    case "receipt":
    case "handoff":
      return `${fromName} to ${toName}`;
    case "parcel_packed":
    case "parcel_sent":
      return `${toName}, from ${fromName}`;
    case "parcel_delivered":
      return `Delivered to ${toName}`;
    case "missing":
      return `Missing from ${toName}`;
    case "lost":
      return `Lost from ${toName}`;
    case "holder_set":
      return `Moved to ${toName}`;
    case "import":
    case "count":
    case "not_a_headset":
    case "put_on_loan":
      return `At ${toName}`;
  }
}

/** The point, under the site's name only if the point is there. */
export function placeWords(siteName: string | null, place: Place): string {
  return siteName ? `${siteName}\n${formatPlace(place)}` : formatPlace(place);
}

const restWords: Record<Rest, string> = {
  follows: "The rest to follow",
  that_is_all: "No more to follow",
  not_found: "The rest couldn't be found",
};

/** "25 HX-700A · No more to follow". Empty when the plan named nothing and left nothing over. */
export function plannedWords({ plan }: Pick<RecordDetail, "plan">): string {
  if (!plan) return "";

  const namesAnything = plan.expectedCount !== null || plan.model !== null;
  return joinDetails(namesAnything && describeExpected(plan), plan.rest && restWords[plan.rest]);
}

const passedOverWords: Partial<Record<MoveKind, string>> = {
  handoff: "Recorded by both parties, counted once",
  receipt: "Already received with this shipment, counted once",
  import: "Already in the fleet, so it didn't move",
  parcel_sent: "Taken out before the parcel was sent, so it didn't move",
};

function quote(name: string | null, words: string): string {
  return name ? `${name}: ${words}` : words;
}

export function consequenceOfStrike({ plan }: Pick<RecordDetail, "plan">): string {
  return joinSentences(
    "It stays in the history, struck through.",
    "Each headset goes back to its earlier holder, unless it has moved since.",
    plan?.rest === "not_found" && "Its marks on those that couldn't be found are struck too.",
    plan !== null && "It no longer counts towards its task, which may open again.",
    "This can't be undone.",
  );
}

export function strikeNote({ strike }: MoveSummary): StatusLabel {
  const label = strike
    ? `Struck by ${quote(strike.byName, strike.reason)}`
    : "Struck with the other party's record";

  return { label, tone: "danger" };
}

/** What a history line says beyond its two lines. An ordinary move has nothing. */
export function historyNotes(event: CustodyEvent): StatusLabel[] {
  if (event.struck) return [strikeNote(event)];

  const { kind, reason, performedByName, flags } = event;
  const whyPassedOver = event.passedOver && passedOverWords[kind];
  const isFound = event.endsMissingMark && kind !== "lost" && kind !== "not_a_headset";
  const notes: StatusLabel[] = [];

  if (reason) notes.push({ label: quote(performedByName, reason), tone: "neutral" });
  if (isFound) notes.push({ label: "No longer missing", tone: "good" });
  if (whyPassedOver) notes.push({ label: whyPassedOver, tone: "neutral" });
  if (flags.length > 0) notes.push({ label: formatFlags(flags), tone: "warning" });

  return notes;
}

export function disputeWords({ flags, heldByName }: Dispute): string {
  return joinDetails(formatFlags(flags), heldByName && `was on record with ${heldByName}`);
}

const SERIALS_IN_A_NOTE = 3;

/** Which headsets are flagged, and who held them on record. The record's page has them all. */
export function disputeNotes({ disputes }: FlaggedRecord): StatusLabel[] {
  const holderNames = new Set(disputes.map(dispute => dispute.heldByName));

  return [...holderNames].map(name => {
    const serials = disputes.filter(each => each.heldByName === name).map(each => each.serial);
    const named = serials.slice(0, SERIALS_IN_A_NOTE).join(", ");
    const about = name ? `Was on record with ${name}` : "Flagged";
    const more = serials.length > SERIALS_IN_A_NOTE ? " and more" : "";

    return { label: `${about}: ${named}${more}`, tone: "neutral" };
  });
}
