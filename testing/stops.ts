// Planned handoffs as a phone sees them, for tests of the pure rules.
import { pendingWorkOf } from "../src/outbox/item";
import { homeRows } from "../src/views/home/home-rows";
import { carrierDay } from "../src/views/stops/carrier-day";
import { withPendingCollections } from "../src/views/stops/pending-collections";
import { viewStops } from "../src/views/stops/stops";
import { fleetOf } from "./fleet";
import { CLINIC, DEPOT, handoff } from "./work";

export const TODAY = new Date(2027, 2, 10);
export const LOAN = { id: "loan-1", number: 1, dueBackOn: "2027-03-10" };
export const ME = { type: "staff", id: "me", name: "Cas", kind: "staff" };

export const todayAt = hour => new Date(2027, 2, 10, hour).toISOString();
export const dueOn = dayOfMarch => `2027-03-${String(dayOfMarch).padStart(2, "0")}T12:00:00.000Z`;

export function stopTask(refId, kind, { dueAt = dueOn(10), ...more } = {}) {
  const { id, name } = kind === "pickup" ? DEPOT : CLINIC;
  const plan = {
    kind,
    expectedCount: null,
    model: null,
    note: null,
    loan: null,
    doneSerials: [],
    lastHandoffAt: null,
    comesAfter: null,
    opens: null,
    notMade: null,
    ...more,
  };
  const sides = {
    direction: kind === "delivery" ? "give" : "receive",
    counterpart: { type: "site", id },
    counterpartName: name,
  };

  return { id: refId, refId, dueAt, siteName: name, subject: { kind: "handoff", ...sides, plan } };
}

export function handoffFor({ refId, subject: { direction, counterpart } }, serials, more = {}) {
  const work = handoff(serials, { movesTo: direction === "give" ? CLINIC : ME });
  const planned = { draftId: refId, direction, counterpart, confirmedAt: todayAt(9) };

  return { ...work, payload: { ...work.payload, ...planned, ...more } };
}

/** What a carrier's phone makes of these tasks and outbox items. */
export function carriersView(fetched, items = [], { groups = [], doneStops = [] } = {}) {
  const pendingWork = pendingWorkOf(items);
  const reply = withPendingCollections(
    { tasks: fetched, offeredPlans: [], doneStops },
    pendingWork,
  );
  const { tasks } = reply;
  const fleet = fleetOf(groups, { unsent: pendingWork });
  const stops = viewStops({ reply, pendingWork, fleet, directory: undefined });

  const nothingElse = { drafts: [], pages: {}, packingLists: [], parcels: [] };
  const rows = homeRows({ ...nothingElse, tasks, items, pendingWork, fleet, stops, today: TODAY });

  return { stops, rows, fleet, day: carrierDay({ rows, stops, reply, today: TODAY }) };
}
