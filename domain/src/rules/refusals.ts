import { formatCount } from "../counting";
import type { Problem } from "../schemas/basics";
import type { HeadsetStatus, HolderKind, Serial } from "../schemas/custody";

export type Obstacle = "never_received" | "retired" | "under_repair" | "in_another_parcel";

/** Why a headset can't be handed over or packed. A parcel counts as the site that it goes to. */
export function obstacleToMove(
  status: HeadsetStatus | undefined,
  destination: HolderKind,
): Obstacle | null {
  if (status === undefined) return "never_received";
  if (status === "retired") return "retired";
  if (status === "under_repair" && destination !== "warehouse") return "under_repair";
  return null;
}

export const obstacleReasons: Record<Obstacle, string> = {
  never_received: "Never received",
  retired: "Retired, so can't be handed off or packed",
  under_repair: "Under repair, so can only go to a warehouse",
  in_another_parcel: "Already in another parcel",
};

const SERIALS_IN_A_SENTENCE = 10;

/** "A, B and 12 more": as many as a sentence can carry. */
export function nameSerials(serials: Serial[]): string {
  const named = serials.slice(0, SERIALS_IN_A_SENTENCE).join(", ");
  const rest = serials.length - SERIALS_IN_A_SENTENCE;

  return rest > 0 ? `${named} and ${formatCount(rest)} more` : named;
}

export type Blocked = { serial: Serial; obstacle: Obstacle };

export function refusalOf(blocked: Blocked[]): Problem {
  const obstacles = new Set(blocked.map(each => each.obstacle));

  const sentences = [...obstacles].map(obstacle => {
    const serials = blocked.filter(each => each.obstacle === obstacle).map(each => each.serial);
    return `${obstacleReasons[obstacle]}: ${nameSerials(serials)}.`;
  });

  return {
    code: "headsets_refused",
    message: sentences.join(" "),
    serials: blocked.map(each => each.serial),
  };
}
