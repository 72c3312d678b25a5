import type { User } from "@baton/domain";
import type { Transaction, Store } from "../db/store";
import type { Api } from "../http/api";
import { Refusal } from "../lib/refusal";
import { hashOf, newToken } from "../lib/secrets";
import { ago, DAY, HOUR, now } from "../lib/time";

const LASTS_UNUSED = 30 * DAY;

function hashOfBearer(authorization = ""): string {
  return hashOf(/^Bearer (\S+)$/i.exec(authorization)?.[1] ?? "");
}

function hasExpired(session: { lastUsedAt: string }): boolean {
  return session.lastUsedAt < ago(LASTS_UNUSED);
}

async function deleteExpiredSessions(tx: Transaction): Promise<void> {
  const expired = (await tx.sessions.find({})).filter(hasExpired);
  await tx.sessions.delete({ tokenHash: expired.map(session => session.tokenHash) });
}

export async function startSession(tx: Transaction, userId: string): Promise<string> {
  // The table grows only here, so clearing it here needs no timer.
  await deleteExpiredSessions(tx);

  const token = newToken();
  await tx.sessions.insert({ tokenHash: hashOf(token), userId, lastUsedAt: now() });
  return token;
}

/** The only source of a 401, on which a phone signs its user out. */
export async function authenticate(
  { store, maySignIn }: Api,
  authorization: string | undefined,
): Promise<User> {
  const tokenHash = hashOfBearer(authorization);
  const session = authorization ? await store.read.findSession(tokenHash) : undefined;

  if (!session || hasExpired(session) || !maySignIn(session.user.email)) {
    throw new Refusal(401, { code: "signed_out", message: "You are signed out. Sign in again." });
  }

  // Updated at most once an hour, so that most calls write nothing.
  if (session.lastUsedAt < ago(HOUR)) {
    await store.transaction(tx => tx.sessions.update({ tokenHash }, { lastUsedAt: now() }));
  }

  return session.user;
}

export function endSession(store: Store, authorization: string | undefined): Promise<void> {
  return store.transaction(tx => tx.sessions.delete({ tokenHash: hashOfBearer(authorization) }));
}
