import { expect, it } from "vitest";
import { Caller } from "../testing/caller";
import { manySerials, times } from "../testing/inputs";
import { onPostgres } from "../testing/stores";
import { buildApp } from "./build-app";

onPostgres(() => {
  it("compresses a large reply", async ({ stock, keeper }) => {
    await stock(manySerials(1_000));

    const { headers } = await keeper.inject({
      url: "/fleet",
      headers: { "accept-encoding": "gzip" },
    });

    expect(headers["content-encoding"]).toBe("gzip");
  });

  it("slows one busy account without troubling others at its address", async ({
    store,
    mailbox,
    keeper,
    carrier,
  }) => {
    const app = await buildApp({ store, mailer: mailbox, requestsPerMinute: 3 });
    const busy = new Caller(app, keeper.token);
    await times(3, () => busy.get("/me"));

    expect(await busy.get("/tasks")).toMatchObject({
      status: 429,
      body: { code: "too_many_requests" },
    });
    expect((await new Caller(app, carrier.token).get("/me")).status).toBe(200);
    expect((await new Caller(app).askForCode(carrier.email)).status).toBe(200);
  });

  it("believes only its own proxy that a request came over HTTPS", async ({
    store,
    mailbox,
    keeper,
  }) => {
    const app = await buildApp({ store, mailer: mailbox, trustProxy: "192.0.2.1" });
    const statusFrom = async (remoteAddress: string, protocol: string) =>
      (
        await new Caller(app, keeper.token).inject({
          url: "/me",
          remoteAddress,
          headers: { "x-forwarded-proto": protocol },
        })
      ).statusCode;

    expect(await statusFrom("192.0.2.1", "https")).toBe(200);
    expect(await statusFrom("192.0.2.1", "http")).toBe(403);
    expect(await statusFrom("192.0.2.99", "https")).toBe(403);
  });

  it("answers a load balancer's plain health check behind a proxy", async ({ store, mailbox }) => {
    const app = await buildApp({ store, mailer: mailbox, trustProxy: "192.0.2.1" });

    expect((await app.inject("/health")).statusCode).toBe(200);
  });

  it("runs a hook that is handed in before it checks the token", async ({ store, mailbox }) => {
    const app = await buildApp({
      store,
      mailer: mailbox,
      beforeApi: root =>
        void root.addHook("onRequest", async (_request, reply) => reply.code(503).send()),
    });

    expect((await app.inject("/tasks")).statusCode).toBe(503);
  });
});
