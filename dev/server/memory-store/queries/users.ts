import type { User } from "@baton/domain";
import type { UserQueries } from "../../../../server/src/db/queries/users";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";

export function userQueries(db: ReadOnlyTables): UserQueries {
  async function activeUsers(): Promise<User[]> {
    const sites = await db.sites.find({});
    const staff = await db.staffUsers.find({ active: true });

    return staff.map(person => ({
      ...person,
      siteName: sites.find(site => site.id === person.siteId)?.name ?? null,
    }));
  }

  return {
    async findActiveUser(email) {
      return (await activeUsers()).find(user => user.email.toLowerCase() === email.toLowerCase());
    },

    async findSession(tokenHash) {
      const session = await db.sessions.first({ tokenHash });
      const user = (await activeUsers()).find(({ id }) => id === session?.userId);
      return session && user && { user, lastUsedAt: session.lastUsedAt };
    },
  };
}
