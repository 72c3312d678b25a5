import { held } from "../../../testing/fleet";
import { A, B, C, D } from "../../../testing/inputs";
import { carriersView, handoffFor, LOAN, ME, stopTask, todayAt } from "../../../testing/stops";
import { CLINIC, queued } from "../../../testing/work";

function stopAfter(task, work = [], groups = []) {
  const items = work.map(each => queued(each));
  return carriersView([task], items, { groups }).stops[0];
}

describe("a delivery of three, with unsent work", () => {
  const delivery = stopTask("deliver", "delivery", { expectedCount: 3 });

  it("expects the rest after a part", () => {
    const stop = stopAfter(delivery, [handoffFor(delivery, [A, B], { rest: "follows" })]);

    expect(stop).toMatchObject({ expectedCount: 1, isDone: false });
  });

  it("is done once its parts add up", () => {
    const parts = [handoffFor(delivery, [A, B], { rest: "follows" }), handoffFor(delivery, [C])];

    expect(stopAfter(delivery, parts).isDone).toBe(true);
  });

  it("is done when that is all", () => {
    const part = handoffFor(delivery, [A], { rest: "that_is_all" });

    expect(stopAfter(delivery, [part]).isDone).toBe(true);
  });

  it("stays a task when a refused headset was taken off a full handoff", () => {
    const { rows } = carriersView([delivery], [queued(handoffFor(delivery, [A, B]))]);

    expect(rows[0]).toMatchObject({ state: "to_do", stop: { expectedCount: 1 } });
  });
});

it("counts a part once when the server has it, but its reply was lost", () => {
  const delivery = stopTask("deliver", "delivery", { expectedCount: 1, doneSerials: [A, B] });

  const stop = stopAfter(delivery, [handoffFor(delivery, [A, B], { rest: "follows" })]);

  expect(stop).toMatchObject({ expectedCount: 1, isDone: false });
});

it("drops a pickup once its delivery is done", () => {
  const pickup = stopTask("pick", "pickup", { expectedCount: 1 });
  const delivery = stopTask("deliver", "delivery", { expectedCount: 1, comesAfter: "pick" });

  const { rows } = carriersView([pickup, delivery], [queued(handoffFor(delivery, [A]))]);

  expect(rows).toMatchObject([{ section: "Waiting to send" }]);
});

describe("a loan's collection", () => {
  const collection = stopTask("collect", "collection", { expectedCount: 2, loan: LOAN });
  const lent = held(CLINIC, [A, B], { loanId: LOAN.id });

  it("expects its own headsets, less the missing", () => {
    const missing = held(CLINIC, [C], { loanId: LOAN.id, missingSince: todayAt(8) });

    const stop = stopAfter(collection, [], [lent, missing, held(CLINIC, [D])]);

    expect(stop.expectedSerials).toEqual([A, B]);
  });

  it("follows a swap that is not sent yet", () => {
    const delivery = stopTask("none", "delivery");
    const swap = [
      handoffFor(collection, [A], { draftId: undefined }),
      handoffFor(delivery, [C], { draftId: undefined, loanId: LOAN.id }),
    ];

    expect(stopAfter(collection, swap, [lent, held(ME, [C])]).expectedSerials).toEqual([B, C]);
  });

  it("is done when the rest can't be found, and marks them missing", () => {
    const short = handoffFor(collection, [A], { rest: "not_found", notFound: [B] });

    const { stops, fleet } = carriersView([collection], [queued(short)], { groups: [lent] });

    expect([stops[0].isDone, fleet.isMissing(B)]).toEqual([true, true]);
  });

  it("stays open when the count is reached with another headset", () => {
    const mixed = handoffFor(collection, [A, D], { rest: "follows" });

    const stop = stopAfter(collection, [mixed], [lent, held(CLINIC, [D])]);

    expect(stop).toMatchObject({ isDone: false, expectedSerials: [B] });
  });

  it("is done when an unplanned handoff brought all of it back", () => {
    const unplanned = handoffFor(collection, [A, B], { draftId: undefined });

    expect(stopAfter(collection, [unplanned], [lent]).isDone).toBe(true);
  });

  it("goes by the task's count on a phone that has no copy of the fleet", () => {
    expect(stopAfter(collection)).toMatchObject({ isDone: false, expectedCount: 2 });
  });
});

describe("a collection without a loan", () => {
  const groups = [held(CLINIC, [A, B, C])];

  it("expects all that the borrower holds", () => {
    const stop = stopAfter(stopTask("collect", "collection"), [], groups);

    expect(stop).toMatchObject({ expectedCount: 3, expectedSerials: [A, B, C] });
  });

  it("names no headsets when it is for only some of them", () => {
    const stop = stopAfter(stopTask("collect", "collection", { expectedCount: 2 }), [], groups);

    expect([stop.expectedCount, stop.expectedSerials]).toEqual([2, undefined]);
  });
});
