import type { FastifyInstance } from "fastify";
import { buildApp } from "../../server/src/build-app";
import type { Store } from "../../server/src/db/store";
import { allowPreview } from "./access";
import { createConsoleMailer } from "./console-mailer";
import { controlRoutes, labelRoutes } from "./dev-routes";
import { addFaults } from "./faults";

/** The real server, with codes printed instead of mailed, and the pages under /dev. */
export function buildStandIn(
  store: Store,
  print: (line: string) => void,
): Promise<FastifyInstance> {
  const mailer = createConsoleMailer(print);

  return buildApp({
    store,
    mailer,
    logger: { level: "error", stream: { write: print } },

    async beforeApi(app) {
      await allowPreview(app);
      controlRoutes(app, addFaults(app), mailer);
      labelRoutes(app);
    },
  });
}
