import { messageWithCauses } from "../src/lib/error-message";
import { createThrowawayDatabase } from "./throwaway-database";

/** Stops the run with one sentence, rather than letting every test fail on its own. */
export async function setup(): Promise<void> {
  const database = await createThrowawayDatabase().catch((error: unknown) => {
    // Vitest would report an error thrown here under "No test files found".
    console.error(messageWithCauses(error));
    process.exit(1);
  });

  await database.drop();
}
