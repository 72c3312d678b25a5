import { savedSchema, type Saved } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import { memoize } from "../lib/memoize";
import type { Api } from "./client";

// A write keeps its clientId until it succeeds, so that trying again after a lost reply is safe.
const unansweredIds = memoize<Api, Map<string, string>>(() => new Map());

/** A manager's write. It needs a connection, so it does not go through the outbox. */
export async function writeOnline(
  api: Api,
  method: "POST" | "PUT" | "DELETE",
  path: string,
  body: object = {},
): Promise<Saved> {
  const request = JSON.stringify([method, path, body]);
  const clientId = unansweredIds(api).get(request) ?? randomUUID();
  unansweredIds(api).set(request, clientId);

  const saved = await api.send(method, path, { clientId, ...body }, savedSchema);
  unansweredIds(api).clear();
  return saved;
}
