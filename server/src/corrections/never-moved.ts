import type { SerialList, User } from "@baton/domain";
import { findNeverMoved } from "../custody/corrections";
import type { Reader } from "../db/store";
import { requireManager } from "../directory/permissions";

export async function listNeverMoved(
  db: Reader,
  user: User,
  { serials }: SerialList,
): Promise<SerialList> {
  requireManager(user);

  const neverMoved = await findNeverMoved(db, serials);
  return { serials: serials.filter(serial => neverMoved.has(serial)) };
}
