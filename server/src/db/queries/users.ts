import type { User } from "@baton/domain";
import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../postgres-table";
import { sessions, sites, staffUsers } from "../schema";

export type UserQueries = {
  findActiveUser(email: string): Promise<User | undefined>;
  /** A deactivated account's sessions are not found. */
  findSession(tokenHash: string): Promise<{ user: User; lastUsedAt: string } | undefined>;
};

const user = {
  id: staffUsers.id,
  email: staffUsers.email,
  displayName: staffUsers.displayName,
  role: staffUsers.role,
  siteId: staffUsers.siteId,
  siteName: sites.name,
};

export function userQueries(db: Database): UserQueries {
  // Prepared, since it runs on every request.
  const session = db
    .select({ user, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(staffUsers, eq(staffUsers.id, sessions.userId))
    .leftJoin(sites, eq(sites.id, staffUsers.siteId))
    .where(and(eq(sessions.tokenHash, sql.placeholder("tokenHash")), staffUsers.active))
    .prepare("session");

  return {
    async findActiveUser(email) {
      const [found] = await db
        .select(user)
        .from(staffUsers)
        .leftJoin(sites, eq(sites.id, staffUsers.siteId))
        .where(and(sql`lower(${staffUsers.email}) = lower(${email})`, staffUsers.active));

      return found;
    },

    async findSession(tokenHash) {
      const [found] = await session.execute({ tokenHash });
      return found;
    },
  };
}
