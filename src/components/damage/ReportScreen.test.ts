import { screen } from "@testing-library/react-native";
import { launch, openAs, phoneOf } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { problem } from "../../../testing/faults";
import { startHandoff } from "../../../testing/flows";
import { A, B } from "../../../testing/inputs";
import { scan, see, seeNo, tap, type } from "../../../testing/user";

let company;
let report;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B]);
  await company.keeper.give([A], company.clinic);
  report = await company.carrier.report(A);
});

async function openReport() {
  const phone = await openAs(company, company.manager);
  await tap(A);
  await see("Full history");

  return phone;
}

async function decide(label) {
  await tap(label);
  await screen.findByLabelText("Comment (optional)");
  await tap(label);
}

it("says when the headset was last checked Good and who has held it since", async () => {
  await openReport();

  await see(/^Last checked Good/);
  await see("By Kim Bakker · held since by Canal Clinic");
});

it("leaves a headset at its borrower when the report is dismissed", async () => {
  await openReport();

  await decide("Dismiss");
  await see("Nothing waiting for you.");

  expect((await company.headsets())[0]).toMatchObject({
    status: "at_borrower",
    holder_id: company.clinic.id,
  });
});

it("warns before a write-off that no carrier can collect it from the borrower", async () => {
  await openReport();

  await tap("Write off");

  await see(/at Canal Clinic, and a carrier can't collect it afterwards/);
});

it("goes on to the next report after a decision", async () => {
  await company.carrier.report(B, { note: "No power at all" });
  await openReport();
  await see("Damage report · 1 of 2");

  await decide("Mark repairable");

  await see("No power at all");
});

it("tells the second manager whose decision stands", async () => {
  const other = await company.hire("Max Peters", "manager");
  await openReport();
  await other.decide(report, "repair");

  await decide("Write off");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Max Peters/);
  expect((await company.headsets())[0].status).toBe("under_repair");
});

it("ends a repair with Return to service", async () => {
  await company.manager.decide(report, "repair");
  await openAs(company, company.manager);
  await tap("Damage");
  await tap("In repair");
  await tap(A);

  await decide("Return to service");
  await see("Nothing in repair");

  expect((await company.headsets())[0].status).toBe("at_borrower");
});

it("tells the next person who scans the headset that it has a report", async () => {
  const phone = await openAs(company, company.carrier);

  await startHandoff("Receive", "Canal Clinic");
  await scan(phone, A);

  await see("Damage already reported");
});

it("skips the reports that a write-off has closed on its way to the next", async () => {
  await company.keeper.report(A);
  await company.carrier.report(B, { note: "No power at all" });
  await openAs(company, company.manager);
  await tap(`Review ${A}`);
  await see("Damage report · 1 of 3");

  await decide("Write off");

  await see("No power at all");
});

it("keeps the typed comment when a decision fails, and sends it on the next try", async () => {
  const phone = await openReport();
  phone.intercept = (call, pass) => (call.method === "POST" ? problem(503) : pass());
  await tap("Dismiss");
  await type("Comment (optional)", "Only a smudge");
  await tap("Dismiss");
  await see("The server said 503.");

  phone.intercept = (_call, pass) => pass();
  await tap("Dismiss");
  await see("Nothing waiting for you.");

  expect(await company.sql("select comment from damage_decisions")).toEqual([
    { comment: "Only a smudge" },
  ]);
});

it("lets its reporter withdraw it", async () => {
  launch(await phoneOf(company, company.carrier), `/report/${report.id}`);

  await tap("Withdraw");
  await see("Withdraw this report?");
  await tap("Withdraw");

  await see("Withdrawn");
  expect(await company.manager.tasks()).toEqual([]);
});

it("offers Withdraw to nobody else", async () => {
  await openReport();

  await seeNo("Withdraw");
});
