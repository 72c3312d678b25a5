import { expect, it } from "vitest";
import { obstacleToMove, refusalOf } from "./refusals";

it("stops a serial that was never received", () => {
  expect(obstacleToMove(undefined, "staff")).toBe("never_received");
});

it("stops a retired headset even on its way to a warehouse", () => {
  expect(obstacleToMove("retired", "warehouse")).toBe("retired");
});

it("lets a headset under repair go to a warehouse only", () => {
  expect(obstacleToMove("under_repair", "warehouse")).toBeNull();
  expect(obstacleToMove("under_repair", "staff")).toBe("under_repair");
  expect(obstacleToMove("under_repair", "borrower")).toBe("under_repair");
});

it("says each reason once, with its serials", () => {
  const { message } = refusalOf([
    { serial: "UNIT-1", obstacle: "never_received" },
    { serial: "UNIT-2", obstacle: "in_another_parcel" },
    { serial: "UNIT-3", obstacle: "never_received" },
  ]);

  expect(message).toBe("Never received: UNIT-1, UNIT-3. Already in another parcel: UNIT-2.");
});

it("shortens a long sentence but still lists every serial", () => {
  const serials = Array.from({ length: 25 }, (_, index) => `UNIT-${index}`);

  const refusal = refusalOf(serials.map(serial => ({ serial, obstacle: "retired" })));

  expect(refusal.message).toMatch(/UNIT-9 and 15 more\.$/);
  expect(refusal.serials).toEqual(serials);
});
