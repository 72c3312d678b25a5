import etag from "@fastify/etag";
import type { Api } from "./api";

/** For the large replies that a phone keeps a copy of. */
export function withEtags(api: Api, addRoutes: (tagged: Api) => void): void {
  api.register(async (tagged: Api) => {
    // Weak, because the bytes differ with the compression.
    await tagged.register(etag, { weak: true });
    addRoutes(tagged);
  });
}
