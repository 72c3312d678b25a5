import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { Caller } from "../testing/caller";
import { callsTo } from "../testing/route-table";
import { onPostgres } from "../testing/stores";

const OPEN_TO_ALL = ["GET /health", "HEAD /health", "POST /auth/code", "POST /auth/verify"];

onPostgres(() => {
  it.for([undefined, randomUUID()])(
    "answers nothing but sign-in and health without a valid token (%#)",
    async (token, { app, routes }) => {
      const answered = [];

      for (const { name, method, url } of callsTo(routes)) {
        const { statusCode } = await new Caller(app, token).inject({ method, url });
        if (statusCode !== 401) answered.push(name);
      }

      expect(answered).toEqual(OPEN_TO_ALL);
    },
  );

  it("gives every reply the server's time and forbids caching it", async ({
    routes,
    keeper,
    signedOut,
  }) => {
    const strays = ["/nowhere", "/headsets/%zz"].map(url => ({
      name: url,
      method: "GET" as const,
      url,
    }));

    for (const { name, method, url } of [...callsTo(routes), ...strays]) {
      for (const caller of name === "POST /auth/sign-out" ? [signedOut] : [signedOut, keeper]) {
        const { headers } = await caller.inject({ method, url });

        expect(headers["cache-control"], name).toBe("no-store");
        expect(headers["baton-time"], name).toMatch(/^\d{4}-.*Z$/);
      }
    }
  });

  it("describes every route in the OpenAPI document", async ({ routes, carrier }) => {
    const { body } = await carrier.get("/openapi.json");

    for (const { method, url } of routes.filter(route => route.method !== "HEAD")) {
      expect(body).toHaveProperty([
        "paths",
        url.replace(/:(\w+)/g, "{$1}"),
        String(method).toLowerCase(),
        "responses",
      ]);
    }
    expect(body).toHaveProperty(
      "paths./handoffs.post.requestBody.content.application/json.schema.properties.items.maxItems",
      2000,
    );
  });
});
