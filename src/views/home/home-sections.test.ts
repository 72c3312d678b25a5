import { carriersView, dueOn, stopTask, TODAY } from "../../../testing/stops";
import { mostUrgent } from "./home-rows";
import { homeSections } from "./home-sections";

function shipmentTask(reference, dueAt) {
  const subject = { kind: "shipment", reference, expectedCount: 5, receivedCount: 0 };
  return { id: reference, refId: reference, dueAt, subject };
}

it("puts every overdue task above the others, and keeps them by type", () => {
  const { rows } = carriersView([
    shipmentTask("CN-NEXT-WEEK", dueOn(16)),
    shipmentTask("CN-LATE", dueOn(8)),
    stopTask("late", "delivery", { dueAt: dueOn(9) }),
    stopTask("today", "delivery"),
  ]);

  expect(homeSections(rows, TODAY).map(({ title, aside }) => `${title} ${aside}`)).toEqual([
    "Receive shipment 1 overdue",
    "Handoff 2",
    "Receive shipment 1",
  ]);
});

it("gives the main button to an undated task rather than one due in over a week", () => {
  const { rows } = carriersView([shipmentTask("CN-LATER", dueOn(18)), shipmentTask("CN-1", null)]);

  expect(mostUrgent(rows).action).toBe("Receive CN-1");
});
