import type { User } from "@baton/domain";
import type { StaffRow } from "../db/schema";
import type { Reader } from "../db/store";
import type { Where } from "../db/table";
import { lookUpNames } from "./names";

export async function findUsers(db: Reader, where: Where<StaffRow>): Promise<User[]> {
  const staff = await db.staffUsers.find(where, { by: ["displayName"] });
  const siteIds = staff.map(person => person.siteId);
  const names = await lookUpNames(db, siteIds);

  return staff.map(({ id, email, displayName, role, siteId }) => {
    return { id, email, displayName, role, siteId, siteName: siteId && names.site(siteId) };
  });
}
