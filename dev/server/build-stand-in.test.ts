import { randomUUID } from "node:crypto";
import { SERVER_TIME_HEADER } from "@baton/domain";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { Caller } from "../../server/testing/caller";
import { Operations } from "../../server/testing/operations";
import { buildStandIn } from "./build-stand-in";
import { createMemoryStore } from "./memory-store";

let app, manager, printed;

beforeEach(async () => {
  printed = [];
  app = await buildStandIn(createMemoryStore(), line => printed.push(line));
  manager = await new Operations(app).hire("Mia", "manager");
});

afterEach(async () => {
  app.server.closeAllConnections();
  await app.close();
});

const switchTo = payload => app.inject({ method: "PUT", url: "/dev/faults", payload });

describe("the fault switches", () => {
  it("fail every call until they are switched back", async () => {
    await switchTo({ mode: "fail" });
    expect((await manager.get("/me")).status).toBe(500);

    await switchTo({ mode: "none" });
    expect((await manager.get("/me")).status).toBe(200);
  });

  it("refuse work without saving it, and leave reading and signing in alone", async () => {
    await switchTo({ mode: "refuse" });

    expect(await manager.publish(["keeper"])).toMatchObject({
      status: 422,
      body: { code: "refused" },
    });
    expect(await manager.notices()).toEqual([]);
    expect((await new Caller(app).askForCode(manager.email)).status).toBe(200);
  });

  it("hold a call back, so that a later one overtakes it", async () => {
    await switchTo({ mode: "delay", delaySeconds: 120 });
    const delayed = manager.get("/me").then(() => "delayed");

    await switchTo({ mode: "delay", delaySeconds: 0 });
    const later = manager.get("/me").then(() => "later");

    expect(await Promise.race([delayed, later])).toBe("later");
  });

  it("drop the reply after saving the work", async () => {
    const address = await app.listen({ host: "127.0.0.1", port: 0 });
    const notice = {
      clientId: randomUUID(),
      title: "Gate",
      body: "Shut",
      audienceRoles: ["keeper"],
    };
    await switchTo({ mode: "drop" });

    const call = fetch(`${address}/notices`, {
      method: "POST",
      headers: { authorization: `Bearer ${manager.token}`, "content-type": "application/json" },
      body: JSON.stringify(notice),
    });

    await expect(call).rejects.toThrow("fetch failed");
    expect(await manager.notices()).toMatchObject([{ id: notice.clientId }]);
  });
});

it("prints each code, and gives the last one to a script", async () => {
  const phone = new Caller(app);
  await phone.askForCode(manager.email);
  await phone.askForCode(manager.email);

  const { body } = await phone.get("/dev/codes?email=MIA@example.com");

  expect(printed.at(-1)).toContain(`Code for mia@example.com: ${body.code}`);
  expect((await phone.enterCode(manager.email, body.code)).status).toBe(200);
});

describe.each([
  { url: "/dev" },
  { url: "/dev/codes?email=mia@example.com" },
  { url: "/dev/faults", method: "PUT", payload: { mode: "fail" } },
])("$url", call => {
  it("is closed to other machines", async () => {
    expect((await app.inject({ ...call, remoteAddress: "192.0.2.7" })).statusCode).toBe(403);
  });

  it("is closed to a call that came through a tunnel", async () => {
    expect((await app.inject({ ...call, headers: { host: "tunnel.example" } })).statusCode).toBe(
      403,
    );
  });
});

describe("a browser", () => {
  it("may read the ETag and the server's time from the preview, even of a failure", async () => {
    await switchTo({ mode: "fail" });

    const { headers } = await app.inject({
      url: "/me",
      headers: { origin: "http://localhost:8082" },
    });

    expect(headers).toMatchObject({
      "access-control-allow-origin": "http://localhost:8082",
      "access-control-expose-headers": `etag, ${SERVER_TIME_HEADER}`,
    });
  });

  it("may read nothing from another site", async () => {
    const { headers } = await app.inject({
      url: "/dev",
      headers: { origin: "https://shop.example" },
    });

    expect(headers).not.toHaveProperty("access-control-allow-origin");
  });
});
