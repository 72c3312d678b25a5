import { launch, openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { A, B, C } from "../../../testing/inputs";
import { eventually, see, seeNo, tap, type } from "../../../testing/user";
import { dayOf, daysAfter, startOf } from "../../views/days";

const inDays = days => daysAfter(dayOf(new Date()), days);

async function stockedCompany() {
  const company = await startCompany();
  await company.stock([A, B, C]);
  return company;
}

function planLoan({ manager, clinic, east, carrier }, count, dueInDays) {
  return manager.post("/loans", {
    borrowerSiteId: clinic.id,
    warehouseSiteId: east.id,
    carrierId: carrier.id,
    count,
    deliverOn: inDays(-20),
    dueBackOn: inDays(dueInDays),
  });
}

async function deliver({ carrier, clinic }, serials) {
  const { refId } = (await carrier.tasks()).find(task => task.subject.plan.kind === "delivery");
  await carrier.give(serials, clinic, { draftId: refId });
}

it("plans a loan from Home in six taps and its number, despite too little stock", async () => {
  const company = await stockedCompany();
  await planLoan(company, 1, 10);
  await openAs(company, company.manager);

  await tap("Loans");
  await tap("New loan");
  await tap(/^Canal Clinic/);
  await type("Number of headsets", "25");
  await see(/^East Depot has only 2 free/);
  await tap("Cas Visser");
  await tap("6 weeks");
  await tap("Plan loan");

  await see("Pick up 25");
  expect((await company.manager.get("/loans")).loans[1]).toMatchObject({
    count: 25,
    deliverOn: inDays(1),
    dueBackOn: inDays(43),
  });
});

it("extends an overdue loan to a day from the calendar, and passes it to another carrier", async () => {
  const company = await stockedCompany();
  const noor = await company.hire("Noor Haan", "carrier");
  await planLoan(company, 2, -9);
  await deliver(company, [A, B]);
  const phone = await openAs(company, company.manager);

  await tap("Loans");
  await see("9 days overdue");
  await tap(/^Canal Clinic/);
  await see(B);

  await tap("Change due date");
  await tap("Another day");
  await eventually(() => phone.calendar.onPick(startOf(inDays(5))));
  await tap("Save");
  await see("First due");

  await tap("Change carrier");
  await tap(/^Noor Haan/);
  await see("Noor Haan is now the carrier.");
  expect(await noor.tasks()).toMatchObject([{ dueAt: `${inDays(5)}T12:00:00.000Z` }]);
});

it("doesn't say that a cancelled loan is due back", async () => {
  const company = await stockedCompany();
  const { id } = await planLoan(company, 2, 10);
  await company.manager.post(`/loans/${id}/cancel`, {});
  await openAs(company, company.manager);

  await tap("Loans");
  await tap("Finished");
  await tap(/^Canal Clinic/);

  await see("Was planned until");
  await seeNo("Due back");
});

it("says why a loan that was delivered meanwhile can't be cancelled", async () => {
  const company = await stockedCompany();
  await planLoan(company, 2, 10);
  await openAs(company, company.manager);
  await tap("Loans");
  await tap(/^Canal Clinic/);
  await tap("Cancel loan");
  await see("Cancel loan 1?");

  await deliver(company, [A]);
  await tap("Cancel loan");

  await see("Loan 1 has had a delivery, so it can't be cancelled.");
  await see("Call off the rest");
});

it("sets a due date on a borrower's page, which a headset's page then shows without signal", async () => {
  const company = await stockedCompany();
  await company.keeper.give([A, B, C], company.clinic);
  const phone = await openAs(company, company.manager);
  launch(phone, `/holder/${company.clinic.id}?type=site`);

  await tap("Set date");
  await tap("2 weeks");
  await tap("Set due date");
  await see("3 still out");
  await seeNo(/with no due date/);

  const carriers = await openAs(company, company.carrier);
  carriers.setSignal(false);
  await tap("Headsets");
  await type("Serial, holder or model", A);
  await tap(new RegExp(`^${A}`));
  await see(/ Loan 1$/);
});
