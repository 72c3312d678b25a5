import type { DamagedWork } from "../../storage/damaged-work";
import { formatRecentTime } from "../dates";
import { joinDetails } from "../wording";

export function damagedTitle({ title }: DamagedWork): string {
  return title || "Unreadable work";
}

/** "Receipt · saved 09:12". */
export function describeDamaged({ kindLabel, savedAt }: DamagedWork, today: Date): string {
  return joinDetails(kindLabel, savedAt && `saved ${formatRecentTime(savedAt, today)}`);
}
