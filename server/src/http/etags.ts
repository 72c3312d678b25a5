import type { FastifyReply } from "fastify";
import { hashOf } from "../lib/secrets";

/**
 * For a polled reply that is costly to build. Any other gets its ETag from its own text.
 *
 * The fingerprint is read first. A change in between then costs one needless download, where the
 * other order would leave the phone with an old answer under a current tag.
 */
export async function sendIfChanged(
  reply: FastifyReply,
  fingerprint: string,
  build: () => Promise<object>,
): Promise<void> {
  const etag = `W/"${hashOf(fingerprint)}"`;
  if (reply.request.headers["if-none-match"] === etag)
    return reply.header("etag", etag).code(304).send();

  const body = await build();
  return reply.header("etag", etag).send(body);
}
