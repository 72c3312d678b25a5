import { screen } from "@testing-library/react-native";
import { launch, openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { acceptAsBorrower, acceptWithCode, startHandoff } from "../../../testing/flows";
import { A, B, C, D } from "../../../testing/inputs";
import { eventually, moment, scan, see, seeNo, tap, type } from "../../../testing/user";
import { dayOf, daysAfter } from "../../views/days";

let company;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B, C, D]);
});

function lend(count, more = {}) {
  const today = dayOf(new Date());

  return company.manager.post("/loans", {
    borrowerSiteId: company.clinic.id,
    warehouseSiteId: company.east.id,
    carrierId: company.carrier.id,
    count,
    deliverOn: today,
    dueBackOn: daysAfter(today, 30),
    ...more,
  });
}

async function planOf(kind) {
  const tasks = await company.carrier.tasks();
  return { draftId: tasks.find(task => task.subject.plan.kind === kind).refId };
}

async function lendAndPickUp(serials, more = {}) {
  const loan = await lend(serials.length, more);
  await company.keeper.give(serials, company.carrier, await planOf("pickup"));
  return loan;
}

function addSchool() {
  const place = { city: "Gouda", lat: 52, lng: 4.7 };
  return company.insert("sites", { name: "Mill School", kind: "borrower", ...place });
}

function seeProgress(words) {
  return eventually(() => screen.getByLabelText(new RegExp(`^Stops today.*: ${words}$`)));
}

it("shows where to go, whom to ask for and what to do, and calls them", async () => {
  await company.sql(
    "update sites set address = '4 Lock Lane', contact_name = 'Dana Reyes', contact_phone = '015 555 0100' where kind = 'borrower'",
  );
  await lendAndPickUp([A, B], { note: "Side door" });
  const phone = await openAs(company, company.carrier);

  await see("4 Lock Lane, Delft · Dana Reyes");
  await see("Deliver 2 headsets");
  await see("Side door");
  await tap("Call");

  expect(phone.dialled).toEqual(["015 555 0100"]);
});

it("takes three taps, the scans and a name for a delivery", async () => {
  await lendAndPickUp([A, B]);
  const phone = await openAs(company, company.carrier);

  await tap("Scan and hand over");
  await scan(phone, A, B);
  await tap("Review and confirm");
  await type("Contact's name", "Dana Reyes");
  await tap("Confirm");

  await see("2 headsets handed over");
  await see("Sent");
});

it("closes the carrier's pickup when the keeper records it through New handoff", async () => {
  await lend(2);
  const phone = await openAs(company, company.keeper);

  await startHandoff("Give", "Cas Visser");
  await tap("Give 2 headsets");
  await scan(phone, A, B);
  await tap("Review and confirm");
  await acceptWithCode(company, company.carrier);
  await tap("Confirm");
  await see("Sent");

  expect(await company.carrier.tasks()).toMatchObject([
    { subject: { plan: { kind: "delivery" } } },
  ]);
});

it("goes on from Home with a planned handoff that was begun through New handoff", async () => {
  await lend(2);
  const phone = await openAs(company, company.carrier);
  await startHandoff("Receive", "Kim Bakker");
  await tap("Pick up 2 headsets");
  await scan(phone, A);

  launch(phone);
  await tap("Continue scanning");

  await see("Scanned 1");
});

it("opens the next stop from the closing screen", async () => {
  await lend(1);
  const phone = await openAs(company, company.carrier);
  await tap("Scan and take");
  await scan(phone, A);
  await tap("Review and confirm");
  await acceptWithCode(company, company.keeper);
  await tap("Confirm");
  await see("1 headset received");

  await tap("Scan and hand over");

  await see("Deliver to Canal Clinic");
});

