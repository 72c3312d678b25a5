import { randomUUID } from "node:crypto";
import { beforeEach, expect, it } from "vitest";
import type { Person } from "../../testing/person";
import { onBothStores } from "../../testing/stores";

const content = { title: "Dock 2", body: "It is closed.", audienceRoles: ["carrier"] };

onBothStores(() => {
  let path: string;

  function edit(author: Person, changes: object) {
    return author.send("PUT", path, { clientId: randomUUID(), ...content, ...changes });
  }

  beforeEach(async ({ manager }) => {
    const { body } = await manager.write("/notices", content);
    path = `/notices/${body.id}`;
  });

  it("makes an edited notice unread again, and marks it", async ({ carrier, manager }) => {
    await carrier.write(`${path}/read`);

    await edit(manager, { body: "It is open." });

    expect(await carrier.notices()).toMatchObject([{ read: false, editedAt: expect.any(String) }]);
  });

  it("leaves it read and unmarked when only its audience changes", async ({ carrier, manager }) => {
    await carrier.write(`${path}/read`);

    await edit(manager, { audienceRoles: ["carrier", "keeper"] });

    expect(await carrier.notices()).toMatchObject([{ read: true, editedAt: null }]);
  });

  it("leaves it unread when a read of the old text syncs afterwards", async ({
    carrier,
    manager,
  }) => {
    await edit(manager, { title: "Dock 3" });

    await carrier.write(`${path}/read`, { editedAt: null });

    expect(await carrier.notices()).toMatchObject([{ read: false }]);
  });

  it("counts a read of the edited text", async ({ carrier, manager }) => {
    await edit(manager, { title: "Dock 3" });
    const [notice] = await carrier.notices();

    await carrier.write(`${path}/read`, { editedAt: notice?.editedAt });

    expect(await carrier.notices()).toMatchObject([{ read: true }]);
  });
});
