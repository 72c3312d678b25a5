import { createThrowawayDatabase } from "./throwaway-database";

/** Stops the run with one sentence, rather than letting every test fail on its own. */
export async function setup(): Promise<void> {
  const database = await createThrowawayDatabase();
  await database.drop();
}
