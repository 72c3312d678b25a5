import { beforeEach, describe, expect, it } from "vitest";
import { A, B } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  let lens: { id: string };
  let strap: { id: string };

  beforeEach(async ({ stock, keeper }) => {
    await stock([A, B]);
    lens = await keeper.report(A);
    strap = await keeper.report(A);
  });

  describe("with two repairs", () => {
    beforeEach(async ({ manager }) => {
      await manager.decide(lens, "repair");
      await manager.decide(strap, "repair");
    });

    it("answers the end of one with a headset that is still under repair", async ({ manager }) => {
      const { body } = await manager.decide(lens, "return_to_service");

      expect(body.headsetStatus).toBe("under_repair");
    });

    it("returns the headset to service when the last one ends", async ({ manager }) => {
      await manager.decide(lens, "return_to_service");
      await manager.decide(strap, "return_to_service");

      expect((await manager.headset(A)).status).toBe("in_warehouse");
    });

    it("keeps on record that the other repair went on when the first ended", async ({
      manager,
    }) => {
      await manager.decide(lens, "return_to_service");
      await manager.decide(strap, "return_to_service");

      expect((await manager.review(lens)).decisions.at(-1)?.otherReport).toBe("under_repair");
      expect((await manager.review(strap)).decisions.at(-1)?.otherReport).toBeNull();
    });
  });

  describe("a write-off", () => {
    it("closes another open report, and says that it did", async ({ manager }) => {
      await manager.decide(lens, "write_off");

      expect(await manager.review(strap)).toMatchObject({
        status: "written_off",
        decisions: [{ kind: "write_off", decidedByName: "Mia", otherReport: "written_off" }],
      });
    });

    it("closes the tasks of that headset's reports alone", async ({ keeper, manager }) => {
      const onAnother = await keeper.report(B);

      await manager.decide(lens, "write_off");

      expect(await manager.tasks()).toMatchObject([{ refId: onAnother.id }]);
    });

    it("ends another report's repair, so that it can't return to service", async ({ manager }) => {
      await manager.decide(strap, "repair");
      await manager.decide(lens, "write_off");

      expect(await manager.decide(strap, "return_to_service")).toMatchObject({
        status: 422,
        body: { message: "Mia has already written this headset off." },
      });
    });

    it("closes a report that syncs after it", async ({ carrier, manager }) => {
      await manager.decide(lens, "write_off");

      expect((await carrier.report(A)).status).toBe("written_off");
      expect(await manager.tasks()).toEqual([]);
    });

    it("stands once when two managers each write off a report at once", async ({
      operations,
      manager,
    }) => {
      const colleague = await operations.hire("Max", "manager");

      const replies = await Promise.all([
        manager.decide(lens, "write_off"),
        colleague.decide(strap, "write_off"),
      ]);

      expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
    });
  });
});
