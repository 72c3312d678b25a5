import { randomUUID } from "node:crypto";
import type { RouteOptions } from "fastify";
import { expect, it } from "vitest";
import { Caller } from "../testing/caller";
import { callsTo } from "../testing/route-table";
import { onPostgres } from "../testing/stores";

const OPEN_TO_ALL = ["GET /health", "HEAD /health", "POST /auth/code", "POST /auth/verify"];

const UNROUTABLE = ["/nowhere", "/headsets/%zz"].map(url => ({
  name: url,
  method: "GET" as const,
  url,
}));

/** Each route's reply, with a token and without. Signing out would end the token for the rest. */
async function everyReply(routes: RouteOptions[], signedIn: Caller, signedOut: Caller) {
  const replies = [];

  for (const { name, method, url } of [...callsTo(routes), ...UNROUTABLE]) {
    for (const caller of name === "POST /auth/sign-out" ? [signedOut] : [signedOut, signedIn]) {
      const { headers } = await caller.inject({ method, url });
      replies.push({ name, headers });
    }
  }

  return replies;
}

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

  it("forbids caching any reply", async ({ routes, keeper, signedOut }) => {
    for (const { name, headers } of await everyReply(routes, keeper, signedOut)) {
      expect(headers["cache-control"], name).toBe("no-store");
    }
  });

  it("gives every reply the server's time", async ({ routes, keeper, signedOut }) => {
    for (const { name, headers } of await everyReply(routes, keeper, signedOut)) {
      expect(headers["baton-time"], name).toMatch(/^\d{4}-.*Z$/);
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
  });

  it("gives a request's limits in the OpenAPI document", async ({ carrier }) => {
    const { body } = await carrier.get("/openapi.json");

    expect(body).toHaveProperty(
      "paths./handoffs.post.requestBody.content.application/json.schema.properties.items.maxItems",
      2000,
    );
  });
});
