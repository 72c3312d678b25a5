import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { letTimePass, times } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { HOUR } from "../lib/time";

onBothStores(() => {
  it("shows a notice unread to its audience, read to its author, and to nobody else", async ({
    keeper,
    carrier,
    manager,
  }) => {
    await manager.publish(["carrier"]);

    expect(await carrier.notices()).toMatchObject([
      { title: "Gate code", authorName: "Mia", read: false },
    ]);
    expect(await manager.notices()).toMatchObject([{ read: true }]);
    expect(await keeper.notices()).toEqual([]);
  });

  it("lists the newest first", async ({ carrier, manager }) => {
    await manager.publish(["carrier"], { title: "Older" });
    letTimePass(HOUR);
    await manager.publish(["carrier"], { title: "Newer" });

    expect(await carrier.notices()).toMatchObject([{ title: "Newer" }, { title: "Older" }]);
  });

  it("marks it read for that reader alone, on however many phones", async ({
    keeper,
    carrier,
    manager,
  }) => {
    const { body: notice } = await manager.publish(["carrier", "keeper"]);

    const replies = await times(2, () => carrier.write(`/notices/${notice.id}/read`));

    expect(replies.map(reply => reply.status)).toEqual([200, 200]);
    expect(await carrier.notices()).toMatchObject([{ read: true }]);
    expect(await keeper.notices()).toMatchObject([{ read: false }]);
  });

  it("lets the author re-address it, without failing a read on its way", async ({
    keeper,
    carrier,
    manager,
  }) => {
    const { body: notice } = await manager.publish(["carrier"]);
    const content = {
      title: "Dock <b>2</b>",
      body: "It's closed; use dock 3",
      audienceRoles: ["keeper"],
    };

    await manager.send("PUT", `/notices/${notice.id}`, { clientId: randomUUID(), ...content });

    expect(await keeper.notices()).toMatchObject([content]);
    expect((await carrier.write(`/notices/${notice.id}/read`)).status).toBe(200);
  });

  it("lets the author delete it, without failing a read on its way", async ({
    keeper,
    carrier,
    manager,
  }) => {
    const { body: notice } = await manager.publish(["carrier", "keeper"]);
    await keeper.write(`/notices/${notice.id}/read`);

    await manager.send("DELETE", `/notices/${notice.id}`, { clientId: randomUUID() });

    expect(await keeper.notices()).toEqual([]);
    expect((await carrier.write(`/notices/${notice.id}/read`)).status).toBe(200);
  });

  it("names the limits of title and message", async ({ manager }) => {
    const longTitle = await manager.publish(["keeper"], { title: "x".repeat(81) });
    const longBody = await manager.publish(["keeper"], { body: "x".repeat(2001) });

    expect(longTitle.body.message).toBe("The title can have at most 80 characters.");
    expect(longBody.body.message).toBe("The message can have at most 2,000 characters.");
  });
});
