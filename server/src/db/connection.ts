import pg from "pg";
import { NoConnectionError } from "./outage";

/** One connection for one job, outside the server's pool. */
export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });

  await client.connect().catch((cause: unknown) => {
    throw new NoConnectionError(cause);
  });

  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
