import { randomUUID } from "node:crypto";
import { problemSchema } from "@baton/domain";
import type { LightMyRequestResponse } from "fastify";
import { expect, it } from "vitest";
import { A, confirmation, itemsOf, manySerials } from "../../testing/inputs";
import { callsTo } from "../../testing/route-table";
import { onPostgres } from "../../testing/stores";

const headers = { "content-type": "application/json" };

/** Every route's schema accepts this, so that one field at a time can be spoiled. */
const wellFormed = {
  startedAt: "2027-01-04T08:00:00Z",
  attemptedAt: "2027-03-01T09:00:00Z",
  borrowerSiteId: randomUUID(),
  warehouseSiteId: randomUUID(),
  carrierId: randomUUID(),
  assigneeId: randomUUID(),
  seenAssigneeId: randomUUID(),
  dueOn: "2027-03-01",
  count: 5,
  deliverOn: "2027-03-01",
  dueBackOn: "2027-03-22",
  ...confirmation(),
  email: "kim@example.com",
  code: "123456",
  items: itemsOf([A]),
  serial: A,
  serials: [A],
  settlements: [{ differenceId: randomUUID(), outcome: "kept" }],
  note: "Cracked lens",
  photoUrls: [`/media/${randomUUID()}`],
  kind: "missing",
  reason: "Not on its shelf",
  decision: "dismiss",
  seenStatus: "open",
  direction: "give",
  counterpart: { type: "site", id: randomUUID() },
  acceptedBy: "Alex Dunn",
  destinationSiteId: randomUUID(),
  cargoCompany: "Swift Cargo",
  trackingNumber: "SC-4471",
  title: "Gate code",
  body: "It changes on Monday.",
  audienceRoles: ["keeper"],
};

function expectRefused(response: LightMyRequestResponse, status: number, what: string) {
  expect(response.statusCode, what).toBe(status);
  expect(problemSchema.parse(response.json()).message, what).toMatch(/^[A-Z].* .*\.$/);
}

onPostgres(() => {
  it("refuses a body that isn't a JSON object, on every route", async ({ routes, keeper }) => {
    for (const { name, method, url } of callsTo(routes).filter(
      call => call.body ?? call.url === "/media",
    )) {
      for (const payload of ["", "{", "null", "[]", '"text"', "7", "{}", '{"__proto__":{}}']) {
        expectRefused(
          await keeper.inject({ method, url, headers, payload }),
          400,
          `${name} ${payload}`,
        );
      }

      const asXml = { method, url, headers: { "content-type": "text/xml" }, payload: "<a/>" };
      expectRefused(await keeper.inject(asXml), 400, name);
    }
  });

  it("refuses an oversized body, on every route", async ({ routes, keeper }) => {
    const payload = JSON.stringify({ note: "x".repeat(6_000_000) });

    for (const { name, method, url } of callsTo(routes).filter(call => call.body)) {
      expectRefused(await keeper.inject({ method, url, headers, payload }), 413, name);
    }
  });

  it("refuses a wrong type or a NUL in any field of any route", async ({ routes, keeper }) => {
    for (const { name, method, url, body } of callsTo(routes)) {
      expect(body?.safeParse(wellFormed).error, name).toBeUndefined();

      for (const field of Object.keys(body?.shape ?? {})) {
        for (const value of ["BAD\0TEXT", "HALF\ud83dPAIR", 1e300, { a: 1 }, [[]], ["BAD\0TEXT"]]) {
          // A tracking number drops its control characters instead.
          if (field === "trackingNumber" && value === "BAD\0TEXT") continue;

          const response = await keeper.inject({
            method,
            url,
            payload: { ...wellFormed, [field]: value },
          });
          expectRefused(response, 400, `${name} ${field}`);
        }
      }
    }
  });

  it("refuses a malformed id or serial in any path", async ({ routes, manager }) => {
    const withParams = routes.filter(route => route.url.includes(":") && route.method !== "HEAD");

    for (const param of ["%00", "%zz", "1'--"]) {
      for (const { name, method, url } of callsTo(withParams, param)) {
        expectRefused(await manager.inject({ method, url, payload: wellFormed }), 400, name);
      }
    }
  });

  it("refuses a malformed query", async ({ routes, manager }) => {
    const cursors = ["%00", "next", `0000-01-01T00:00:00.000Z_${randomUUID()}`];

    for (const { url } of routes.filter(route => route.schema?.querystring)) {
      for (const cursor of cursors) {
        expectRefused(
          await manager.inject({ url: `${url}?cursor=${cursor}&serial=%00&since=%00` }),
          400,
          url,
        );
      }
    }
  });

  it.for([
    { confirmedAt: "2026-02-30T10:00:00Z" },
    { confirmedAt: "0000-01-01T00:00:00Z" },
    { confirmedAt: "2026-02-03T10:00:00" },
    { lat: 90.1 },
    { lng: -181 },
    { accuracyM: -1 },
    { lat: null },
  ])("refuses the impossible %j", async (impossible, { keeper, carrier }) => {
    expect((await keeper.give(carrier, [A], impossible)).status).toBe(400);
  });

  it.for([
    { confirmedAt: "1970-01-01T00:00:00Z" },
    { confirmedAt: "9999-12-31T23:59:59.999999-23:59" },
    { lat: 0, lng: 0, accuracyM: 0 },
    { lat: 5e-324 },
    { acceptedBy: "Zoë 😀 '); --" },
  ])("records the odd but possible %j", async (odd, { stock, keeper, carrier }) => {
    await stock([A]);

    await keeper.give(carrier, [A], odd);

    expect((await keeper.headset(A)).holderName).toBe("Cal");
  });

  it("names every value that isn't a serial", async ({ keeper, carrier }) => {
    expect(await keeper.give(carrier, ["ab!", A, "SHORT"])).toMatchObject({
      status: 400,
      body: { message: "Not a headset serial.", serials: ["ab!", "SHORT"] },
    });
  });

  it("names the limit when there are too many headsets, however many", async ({
    keeper,
    carrier,
  }) => {
    const tooMany = {
      status: 413,
      body: { message: "A handoff can hold at most 2,000 headsets." },
    };

    expect(await keeper.give(carrier, manySerials(2001))).toMatchObject(tooMany);
    expect(await keeper.give(carrier, [], { items: Array(2_000_000).fill(0) })).toMatchObject(
      tooMany,
    );
  });
});
