import { type Headset, limits } from "@baton/domain";
import { holderOf } from "../custody/move";
import type { HeadsetRow } from "../db/schema";
import type { Records } from "../db/store";
import { lookUpNames } from "../directory/names";

const PART_OF_A_SERIAL = /^[A-Z0-9-]*$/;

async function findExactFirst(db: Records, part: string): Promise<HeadsetRow[]> {
  const matches = await db.searchHeadsets(part, limits.searchResults);
  const others = matches.filter(headset => headset.serial !== part);

  // A full page may have cut the exact match off.
  const exact =
    others.length === limits.searchResults
      ? await db.headsets.find({ serial: part })
      : matches.filter(headset => headset.serial === part);

  return [...exact, ...others].slice(0, limits.searchResults);
}

export async function searchHeadsets(db: Records, part: string): Promise<Headset[]> {
  if (!PART_OF_A_SERIAL.test(part)) return [];

  const headsets = await findExactFirst(db, part);
  const holderIds = headsets.map(headset => headset.holderId);
  const names = await lookUpNames(db, holderIds);

  return headsets.map(headset => ({
    ...headset,
    holderName: names.holder(holderOf(headset)).name,
  }));
}
