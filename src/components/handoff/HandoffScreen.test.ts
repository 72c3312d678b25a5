import { screen } from "@testing-library/react-native";
import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import {
  acceptAsBorrower,
  acceptWithCode,
  giveToClinic,
  reportDamage,
  startHandoff,
} from "../../../testing/flows";
import { A, B } from "../../../testing/inputs";
import { eventually, scan, see, seeNo, tap, type } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B]);
});

async function offerToCarrier() {
  const phone = await openAs(company, company.keeper);
  await startHandoff("Give", "Cas Visser");
  await scan(phone, A);
  await tap("Review and confirm");
  return phone;
}

async function openAPickupTask() {
  const { east, carrier } = company;
  const sides = { from_type: "site", from_id: east.id, to_type: "staff", to_id: carrier.id };
  await company.assign(carrier, "handoff", await company.insert("handoffs", sides));
  const phone = await openAs(company, carrier);

  await tap("Scan and take");
  return phone;
}

it("opens from a task straight at the scanner", async () => {
  await openAPickupTask();

  await see("Scan at least one headset.");
});

it("closes the task that it was opened from", async () => {
  const { carrier, keeper } = company;
  const phone = await openAPickupTask();

  await scan(phone, A);
  await tap("Review and confirm");
  await acceptWithCode(company, keeper);
  await tap("Confirm");
  await see("Sent");

  expect(await carrier.tasks()).toEqual([]);
});

it("finds a keeper by their warehouse's name, without signal", async () => {
  const phone = await openAs(company, company.carrier);
  phone.setSignal(false);
  await tap("New handoff");

  await type("Staff or borrower", "east dep");

  await see("Kim Bakker");
  await seeNo("Canal Clinic");
});

it("leaves no draft behind when nothing was scanned", async () => {
  await openAs(company, company.carrier);
  await startHandoff("Give", "Canal Clinic");

  await tap("Back");
  await see("Who are you giving to?");
  await tap("Back");

  await see("Nothing waiting for you.");
});

it("asks once for the override of a whole batch", async () => {
  const phone = await openAs(company, company.carrier);
  await startHandoff("Give", "Canal Clinic");
  await scan(phone, A, B);

  await tap("Review and confirm");
  await see("2 headsets recorded elsewhere");
  await tap("Override");
  await acceptAsBorrower();
  await see("Sent");

  expect(await company.manager.get("/flags")).toMatchObject({ records: [{ flags: ["override"] }] });
});

it("leaves the user signed in after a counterpart's wrong code", async () => {
  await offerToCarrier();
  await tap("Send a code to Cas Visser");
  await see(/^We sent a code/);
  const code = await company.codeFor(company.carrier);

  await type("Six-digit code", code === "000000" ? "000001" : "000000");
  await eventually(() => expect(screen.getAllByRole("alert")).toHaveLength(2));
  await type("Six-digit code", code);

  await see("Accepted by Cas Visser");
});

it("wants a new code when a headset is added after the acceptance", async () => {
  const phone = await offerToCarrier();
  await acceptWithCode(company, company.carrier);

  await tap("Back");
  await scan(phone, B);
  await tap("Review and confirm");

  await see("Cas Visser has to accept first.");
});

it("wants a new code when a condition is changed after the acceptance", async () => {
  await offerToCarrier();
  await acceptWithCode(company, company.carrier);

  await tap("Back");
  await reportDamage(A);
  await tap("Review and confirm");

  await see("Cas Visser has to accept first.");
});

it("still takes the code after going back to look at the list", async () => {
  await offerToCarrier();
  await tap("Send a code to Cas Visser");
  await see(/^We sent a code/);

  await tap("Back");
  await tap("Review and confirm");
  await type("Six-digit code", await company.codeFor(company.carrier));

  await see("Accepted by Cas Visser");
});

it("doesn't let staff accept by name while a code can be sent", async () => {
  await offerToCarrier();
  await see("Send a code to Cas Visser");

  await seeNo("Accept by name instead");
});

it("flags a handoff that staff accepted by name, without signal", async () => {
  const phone = await offerToCarrier();

  phone.setSignal(false);
  await tap("Accept by name instead");
  await type(/^Their name/, "Cas Visser");
  await tap("Confirm");
  phone.setSignal(true);
  await see("Sent");

  expect(await company.manager.get("/flags")).toMatchObject({
    records: [{ flags: ["unverified_acceptance"] }],
  });
});

it("stops a headset under repair when the counterpart is changed to a borrower", async () => {
  await company.keeper.give([A], company.carrier);
  await company.manager.decide(await company.carrier.report(A), "repair");
  const phone = await openAs(company, company.carrier);
  await startHandoff("Give", "Kim Bakker");
  await scan(phone, A);

  await tap("Back");
  await tap("Canal Clinic");
  await tap("Review and confirm");

  await see("1 headset can't go");
});

it("says so when a colleague's later handoff leaves a headset with someone else", async () => {
  const phone = await openAs(company, company.keeper);
  phone.setSignal(false);
  await giveToClinic(phone, [A, B]);
  await see("Saved on this phone");

  await company.keeper.give([A], company.carrier);
  phone.setSignal(true);

  await see(new RegExp(`^Held by Cas Visser: ${A}\\.`));
});
