import { describe, expect, it } from "vitest";
import { onBothStores } from "../../testing/stores";
import type { Transaction } from "./store";

const writes = {
  update: (tx: Transaction, where: object) =>
    tx.sessions.update(where, { lastUsedAt: "2020-01-01T00:00:00.000Z" }),
  delete: (tx: Transaction, where: object) => tx.sessions.delete(where),
  lock: async (tx: Transaction, where: object) => void (await tx.sessions.lock(where)),
};

onBothStores(() => {
  describe.for(Object.entries(writes))("%s", ([, write]) => {
    it("refuses an undefined condition", async ({ store }) => {
      const attempt = store.transaction(tx => write(tx, { tokenHash: undefined }));

      await expect(attempt).rejects.toThrow("The condition on tokenHash is undefined.");
    });

    it("refuses an undefined condition beside a good one", async ({ store, keeper }) => {
      const attempt = store.transaction(tx =>
        write(tx, { userId: keeper.id, tokenHash: undefined }),
      );

      await expect(attempt).rejects.toThrow("The condition on tokenHash is undefined.");
    });

    it("refuses to run with no condition", async ({ store }) => {
      await expect(store.transaction(tx => write(tx, {}))).rejects.toThrow("needs a condition");
    });
  });

  it("deletes nothing when given an empty list of values", async ({ store, keeper }) => {
    await store.transaction(tx => tx.sessions.delete({ tokenHash: [] }));

    expect(await keeper.get("/me")).toMatchObject({ status: 200 });
  });

  it("gives a table only its reads outside a transaction", ({ store }) => {
    expect(Object.keys(store.read.sessions)).toEqual(["find", "first", "pick", "countBy"]);
  });

  it("has no query that writes outside a transaction", ({ store }) => {
    expect(store.read).not.toHaveProperty("changeHeadsets");
  });
});
