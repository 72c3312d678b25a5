import type pg from "pg";
import { isDemoAddress } from "../../server/src/auth/demo-address";
import { withConnection } from "../../server/src/db/connection";

/** In SQL that any version's tables can answer, since this runs before the migrations. */
async function isInRealUse(client: pg.Client): Promise<boolean> {
  const tables = await client.query("select where to_regclass('staff_users') is not null");
  if (tables.rowCount === 0) return false;

  const { rows: staff } = await client.query<{ email: string }>("select email from staff_users");
  if (staff.length > 0) return staff.some(({ email }) => !isDemoAddress(email));

  // Operations add their sites before their first account. The demo adds both at once.
  const sites = await client.query("select from sites limit 1");
  return sites.rowCount !== 0;
}

export async function refuseRealDatabase(databaseUrl: string): Promise<void> {
  if (!(await withConnection(databaseUrl, isInRealUse))) return;

  throw new Error(
    "The database that DATABASE_URL names has real accounts or sites, and was left untouched. " +
      "The stand-in would serve it without TLS. Name an empty database, or keep the data in " +
      "memory with: DATABASE_URL= npm run dev",
  );
}
