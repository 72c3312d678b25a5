import type { Saved, Write } from "@baton/domain";
import type { FastifyRequest } from "fastify";
import type { Reader, Transaction } from "../db/store";
import { type Refusal, refused } from "../lib/refusal";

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

/** Every write goes through here: its work and its reply are stored together, or neither is. */
export function saveOnceAs(call: Call, clientId: string, save: Save): Promise<Saved> {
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

export function saveOnce(request: Call & { body: Write }, save: Save): Promise<Saved> {
  return saveOnceAs(request, request.body.clientId, save);
}
