import type { User } from "@baton/domain";
import type { Transaction, Store } from "../db/store";
import { Refusal } from "../lib/refusal";
import { hashOf, newToken } from "../lib/secrets";
import { ago, DAY, HOUR, now } from "../lib/time";

const LASTS_UNUSED = 30 * DAY;

function hashOfBearer(authorization = ""): string {
  return hashOf(/^Bearer (\S+)$/i.exec(authorization)?.[1] ?? "");
}

export async function startSession(tx: Transaction, userId: string): Promise<string> {
  const token = newToken();
  await tx.sessions.insert({ tokenHash: hashOf(token), userId, lastUsedAt: now() });
  return token;
}

/** The only source of a 401, on which a phone signs its user out. */
export async function authenticate(store: Store, authorization: string | undefined): Promise<User> {
  const tokenHash = hashOfBearer(authorization);
  const session = authorization ? await store.read.findSession(tokenHash) : undefined;

  if (!session || session.lastUsedAt < ago(LASTS_UNUSED)) {
    throw new Refusal(401, { code: "signed_out", message: "You are signed out. Sign in again." });
  }

  // Kept only to the hour, so that most calls write nothing.
  if (session.lastUsedAt < ago(HOUR)) {
    await store.transaction(tx => tx.sessions.update({ tokenHash }, { lastUsedAt: now() }));
  }

  return session.user;
}

export function endSession(store: Store, authorization: string | undefined): Promise<void> {
  return store.transaction(tx => tx.sessions.delete({ tokenHash: hashOfBearer(authorization) }));
}
