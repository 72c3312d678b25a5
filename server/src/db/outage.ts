import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

export class NoConnectionError extends Error {
  constructor(cause: unknown) {
    super("The database that DATABASE_URL names can't be reached.", { cause });
  }
}

// SQLSTATE classes: connection, sign-in, no such database, deadlock, resources, not ready, shutdown.
const TEMPORARY_ERRORS = /^(08|28|3D|40|53|55|57)/;

/** True when the same request may well succeed later. */
export function isDatabaseAway(error: unknown): boolean {
  if (error instanceof NoConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;

  const { cause } = error;
  return cause instanceof pg.DatabaseError ? TEMPORARY_ERRORS.test(cause.code ?? "") : true;
}
