import { emailSchema } from "@baton/domain";
import type { onRequestHookHandler } from "fastify";
import { z } from "zod";
import type { Api } from "../../server/src/http/api";
import { forbidden, notFound } from "../../server/src/lib/refusal";
import { isFromThisMachine } from "./access";
import type { ConsoleMailer } from "./console-mailer";
import { faultSchema, type FaultSwitch } from "./faults";
import { labelGroups } from "./labels/label-groups";
import { labelsPage } from "./labels/labels-page";
import { switchesPage } from "./switches-page";

const HTML = "text/html; charset=utf-8";

const labelsReplySchema = z.object({
  groups: z.array(
    z.object({
      title: z.string(),
      labels: z.array(z.object({ text: z.string(), caption: z.string() })),
    }),
  ),
});

const loopbackOnly: onRequestHookHandler = (request, _reply, done) => {
  done(isFromThisMachine(request) ? undefined : forbidden("This answers only on localhost."));
};

export function controlRoutes(app: Api, fault: FaultSwitch, mailer: ConsoleMailer): void {
  app.get("/dev", { onRequest: loopbackOnly }, (_request, reply) =>
    reply.type(HTML).send(switchesPage(fault.current)),
  );

  app.put("/dev/faults", { onRequest: loopbackOnly, schema: { body: faultSchema } }, ({ body }) => {
    fault.current = body;
    return body;
  });

  app.get(
    "/dev/codes",
    { onRequest: loopbackOnly, schema: { querystring: z.object({ email: emailSchema }) } },
    ({ query }) => {
      const code = mailer.lastCodeFor(query.email);
      if (!code) throw notFound("No code has been sent to that address.");

      return { code };
    },
  );
}

export function labelRoutes(app: Api): void {
  app.get("/dev/labels", async (_request, reply) =>
    reply.type(HTML).send(labelsPage(await labelGroups(app.store.read))),
  );

  app.get("/dev/labels.json", { schema: { response: { 200: labelsReplySchema } } }, async () => ({
    groups: await labelGroups(app.store.read),
  }));
}
