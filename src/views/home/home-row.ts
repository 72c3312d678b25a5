import type { Role } from "@baton/domain";
import type { IconName, StatusLabel } from "../../theme/labels";
import type { Tone } from "../../theme/palette";
import type { Stop } from "../stops/stops";

/** Home's sections, in order. */
export const SECTIONS = [
  "Needs fixing",
  "Receive shipment",
  "Handoff",
  "Pack parcel",
  "Shipment differences",
  "Review damage",
  "Unfinished",
  "Waiting to send",
] as const;

export type HomeRow = {
  key: string;
  section: (typeof SECTIONS)[number];
  state: "stuck" | "begun" | "to_do" | "queued" | "blocked";
  /** How many of the user's tasks it stands for. */
  taskCount: number;
  title: string;
  subtitle: string;
  isSerial?: boolean;
  tile: { icon: IconName; tone: Tone };
  photoUrl?: string;
  dueAt: string | null;
  /** Due in over a week, so it is folded away and never takes the main button. */
  isLater?: boolean;
  stop?: Stop;
  progress?: { done: number; total: number };
  /** Takes the due date's place. */
  pill?: StatusLabel;
  remark?: StatusLabel;
  link: string;
  /** A draft that can be discarded from Home, since its flow may no longer open. */
  looseDraftId?: string;
  /** What the main button says when this is the most pressing row. */
  action: string;
};

/** A blocked task opens only to reach its draft's scans, and only for a role that has that flow. */
export function canOpen(row: HomeRow, role: Role): boolean {
  if (row.state !== "blocked") return true;
  if (!row.looseDraftId) return false;

  return row.section === "Handoff" ? role !== "manager" : role === "keeper";
}
