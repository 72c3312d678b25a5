import { savedSchema, type Saved } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import type { Api } from "./client";

/** A manager's write. It needs a connection, so it does not go through the outbox. */
export function writeNow(
  api: Api,
  method: "POST" | "PUT" | "DELETE",
  path: string,
  body: object = {},
): Promise<Saved> {
  return api.send(method, path, { clientId: randomUUID(), ...body }, savedSchema);
}
