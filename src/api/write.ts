import { savedSchema, type Saved } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import type { ZodType } from "zod";
import type { Api } from "./client";

type Method = "POST" | "PUT" | "DELETE";

/**
 * Each sign-in's latest write, until it succeeds. Repeating it reuses its clientId, so that a lost
 * reply makes no duplicate. An earlier write's id is never reused: the server would answer from its
 * stored reply, although a write in between may have undone it.
 */
const unanswered = new WeakMap<Api, { request: string; clientId: string }>();

/** Like `writeOnline`, for a write whose reply says more than usual. */
export async function writeOnlineWithReply<Reply>(
  api: Api,
  method: Method,
  path: string,
  body: object,
  replySchema: ZodType<Reply>,
): Promise<Reply> {
  const request = JSON.stringify([method, path, body]);
  const latest = unanswered.get(api);
  const clientId = latest?.request === request ? latest.clientId : randomUUID();
  unanswered.set(api, { request, clientId });

  const reply = await api.send(method, path, { clientId, ...body }, replySchema);

  if (unanswered.get(api)?.clientId === clientId) unanswered.delete(api);
  return reply;
}

/** A manager's write. It needs a connection, so it does not go through the outbox. */
export function writeOnline(
  api: Api,
  method: Method,
  path: string,
  body: object = {},
): Promise<Saved> {
  return writeOnlineWithReply(api, method, path, body, savedSchema);
}
