import type { Saved, User } from "@baton/domain";
import type { Transaction } from "../db/store";
import { requireKeeper, requireKeeperOf } from "../directory/permissions";
import { refused } from "../lib/refusal";
import { now } from "../lib/time";
import { lockCounting } from "./join-count";
import { requireCount } from "./read-counts";

export async function abandonCount(tx: Transaction, user: User, id: string): Promise<Saved> {
  await lockCounting(tx, requireKeeper(user));

  const count = await requireCount(tx, id);
  requireKeeperOf(user, count.siteId);
  if (count.status === "finished") {
    throw refused("count_finished", "This count has been finished, so it can't be abandoned.");
  }

  await tx.stockCounts.update(
    { id, status: "open" },
    { status: "abandoned", endedAt: now(), endedBy: user.id },
  );

  return { id, status: "abandoned" };
}
