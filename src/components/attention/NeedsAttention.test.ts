import { launch, openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { eventually, see, seeNo, tap } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
});

async function planDelivery(dueAt?) {
  const { insert, assign, carrier, clinic } = company;
  const sides = { from_type: "staff", from_id: carrier.id, to_type: "site", to_id: clinic.id };

  return assign(carrier, "handoff", await insert("handoffs", sides), dueAt);
}

const deactivate = ({ id }) =>
  company.sql("update staff_users set active = false where id = $1", id);

it("leads to a leaver's headsets, and drops the line once they are marked missing", async () => {
  await company.stock(["HX7A000001"]);
  await company.keeper.give(["HX7A000001"], company.carrier);
  await deactivate(company.carrier);
  await openAs(company, company.manager);
  await see("Nothing waiting for you.");

  await tap(/^1 headset with former staff/);
  await tap(/^Cas Visser/);
  await see("HX7A000001");
  const correction = { kind: "missing", serials: ["HX7A000001"], reason: "Not handed in" };
  await company.manager.post("/corrections", correction);
  await tap("Back");
  await tap("Back");

  await see("1 missing headset");
  await seeNo(/former staff/);
});

it("gives a leaver's task to another carrier", async () => {
  const dewi = await company.hire("Dewi Smit", "carrier");
  await planDelivery();
  await deactivate(company.carrier);
  await openAs(company, company.manager);

  await tap(/^1 task that can't be done/);
  await see("Cas Visser's account is deactivated.");
  await tap(/^Delivery to Canal Clinic/);
  await tap("Reassign from Cas Visser");
  await tap(/^Dewi Smit/);

  await see("None now");
  expect(await dewi.tasks()).toMatchObject([{ obstacle: null }]);
});

it("moves an overdue task to today, and its line goes", async () => {
  await planDelivery("2025-03-03T12:00Z");
  await openAs(company, company.manager);

  await tap(/^1 overdue task/);
  await see("Team's tasks");
  await tap(/^Delivery to Canal Clinic/);
  await tap("Today");
  await tap("Change day");
  await see("None now");
  await tap("Back");

  await see("Nothing waiting for you.");
  await seeNo("Needs attention");
});

it("shows who has the task when another manager passed it on first", async () => {
  const { hire, manager, carrier } = company;
  const dewi = await hire("Dewi Smit", "carrier");
  await hire("Emre Kaya", "carrier");
  const { id } = await planDelivery();
  await openAs(company, manager);
  await tap("Team's tasks");
  await tap(/^Delivery to Canal Clinic/);
  await tap("Reassign from Cas Visser");
  await see("Emre Kaya");

  await manager.post(`/tasks/${id}/assignee`, { assigneeId: dewi.id, seenAssigneeId: carrier.id });
  await tap(/^Emre Kaya/);

  await see("This task has been given to Dewi Smit meanwhile.");
  await see("Assigned to");
  await see("Dewi Smit");
});

it("keeps its lines after a restart without signal, and says that they may be old", async () => {
  await planDelivery("2025-03-03T12:00Z");
  const phone = await openAs(company, company.manager);
  await see("1 overdue task");
  await eventually(() => expect(phone.files.get("cache.json")).toMatch("concerns"));

  phone.setSignal(false);
  launch(phone);

  await see("Couldn't check just now, so this may be out of date.");
  await see("1 overdue task");
});
