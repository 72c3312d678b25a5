import rateLimit from "@fastify/rate-limit";
import { formatCount } from "@baton/domain";
import { attentionRoutes } from "./attention/routes";
import { authRoutes } from "./auth/routes";
import { authenticate } from "./auth/sessions";
import { correctionRoutes } from "./corrections/routes";
import { countRoutes } from "./counts/routes";
import { damageRoutes } from "./damage/routes";
import { directoryRoutes } from "./directory/routes";
import { flagRoutes } from "./flags/routes";
import { handoffRoutes } from "./handoffs/routes";
import { headsetRoutes } from "./headsets/routes";
import type { Api } from "./http/api";
import { publishOpenApi } from "./http/openapi";
import { tooOften } from "./lib/refusal";
import { MINUTE } from "./lib/time";
import { loanRoutes } from "./loans/routes";
import { mediaRoutes } from "./media/routes";
import { noticeRoutes } from "./notices/routes";
import { parcelRoutes } from "./parcels/routes";
import { recordRoutes } from "./records/routes";
import { shipmentRoutes } from "./shipments/routes";
import { taskRoutes } from "./tasks/routes";

/** Every route in here needs a token, unless its config says `withoutToken`. */
export async function apiRoutes(api: Api, options: { requestsPerMinute: number }): Promise<void> {
  api.decorateRequest("user");
  api.addHook("onRequest", async request => {
    if (request.routeOptions.config.withoutToken) return;
    request.user = await authenticate(api, request.headers.authorization);
  });

  await api.register(rateLimit, {
    max: options.requestsPerMinute,
    timeWindow: MINUTE,
    // By account where there is one, since a whole warehouse shares one address.
    keyGenerator: request =>
      request.routeOptions.config.withoutToken ? request.ip : request.user.id,
    errorResponseBuilder: (_request, { max }) =>
      tooOften(
        "too_many_requests",
        `That is over ${formatCount(max)} requests in a minute. Wait a little.`,
      ),
  });
  await publishOpenApi(api);

  // A load balancer checks each process directly, without passing through the proxy's TLS.
  const forLoadBalancers = { withoutToken: true, withoutTls: true, rateLimit: false } as const;
  api.get("/health", { config: forLoadBalancers }, async () => {
    await api.store.read.sites.first({});
    return { status: "ok" };
  });

  authRoutes(api);
  directoryRoutes(api);
  taskRoutes(api);
  attentionRoutes(api);
  shipmentRoutes(api);
  headsetRoutes(api);
  damageRoutes(api);
  handoffRoutes(api);
  parcelRoutes(api);
  loanRoutes(api);
  noticeRoutes(api);
  recordRoutes(api);
  flagRoutes(api);
  correctionRoutes(api);
  countRoutes(api);
  await api.register(mediaRoutes);
}
