import type { CountRequest, Saved, User } from "@baton/domain";
import { isDoubtfulTime } from "../custody/move";
import type { CountPartRow, CountRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { requireKeeper, requireKeeperOf } from "../directory/permissions";
import { distinct, serialsOf } from "../lib/lists";
import { earliest, notInFuture } from "../lib/time";
import { hasSomethingNoted } from "../custody/noted-items";
import { applyLatePart, applyOpenPart, finishCount } from "./apply-count";
import { findCountToJoin, lockCounting } from "./join-count";

type NewPart = Omit<CountPartRow, "countId">;

function partOf(user: User, request: CountRequest): NewPart {
  const { clientId, lat, lng, accuracyM } = request;
  const confirmedAt = notInFuture(request.confirmedAt);
  // Only the replay can say that a counted headset was on record elsewhere.
  const items = request.items.map(item => ({ ...item, override: undefined }));

  return {
    id: clientId,
    countedBy: user.id,
    startedAt: earliest(notInFuture(request.startedAt), confirmedAt),
    confirmedAt,
    hasDoubtfulTime: [request.startedAt, request.confirmedAt].some(isDoubtfulTime),
    lat,
    lng,
    accuracyM,
    serials: distinct(serialsOf(items)),
    items: items.filter(hasSomethingNoted),
  };
}

async function saveCount(
  tx: Transaction,
  joined: CountRow | undefined,
  part: NewPart & { siteId: string; moreToCome?: boolean },
): Promise<CountRow> {
  const { id, siteId, startedAt } = part;
  const finishes = !part.moreToCome && joined?.status !== "finished";
  const ending = finishes
    ? ({ status: "finished", endedAt: part.confirmedAt, endedBy: part.countedBy } as const)
    : {};

  if (!joined) return tx.stockCounts.create({ id, siteId, startedAt, status: "open", ...ending });

  const changes = { startedAt: earliest(joined.startedAt, startedAt), ...ending };
  await tx.stockCounts.update({ id: joined.id }, changes);

  return { ...joined, ...changes };
}

export async function addPart(tx: Transaction, user: User, request: CountRequest): Promise<Saved> {
  const { siteId = requireKeeper(user), earlierPartId, moreToCome } = request;
  requireKeeperOf(user, siteId);

  await lockCounting(tx, siteId);

  const newPart = partOf(user, request);
  const joined = await findCountToJoin(tx, siteId, { ...newPart, moreToCome, earlierPartId });
  const count = await saveCount(tx, joined, { ...newPart, siteId, moreToCome });

  const part = { ...newPart, countId: count.id };
  await tx.countParts.insert(part);

  if (joined?.status === "finished") await applyLatePart(tx, count, part);
  else if (count.status === "finished") await finishCount(tx, count);
  else await applyOpenPart(tx, count, part);

  return { id: count.id, status: count.status };
}
