import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { A } from "../../testing/inputs";
import { onBothStores, onPostgres } from "../../testing/stores";

const signature = [
  [
    [10, 20],
    [300, 150],
  ],
  [[500, 400]],
];
const points = count => Array.from({ length: count }, () => [1000, 400]);

onBothStores(() => {
  it("keeps a signature with its handoff, also when that is sent twice", async ({
    stock,
    borrower,
    keeper,
  }) => {
    const clientId = randomUUID();
    await stock([A]);

    await keeper.give(borrower, [A], { clientId, signature });
    const again = await keeper.give(borrower, [A], { clientId, signature });

    expect(again.status).toBe(200);
    expect((await keeper.get(`/moves/${clientId}`)).body.signature).toEqual(signature);
  });
});

onPostgres(() => {
  it("takes 5,000 points, and not one more", async ({ stock, borrower, keeper }) => {
    await stock([A]);

    const tooLong = await keeper.give(borrower, [A], { signature: [points(5_000), points(1)] });
    const longest = await keeper.give(borrower, [A], { signature: [points(5_000)] });

    expect(tooLong.body.message).toBe("A signature can have at most 5,000 points.");
    expect(longest.status).toBe(200);
  });

  it("refuses anything but numbers within the box", async ({ borrower, keeper }) => {
    for (const bad of ["M0 0", [], [[["1", "2"]]], [[[1, 401]]], [[[-1, 2]]], [[[1, 2, 3]]]]) {
      expect((await keeper.give(borrower, [A], { signature: bad })).status).toBe(400);
    }
  });

  it("lets nobody change or delete a signature", async ({ sql, stock, borrower, keeper }) => {
    await stock([A]);
    await keeper.give(borrower, [A], { signature });

    await expect(sql("update signatures set strokes = '[]'")).rejects.toThrow("stay as they are");
    await expect(sql("delete from signatures")).rejects.toThrow("stay as they are");
  });
});
