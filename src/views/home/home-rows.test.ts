import { fleetOf, held } from "../../../testing/fleet";
import { A, B } from "../../../testing/inputs";
import { DEPOT, handoff, queued } from "../../../testing/work";
import { pendingWorkOf } from "../../outbox/item";
import { canOpen } from "./home-row";
import { homeRows, mostUrgent } from "./home-rows";

function shipmentTask(reference, dueAt = null) {
  const subject = { kind: "shipment", reference, expectedCount: 200, receivedCount: 0 };
  return { id: `task-${reference}`, refId: reference, siteName: "East Depot", dueAt, subject };
}

function reportTask(serial, shipment) {
  return {
    id: serial,
    refId: serial,
    dueAt: null,
    subject: { kind: "report", serial, note: "", shipment },
  };
}

function receipt(reference, more = {}) {
  const work = handoff([A], { kind: "receipt", subjectId: reference, title: reference });
  return { ...work, payload: { ...work.payload, ...more } };
}

const begun = {
  drafts: [{ kind: "receipt", id: "d1", subjectId: "CN-2", title: "CN-2" }],
  pages: { d1: [[{ serial: A }, { serial: B }]] },
};

const refused = { state: "refused", refusal: { message: "Not your warehouse." } };
const tasks = [shipmentTask("CN-1", "2027-01-01T12:00:00Z"), shipmentTask("CN-2")];

function rowsOf(sources) {
  return homeRows({
    tasks,
    items: [],
    drafts: [],
    pages: {},
    packingLists: [],
    pendingWork: pendingWorkOf(sources.items ?? []),
    parcels: [],
    fleet: fleetOf([]),
    stops: [],
    today: new Date(2027, 0, 30),
    ...sources,
  });
}

it("puts the overdue first and the undated last", () => {
  const unsorted = [
    shipmentTask("NONE"),
    shipmentTask("SOON", "2027-02-01T00:00:00Z"),
    shipmentTask("LATE", "2026-01-01T00:00:00Z"),
  ];

  expect(rowsOf({ tasks: unsorted }).map(row => row.title)).toEqual(["LATE", "SOON", "NONE"]);
});

it("counts a serial once that both the draft and a colleague have", () => {
  const packingLists = [
    { id: "CN-2", receipts: [{ receivedByName: "Bo", serials: [B, "VR2K000009"] }] },
  ];

  expect(rowsOf({ ...begun, packingLists })[1].subtitle).toBe("East Depot · 3 of 200");
});

it("doesn't count a headset in stock towards a count-only shipment", () => {
  const packingLists = [{ id: "CN-2", siteId: DEPOT.id, expectedSerials: null, receipts: [] }];
  const fleet = fleetOf([held(DEPOT, [B])]);

  expect(rowsOf({ ...begun, packingLists, fleet })[1].subtitle).toBe("East Depot · 1 of 200");
});

it("keeps a draft whose task a colleague closed", () => {
  expect(rowsOf({ ...begun, tasks: [] })).toMatchObject([
    { section: "Unfinished", link: "/receive/CN-2?draftId=d1" },
  ]);
});

it("leads from a task that was finished offline to the outbox, not back into its flow", () => {
  expect(rowsOf({ items: [queued(receipt("CN-1"))] })[0]).toMatchObject({
    link: "/outbox",
    taskCount: 0,
  });
});

it("hides a task whose work is sent, although the cached list still has it", () => {
  expect(rowsOf({ items: [queued(receipt("CN-1"), { state: "sent" })] })).toMatchObject([
    { title: "CN-2" },
  ]);
});

it("leaves a task open when its queued receipt says that more is to come", () => {
  const rows = rowsOf({ items: [queued(receipt("CN-1", { moreToCome: true }))] });

  expect(rows).toMatchObject([{ link: "/receive/CN-1" }, {}, { section: "Waiting to send" }]);
});

it("shows a refusal's message on its task", () => {
  expect(rowsOf({ items: [queued(receipt("CN-2"), refused)] })[1]).toMatchObject({
    key: "task-CN-2",
    section: "Needs fixing",
    remark: { label: "Not your warehouse." },
  });
});

it("makes one row of the reports from one shipment", () => {
  const shipment = { id: "s1", reference: "CN-1" };
  const reports = [reportTask("R1", shipment), reportTask("R2", null), reportTask("R3", shipment)];

  expect(rowsOf({ tasks: reports }).map(row => row.title)).toEqual(["2 reports from CN-1", "R2"]);
});

it.each([
  ["what is due soonest", {}, "Receive CN-1"],
  ["half-done work before that", begun, "Continue CN-2"],
  [
    "refused work before all else",
    { ...begun, items: [queued(handoff([A]), refused)] },
    'Fix "Give to Canal Clinic"',
  ],
])("proposes %s", (_name, sources, action) => {
  expect(mostUrgent(rowsOf(sources)).action).toBe(action);
});

describe("a task that its assignee can't do", () => {
  const obstacle = "Only a keeper at East Depot can do this.";
  const blocked = task => ({ ...task, obstacle });

  it("says why", () => {
    expect(rowsOf({ tasks: [blocked(tasks[0])] })[0].remark.label).toMatch(obstacle);
  });

  it("isn't proposed although it is due first", () => {
    const rows = rowsOf({ tasks: [blocked(tasks[0]), tasks[1]] });

    expect(mostUrgent(rows).action).toBe("Receive CN-2");
  });

  it("isn't proposed although it was begun", () => {
    expect(mostUrgent(rowsOf({ ...begun, tasks: [blocked(tasks[1])] }))).toBeUndefined();
  });

  it.each([
    ["opens nothing without a draft", {}, "keeper", false],
    ["still opens its draft for a keeper", begun, "keeper", true],
    ["doesn't open a receipt's draft for a carrier", begun, "carrier", false],
  ])("%s", (_name, drafts, role, opens) => {
    const [row] = rowsOf({ ...drafts, tasks: [blocked(tasks[1])] });

    expect(canOpen(row, role)).toBe(opens);
  });

  it("isn't proposed among a shipment's reports", () => {
    const shipment = { id: "s1", reference: "CN-1" };
    const reports = [reportTask("R1", shipment), reportTask("R2", shipment)];

    expect(mostUrgent(rowsOf({ tasks: reports.map(blocked) }))).toBeUndefined();
  });
});

it("leads to the scans for a task's parcel that a colleague has packed", () => {
  const subject = { kind: "parcel", destinationName: "West Depot", plan: {} };

  const rows = rowsOf({
    tasks: [{ id: "t1", refId: "p1", dueAt: null, subject }],
    parcels: [{ id: "p1", status: "packed" }],
    drafts: [{ kind: "parcel", id: "d1", subjectId: "p1" }],
    pages: begun.pages,
  });

  expect(rows).toMatchObject([{ link: "/pack/p1" }]);
});
