import {
  countOf,
  formatCount,
  type Condition,
  type Decision,
  type DecisionKind,
  type Flag,
  type HeadsetStatus,
  type MoveKind,
  type ParcelStatus,
  type Place,
  type Report,
  type Role,
  type ShipmentStatus,
} from "@baton/domain";
import type { IconLabel, StatusLabel } from "../theme/labels";

export const roleNames: Record<Role, string> = {
  keeper: "Warehouse keeper",
  carrier: "Carrier",
  manager: "Device manager",
};

export function audienceName(role: Role): string {
  return `${roleNames[role]}s`;
}

export const statusWords: Record<HeadsetStatus, IconLabel> = {
  in_warehouse: { label: "In warehouse", tone: "good", icon: "home" },
  with_carrier: { label: "With carrier", tone: "info", icon: "user" },
  at_borrower: { label: "At borrower", tone: "info", icon: "briefcase" },
  in_transit: { label: "In transit", tone: "warning", icon: "truck" },
  under_repair: { label: "Under repair", tone: "danger", icon: "tool" },
  retired: { label: "Retired", tone: "neutral", icon: "archive" },
};

export const conditionWords: Record<Condition, IconLabel> = {
  good: { label: "Good", tone: "good", icon: "thumbs-up" },
  minor: { label: "Minor wear", tone: "warning", icon: "minus-circle" },
  damaged: { label: "Damaged", tone: "danger", icon: "alert-octagon" },
};

export const shipmentWords: Record<ShipmentStatus, StatusLabel> = {
  expected: { label: "Expected", tone: "neutral" },
  receiving: { label: "Receiving", tone: "warning" },
  received: { label: "Received", tone: "good" },
};

export const parcelWords: Record<ParcelStatus, IconLabel> = {
  draft: { label: "Draft", tone: "neutral", icon: "edit-3" },
  packed: { label: "Packed", tone: "info", icon: "package" },
  sent: { label: "Sent", tone: "warning", icon: "truck" },
  delivered: { label: "Delivered", tone: "good", icon: "check-circle" },
};

const decisionKindWords: Record<DecisionKind, IconLabel> = {
  repair: { label: "In repair", tone: "danger", icon: "tool" },
  write_off: { label: "Written off", tone: "neutral", icon: "archive" },
  dismiss: { label: "Dismissed", tone: "neutral", icon: "x-circle" },
  return_to_service: { label: "Back in service", tone: "good", icon: "check-circle" },
  withdraw: { label: "Withdrawn", tone: "neutral", icon: "corner-up-left" },
};

export function decisionWords({ kind, otherReport }: Decision): IconLabel {
  if (kind === "return_to_service" && otherReport) {
    return { label: "Repair ended", tone: "neutral", icon: "check" };
  }
  if (kind === "write_off" && otherReport === "written_off") {
    return { label: "Report closed", tone: "neutral", icon: "archive" };
  }
  return decisionKindWords[kind];
}

export function reportWords({ decisions }: Report): StatusLabel {
  const last = decisions.at(-1);
  return last ? decisionWords(last) : { label: "Open", tone: "warning" };
}

export const moveWords: Record<MoveKind, IconLabel> = {
  import: { label: "Added to the fleet", tone: "neutral", icon: "plus-circle" },
  receipt: { label: "Received", tone: "accent", icon: "download" },
  handoff: { label: "Handoff", tone: "info", icon: "repeat" },
  parcel_sent: { label: "Parcel sent", tone: "warning", icon: "truck" },
  parcel_delivered: { label: "Parcel delivered", tone: "good", icon: "package" },
  parcel_packed: { label: "Packed", tone: "info", icon: "package" },
  count: { label: "Counted", tone: "accent", icon: "check-square" },
  missing: { label: "Marked missing", tone: "danger", icon: "help-circle" },
  lost: { label: "Written off as lost", tone: "neutral", icon: "archive" },
  not_a_headset: { label: "Not a headset", tone: "neutral", icon: "slash" },
  holder_set: { label: "Holder set", tone: "warning", icon: "edit-3" },
  put_on_loan: { label: "Put on loan", tone: "info", icon: "calendar" },
};

const flagNames: Record<Flag, string> = {
  no_location: "No location",
  override: "Holder override",
  holder_mismatch: "Holder mismatch",
  unverified_acceptance: "Unverified acceptance",
  doubtful_time: "Doubtful time",
  retired_but_scanned: "Retired, but scanned",
  unlike_plan: "Not as planned",
};

const DOT = " · ";

/** Joins the details that apply with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(DOT);
}

/** Joins the sentences that apply. */
export function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(" ");
}

/** "25 HX-700A", or "25 headsets" for any model. */
export function countOfModel({ count, model }: { count: number; model: string | null }): string {
  return model ? `${formatCount(count)} ${model}` : countOf(count, "headset");
}

export function splitDetails(line: string): string[] {
  return line.split(DOT);
}

export function formatFlags(flags: Flag[]): string {
  return joinDetails(...flags.map(flag => flagNames[flag]));
}

export function formatAccuracy(accuracyM: number): string {
  return `±${Math.ceil(accuracyM)} m`;
}

export function formatPlace({ lat, lng, accuracyM }: Place): string {
  if (lat === null || lng === null) return "Location unavailable";

  const point = `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
  return accuracyM === null ? point : `${point} ${formatAccuracy(accuracyM)}`;
}
