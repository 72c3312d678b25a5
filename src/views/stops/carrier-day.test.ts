import { held } from "../../../testing/fleet";
import { A, B } from "../../../testing/inputs";
import {
  carriersView,
  dueOn,
  handoffFor,
  LOAN,
  ME,
  stopTask,
  todayAt,
} from "../../../testing/stops";
import { queued } from "../../../testing/work";
import { stopNotMadeWork } from "../../outbox/kinds/stop-not-made";

const pickup = stopTask("pick", "pickup", { expectedCount: 2 });
const delivery = stopTask("deliver", "delivery", { expectedCount: 2, comesAfter: "pick" });
const other = stopTask("other", "delivery", { expectedCount: 2 });

function notMade({ refId }, attemptedAt = todayAt(9)) {
  return queued(stopNotMadeWork(refId, "A stop", { reason: "Closed today", attemptedAt }));
}

function nextOf(tasks, items = []) {
  return carriersView(tasks, items).day.next?.stop.refId;
}

it("puts a pickup before its delivery, even one that is due sooner", () => {
  const overdue = { ...delivery, dueAt: dueOn(9) };

  expect(carriersView([overdue, pickup]).rows.map(row => row.key)).toEqual(["pick", "deliver"]);
});

it("brings up the delivery after a part of its pickup", () => {
  const part = queued(handoffFor(pickup, [A], { rest: "follows" }));

  expect(nextOf([pickup, delivery], [part])).toBe("deliver");
});

it("passes over a delivery whose pickup couldn't be made", () => {
  expect(nextOf([pickup, delivery, other], [notMade(pickup)])).toBe("other");
});

it("comes back to the stop that was tried longest ago", () => {
  const attempts = [notMade(other, todayAt(9)), notMade(pickup, todayAt(11))];

  expect(nextOf([pickup, other], attempts)).toBe("other");
});

it("starts with a stop that couldn't be made yesterday", () => {
  expect(nextOf([pickup, other], [notMade(pickup, todayAt(-5))])).toBe("pick");
});

it.each([
  [17, "other"],
  [18, undefined],
])("takes a stop as next only within a week: one due on March %i", (day, next) => {
  expect(nextOf([{ ...other, dueAt: dueOn(day) }])).toBe(next);
});

it("counts what was done today, sent or not, and what is due by today", () => {
  const doneStops = [
    { refId: "yesterdays", doneAt: todayAt(-5) },
    { refId: "first", doneAt: todayAt(8) },
  ];
  const tasks = [pickup, delivery, { ...other, dueAt: dueOn(11) }];

  const { day } = carriersView(tasks, [queued(handoffFor(pickup, [A, B]))], { doneStops });

  expect(day).toMatchObject({ done: 2, total: 3 });
});

it("doesn't count a refused handoff as done, or offer its stop as next", () => {
  const refusal = { state: "refused", refusal: { message: "Retired." } };

  const { day } = carriersView([other], [queued(handoffFor(other, [A, B]), refusal)]);

  expect(day).toEqual({ done: 0, total: 1, next: undefined });
});

it("brings up a loan's collection while its delivery is still unsent", () => {
  const lending = stopTask("lend", "delivery", { expectedCount: 2, loan: LOAN, opens: "collect" });
  const delivered = queued(handoffFor(lending, [A, B], { loanId: LOAN.id }));

  const { day } = carriersView([lending], [delivered], { groups: [held(ME, [A, B])] });

  expect(day.next.stop).toMatchObject({ refId: "collect", expectedSerials: [A, B] });
});
