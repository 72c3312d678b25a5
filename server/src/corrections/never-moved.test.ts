import { expect, it } from "vitest";
import { A, B, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  it("names only the records that are still where they began", async ({
    stock,
    borrower,
    keeper,
    manager,
  }) => {
    await stock([A, B]);
    await keeper.give(borrower, [B]);
    await keeper.take(borrower, [B]);

    const { body } = await manager.post("/corrections/never-moved", { serials: [A, B, X] });

    expect(body).toEqual({ serials: [A] });
  });

  it("answers only a manager", async ({ keeper }) => {
    expect((await keeper.post("/corrections/never-moved", { serials: [A] })).status).toBe(403);
  });
});
