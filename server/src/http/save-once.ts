import type { Saved, Write } from "@baton/domain";
import type { FastifyRequest } from "fastify";
import { isDeadlock, isIdTaken } from "../db/conflicts";
import type { Reader, Transaction } from "../db/store";
import { type Refusal, refused } from "../lib/refusal";

const MOST_TRIES = 3;

type Call = Pick<FastifyRequest, "method" | "url" | "user" | "server">;

type Save = (tx: Transaction) => Promise<Saved>;

export function clientIdReused(): Refusal {
  return refused("client_id_reused", "That clientId was already used for something else.");
}

function nameOf({ method, url }: Call): string {
  return `${method} ${url.replace(/\?.*/, "").toLowerCase()}`;
}

export async function findStoredReply(
  db: Reader,
  call: Call,
  clientId: string,
): Promise<Saved | undefined> {
  const stored = await db.storedReplies.first({ clientId });
  if (!stored) return undefined;

  if (stored.userId !== call.user.id || stored.call !== nameOf(call)) throw clientIdReused();
  return stored.reply;
}

function saveWithReply(call: Call, clientId: string, save: Save): Promise<Saved> {
  return call.server.store.transaction(async tx => {
    // A repeat that arrives while the first is still at work waits here, then finds its reply.
    await tx.advisoryLock(`write ${clientId}`);

    const stored = await findStoredReply(tx, call, clientId);
    if (stored) return stored;

    const reply = await save(tx);
    await tx.storedReplies.insert({ clientId, userId: call.user.id, call: nameOf(call), reply });
    return reply;
  });
}

/** Every write goes through here: its work and its reply are stored together, or neither is. */
export async function saveOnceAs(call: Call, clientId: string, save: Save): Promise<Saved> {
  for (let tries = 1; ; tries++) {
    try {
      return await saveWithReply(call, clientId, save);
    } catch (error) {
      // A new record takes its clientId as its id, which one of the server's own records may have.
      if (isIdTaken(error)) throw clientIdReused();
      // A move learns only midway which parcels and loans it changes, so two can lock them in
      // opposite orders. PostgreSQL then undoes one, which can simply run again.
      if (!isDeadlock(error) || tries === MOST_TRIES) throw error;
    }
  }
}

export function saveOnce(request: Call & { body: Write }, save: Save): Promise<Saved> {
  return saveOnceAs(request, request.body.clientId, save);
}