it("keeps a delivery on its loan when a manager cancels that during the scanning", async () => {
  const loan = await lendAndPickUp([A]);
  const phone = await openAs(company, company.carrier);
  await tap("Scan and hand over");
  await scan(phone, A);

  await company.manager.post(`/loans/${loan.id}/cancel`);
  await tap("Review and confirm");
  await see(/^This stop is no longer open/);
  await acceptAsBorrower();
  await see("Sent");

  expect(await company.manager.get(`/loans/${loan.id}`)).toMatchObject({ outSerials: [A] });
});

it("flags a short delivery when that is all", async () => {
  await lendAndPickUp([A, B]);
  const phone = await openAs(company, company.carrier);
  await tap("Scan and hand over");
  await scan(phone, A);
  await tap("Review and confirm");

  await tap("That is all");
  await acceptAsBorrower();
  await see("Sent");

  expect((await company.manager.get("/tasks")).flagged.flags).toContain("unlike_plan");
});

it("takes a reason for a stop that can't be made without signal, and brings up the next", async () => {
  await lendAndPickUp([A], { borrowerSiteId: (await addSchool()).id });
  await lend(2);
  const phone = await openAs(company, company.carrier);
  phone.setSignal(false);

  await tap("Couldn't do it");
  await tap("Another reason");
  await type("Reason", "Gate is blocked");
  await tap("Tell the managers");

  await see("Scan and hand over");
  await see(/^Not made today .*: Gate is blocked$/);
  phone.setSignal(true);
  await eventually(async () =>
    expect(await company.sql("select reason from stops_not_made")).toEqual([
      { reason: "Gate is blocked" },
    ]),
  );
});

it("does a pickup, two deliveries and a collection without signal, and syncs them once", async () => {
  const school = await addSchool();
  await lendAndPickUp([D], { borrowerSiteId: school.id, dueBackOn: dayOf(new Date()) });
  await company.carrier.give([D], school, await planOf("delivery"));
  const loan = await lend(3);
  const phone = await openAs(company, company.carrier);
  // The cache reaches the disk within a second.
  await moment(1_200);
  phone.setSignal(false);

  async function handOverAndRestart(serials, progress) {
    await scan(phone, ...serials);
    await tap("Review and confirm");
    await acceptAsBorrower();
    await see("Saved on this phone");
    launch(phone);
    await seeProgress(progress);
  }

  await tap("Scan and take");
  await scan(phone, A, B, C);
  await tap("Review and confirm");
  await tap(/^Accept by name/);
  await type(/^Their name/, "Kim Bakker");
  await tap("Confirm");
  await see(/^Next stop/);
  launch(phone);
  await seeProgress("3 of 5 done");

  await tap("Scan and hand over");
  await handOverAndRestart([A, B], "3 of 5 done");
  await tap("Scan and take");
  await handOverAndRestart([D], "4 of 5 done");
  await see("Deliver 1 headset");
  await tap("Scan and hand over");
  await handOverAndRestart([C], "5 of 5 done");

  phone.calls = [];
  phone.setSignal(true);
  await see("Later");
  await seeNo("Waiting to send");

  await seeProgress("5 of 5 done");
  expect(phone.callsTo("/handoffs")).toHaveLength(4);
  expect((await company.manager.get(`/loans/${loan.id}`)).outSerials).toEqual([A, B, C]);
  expect((await company.headsets()).at(-1)).toMatchObject({ serial: D, status: "with_carrier" });
}, 180_000);

it("says that a stop is gone when it was cancelled just before it was opened", async () => {
  const loan = await lend(2);
  await openAs(company, company.carrier);
  await see("Pick up 2 headsets");

  await company.manager.post(`/loans/${loan.id}/cancel`, {});
  await tap("Scan and take");

  await see("This stop has been recorded, cancelled or passed on.");
});

it("keeps what was said of the rest through a look back at the scans", async () => {
  await lendAndPickUp([A, B]);
  const phone = await openAs(company, company.carrier);
  await tap("Scan and hand over");
  await scan(phone, A);
  await tap("Review and confirm");
  await tap("That is all");

  await tap("Back");
  await tap("Review and confirm");
  await type("Contact's name", "Ann Smit");

  await see(/The task closes without the other 1/);
});
