import { randomUUID } from "node:crypto";
import { tasksReplySchema } from "@baton/domain";
import { beforeEach, expect, it } from "vitest";
import { A, B, C, D, hoursAgo, letTimePass, party } from "../../testing/inputs";
import { stopsOf } from "../../testing/loans";
import { onBothStores } from "../../testing/stores";
import { ago, HOUR, MINUTE, now } from "../lib/time";

/** A draft from the console, with a task for the carrier. */
async function plan({ operations, store, carrier }, from, to, columns = {}) {
  const { id } = await operations.draftHandoff(party(from), party(to), [carrier]);
  await store.transaction(tx => tx.handoffs.update({ id }, { note: null, ...columns }));

  return { draftId: id };
}

const flagsOf = async manager => (await manager.flagged()).flatMap(record => record.flags);

onBothStores(() => {
  beforeEach(({ stock }) => stock([A, B, C, D]));

  it("tells the assignee a plan's kind, count, model and note", async company => {
    const asked = { expectedCount: 3, model: "VR-5", note: "Ring twice" };
    await plan(company, company.warehouse, company.carrier, asked);

    expect(await stopsOf(company.carrier)).toMatchObject([
      { kind: "pickup", loan: null, ...asked },
    ]);
  });

  it("keeps a short delivery's task for the rest, and closes it with the rest", async company => {
    const { carrier, borrower, manager } = company;
    const named = await plan(company, carrier, borrower, { expectedCount: 3 });

    await carrier.give(borrower, [A, B], named);
    expect(await stopsOf(carrier)).toMatchObject([{ refId: named.draftId, expectedCount: 1 }]);

    await carrier.give(borrower, [C], named);
    expect(await stopsOf(carrier)).toEqual([]);
    expect(await flagsOf(manager)).not.toContain("unlike_plan");
  });

  it.for([
    ["ends short", [A], "that_is_all"],
    ["brings too many", [A, B, C], undefined],
  ])("closes and flags a delivery that %s", async ([, serials, rest], company) => {
    const { carrier, borrower, manager } = company;
    const named = await plan(company, carrier, borrower, { expectedCount: 2 });

    await carrier.give(borrower, serials, { ...named, rest });

    expect(await stopsOf(carrier)).toEqual([]);
    expect(await flagsOf(manager)).toContain("unlike_plan");
  });

  it("flags a delivery of another model", async company => {
    const { carrier, borrower, manager, store } = company;
    await store.transaction(tx => tx.headsets.update({ serial: A }, { model: "VR-4" }));

    await carrier.give(borrower, [A], await plan(company, carrier, borrower, { model: "VR-5" }));

    expect(await flagsOf(manager)).toContain("unlike_plan");
  });

  it("counts both parties' records of one partial handoff once", async company => {
    const { carrier, keeper, warehouse } = company;
    const named = await plan(company, warehouse, carrier, { expectedCount: 4 });

    await keeper.give(carrier, [A, B], named);
    await carrier.take(warehouse, [A, B], named);

    expect(await stopsOf(carrier)).toMatchObject([{ expectedCount: 2, doneSerials: [A, B] }]);
  });

  it("offers a carrier's plan to the warehouse on its other side, and to no other", async company => {
    const { carrier, keeper, farKeeper, warehouse } = company;
    const { draftId } = await plan(company, warehouse, carrier);
    const offeredTo = async person => (await person.read("/tasks", tasksReplySchema)).offeredPlans;

    expect(await offeredTo(keeper)).toMatchObject([
      { refId: draftId, subject: { direction: "give", counterpart: party(carrier) } },
    ]);
    expect([await offeredTo(farKeeper), await offeredTo(carrier)]).toEqual([[], []]);
  });

  it("counts a stop as done at the time of its handoff, whoever recorded it", async company => {
    const { carrier, keeper, warehouse } = company;
    const named = await plan(company, warehouse, carrier);
    const { confirmedAt } = hoursAgo(3);

    await keeper.give(carrier, [A], { ...named, confirmedAt });

    const { doneStops } = await carrier.read("/tasks", tasksReplySchema);
    expect(doneStops).toEqual([{ refId: named.draftId, doneAt: confirmedAt }]);
  });

  it("gives a plan's work back when the other party's record of its handoff is struck", async company => {
    const { carrier, keeper, manager, warehouse } = company;
    const named = await plan(company, warehouse, carrier);
    const clientId = randomUUID();
    await keeper.give(carrier, [A], { clientId });
    await carrier.take(warehouse, [A], named);

    letTimePass(MINUTE);
    await manager.strike({ id: clientId });

    const { tasks, doneStops } = await carrier.read("/tasks", tasksReplySchema);
    expect({ tasks, doneStops }).toMatchObject({
      tasks: [{ refId: named.draftId }],
      doneStops: [],
    });
  });

  it("gives struck work back to its last assignee alone, and lets it be passed on", async company => {
    const { carrier, manager, warehouse, operations } = company;
    const cleo = await operations.hire("Cleo", "carrier");
    const named = { ...(await plan(company, warehouse, carrier)), clientId: randomUUID() };
    const [task] = await carrier.tasks();
    const passOn = (from, to) =>
      manager.write(`/tasks/${task.id}/assignee`, { seenAssigneeId: from.id, assigneeId: to.id });
    await passOn(carrier, cleo);
    await cleo.take(warehouse, [A], named);

    await manager.strike({ id: named.clientId });
    expect([await carrier.tasks(), await cleo.tasks()]).toMatchObject([[], [{ id: task.id }]]);

    await passOn(cleo, carrier);
    expect(await carrier.tasks()).toMatchObject([{ id: task.id, obstacle: null }]);
  });

  it("keeps a collection without a count for later, if the carrier says so", async company => {
    const { carrier, keeper, borrower } = company;
    await keeper.give(borrower, [A, B]);

    await carrier.take(borrower, [A], {
      ...(await plan(company, borrower, carrier)),
      rest: "follows",
    });

    expect(await stopsOf(carrier)).toMatchObject([{ kind: "collection", expectedCount: null }]);
  });

  it("marks missing only what the phone showed and the borrower held", async company => {
    const { carrier, keeper, borrower, store } = company;
    await keeper.give(borrower, [A, B, C]);
    const named = await plan(company, borrower, carrier);

    await carrier.take(borrower, [A], {
      ...named,
      rest: "not_found",
      notFound: [A, B, D, "NEVERSEEN"],
    });

    const missing = (await store.read.headsets.find({})).filter(each => each.missingSince);
    expect(missing).toMatchObject([{ serial: B }]);
    expect(await stopsOf(carrier)).toEqual([]);
  });

  it("keeps a stop that wasn't made open with its reason, until a handoff follows", async company => {
    const { carrier, borrower } = company;
    const named = await plan(company, carrier, borrower, { expectedCount: 2 });
    const attempt = { reason: "Nobody there", attemptedAt: ago(HOUR) };

    await carrier.write(`/stops/${named.draftId}/not-made`, attempt);
    expect(await stopsOf(carrier)).toMatchObject([{ notMade: attempt }]);

    await carrier.give(borrower, [A], named);
    expect(await stopsOf(carrier)).toMatchObject([{ notMade: null }]);
  });

  it("accepts queued work for a plan that was deleted meanwhile", async company => {
    const { carrier, borrower, store } = company;
    const named = await plan(company, carrier, borrower, { expectedCount: 2 });
    await store.transaction(tx => tx.handoffs.delete({ id: named.draftId }));

    const replies = [
      await carrier.write(`/stops/${named.draftId}/not-made`, {
        reason: "Closed",
        attemptedAt: now(),
      }),
      await carrier.give(borrower, [A], named),
    ];

    expect(replies.map(reply => reply.status)).toEqual([200, 200]);
  });
});
