import { formatCount } from "@baton/domain";
import type { IconName } from "../../theme/labels";
import type { Tone } from "../../theme/palette";
import { joinDetails } from "../wording";

/** A row of Needs attention, or of a list that one opens. */
export type AttentionLine = {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  link: string;
};

/** "Harbor Clinic, 9 days · 1 more". */
export function firstOf(count: number, first: string): string {
  return joinDetails(first, count > 1 && `${formatCount(count - 1)} more`);
}
