import { expect, it } from "vitest";
import { decisionKindSchema } from "../schemas/damage";
import { reportStatusAfter, statusAfterDecisions } from "./damage-decisions";

it("ends a repair by a return to service or a write-off, and in no other way", () => {
  const ways = decisionKindSchema.options.filter(kind => reportStatusAfter("under_repair", kind));

  expect(ways).toEqual(["write_off", "return_to_service"]);
});

it.each(decisionKindSchema.options)("lets no %s follow a write-off", kind => {
  expect(reportStatusAfter("written_off", kind)).toBeNull();
});

it.each([
  ["warehouse", "in_warehouse"],
  ["staff", "with_carrier"],
  ["borrower", "at_borrower"],
  ["parcel", "in_transit"],
] as const)("gives a mended headset held by a %s the status %s", (heldBy, status) => {
  expect(statusAfterDecisions("under_repair", heldBy, ["dismissed"])).toBe(status);
});

it("doesn't let a dismissal undo another report's repair", () => {
  expect(statusAfterDecisions("under_repair", "warehouse", ["under_repair", "dismissed"])).toBe(
    "under_repair",
  );
});

it("never brings a retired headset back", () => {
  expect(statusAfterDecisions("retired", "warehouse", ["dismissed"])).toBe("retired");
});
