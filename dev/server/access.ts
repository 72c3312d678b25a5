import { SERVER_TIME_HEADER } from "@baton/domain";
import cors from "@fastify/cors";
import type { FastifyInstance, FastifyRequest } from "fastify";

const LOOPBACK = /^(localhost|\[?::1\]?|(::ffff:)?127(\.\d+){3})$/;

/** The name is checked too, since a tunnel or proxy makes any caller's address look local. */
export function isFromThisMachine({ ip, hostname }: FastifyRequest): boolean {
  return LOOPBACK.test(ip) && LOOPBACK.test(hostname);
}

/** The preview is another port of the same host. Other sites must not read the codes. */
function isFromPreview({ headers: { origin = "" }, hostname }: FastifyRequest): boolean {
  if (!URL.canParse(origin)) return false;

  const page = new URL(origin).hostname;
  return page === hostname || LOOPBACK.test(page);
}

export async function allowPreview(app: FastifyInstance): Promise<void> {
  await app.register(cors, {
    delegator: (request: FastifyRequest) =>
      Promise.resolve({
        origin: isFromPreview(request),
        methods: ["GET", "POST", "PUT", "DELETE"],
        exposedHeaders: ["etag", SERVER_TIME_HEADER],
      }),
  });
}
