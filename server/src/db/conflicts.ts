import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

const DEADLOCK_DETECTED = "40P01";
const UNIQUE_VIOLATION = "23505";

function databaseErrorIn(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

export function isDeadlock(error: unknown): boolean {
  return databaseErrorIn(error)?.code === DEADLOCK_DETECTED;
}

export function isIdTaken(error: unknown): boolean {
  const { code, constraint = "" } = databaseErrorIn(error) ?? {};
  return code === UNIQUE_VIOLATION && constraint.endsWith("_pkey");
}
