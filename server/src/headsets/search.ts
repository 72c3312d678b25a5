import { type Headset, limits } from "@baton/domain";
import { holderOf } from "../custody/move";
import type { HeadsetRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";

const PART_OF_A_SERIAL = /^[A-Z0-9-]*$/;

/** Serials that start with the text come first, so an exact match leads. */
async function findMatches(db: Reader, part: string): Promise<HeadsetRow[]> {
  const limit = limits.searchResults;

  const onwards = await db.headsets.find({ serial: { atLeast: part } }, { by: ["serial"], limit });
  const starting = onwards.filter(headset => headset.serial.startsWith(part));
  if (starting.length === limit) return starting;

  const containing = await db.searchHeadsets(part, limit);
  const others = containing
    .filter(headset => !headset.serial.startsWith(part))
    .sort((one, other) => (one.serial < other.serial ? -1 : 1));

  return [...starting, ...others].slice(0, limit);
}

export async function searchHeadsets(db: Reader, part: string): Promise<Headset[]> {
  if (!PART_OF_A_SERIAL.test(part)) return [];

  const headsets = await findMatches(db, part);
  const holderIds = headsets.map(headset => headset.holderId);
  const names = await lookUpNames(db, holderIds);

  return headsets.map(headset => ({
    ...headset,
    holderName: names.holder(holderOf(headset)).name,
  }));
}
