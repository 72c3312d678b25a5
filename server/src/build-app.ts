import compress from "@fastify/compress";
import etag from "@fastify/etag";
import helmet from "@fastify/helmet";
import Fastify, { type FastifyInstance } from "fastify";
import type { Store } from "./db/store";
import { addStandardHeaders, LARGEST_BODY_MB, sendError } from "./http/errors";
import { type LogOptions, OneLinePerRequest, withoutSecrets } from "./http/logging";
import { serializeWithZod } from "./http/serialization";
import { validateWithZod } from "./http/validation";
import { forbidden, notFound } from "./lib/refusal";
import { MINUTE } from "./lib/time";
import type { Mailer } from "./mail/mailer";
import { apiRoutes } from "./routes";

export type AppOptions = {
  store: Store;
  mailer: Mailer;
  /** An address that fails this gets no code, and its tokens don't work. All pass when left out. */
  maySignIn?: (email: string) => boolean;
  /** Silent when left out. */
  logger?: LogOptions | boolean;
  tls?: { cert: Buffer; key: Buffer };
  /** The address of the proxy that ends TLS. What didn't reach it as HTTPS is then refused. */
  trustProxy?: string;
  /** For each account, and for each address before sign-in. */
  requestsPerMinute?: number;
  /** Hooks added here run before the API's own, and routes added here need no token. */
  beforeApi?: (app: FastifyInstance) => Promise<void> | void;
};

// A smaller reply fits in one packet, so compressing it only adds time.
const COMPRESS_FROM_BYTES = 1024;

/** A connection that was busy at shutdown would otherwise be kept alive, and the process with it. */
function hangUpWhenClosing(app: FastifyInstance): void {
  app.addHook("onResponse", (_request, _reply, done) => {
    if (!app.server.listening) app.server.closeIdleConnections();
    done();
  });
}

/** The caller listens, and closes the store after the app. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { store, mailer, logger, tls, trustProxy, requestsPerMinute = 6_000 } = options;

  const app: FastifyInstance = Fastify({
    https: tls ?? null,
    trustProxy,
    logger: logger ? withoutSecrets(logger) : false,
    logController: new OneLinePerRequest(),
    bodyLimit: LARGEST_BODY_MB * 1024 * 1024,
    // Long enough for the largest body to arrive at 50 kbit/s.
    requestTimeout: 15 * MINUTE,
    frameworkErrors: sendError,
  });

  app.decorate("store", store);
  app.decorate("mailer", mailer);
  app.decorate("maySignIn", options.maySignIn ?? (() => true));

  app.removeContentTypeParser("text/plain");
  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializeWithZod);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound("This server has no such call.");
  });

  app.addHook("onRequest", (request, _reply, done) => {
    const inTheClear = trustProxy !== undefined && request.protocol !== "https";
    const needsTls = !request.routeOptions.config.withoutTls;

    done(inTheClear && needsTls ? forbidden("This server answers only over HTTPS.") : undefined);
  });
  app.addHook("onSend", (_request, reply, _payload, done) => {
    addStandardHeaders(reply);
    done();
  });

  hangUpWhenClosing(app);

  await options.beforeApi?.(app);

  await app.register(async api => {
    await api.register(helmet);
    // Phones poll what is on screen. Weak, because the bytes differ with the compression.
    await api.register(etag, { weak: true });
    await api.register(compress, {
      threshold: COMPRESS_FROM_BYTES,
      encodings: ["gzip"],
      globalDecompression: false,
      // Handing a reply this small to another thread takes longer than compressing it.
      syncThreshold: 32 * 1024,
    });
    await api.register(apiRoutes, { requestsPerMinute });
  });

  return app;
}
