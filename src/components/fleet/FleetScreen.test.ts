import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { A, B, C, D } from "../../../testing/inputs";
import { button, eventually, see, seeNo, tap, type } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B, C, D]);
  await company.sql("update headsets set model = 'Vista 2'");
  await company.sql("update headsets set model = 'Nimbus' where serial = $1", D);
  await company.keeper.give([C, D], company.clinic);
});

it("takes a keeper to her own stock in two taps, with no call", async () => {
  const phone = await openAs(company, company.keeper);
  phone.calls = [];

  await tap("Headsets");
  await tap("East Depot");

  await see(B);
  await see("Vista 2 · since today");
  expect(phone.calls).toEqual([]);
});

it("finds a model offline, and then shows only its headsets", async () => {
  const phone = await openAs(company, company.carrier);
  phone.setSignal(false);

  await tap("Headsets");
  await type("Serial, holder or model", "nimb");
  await seeNo("Warehouses");
  await tap("Nimbus");
  await eventually(() => button("At borrowers: 1"));
  await tap("Canal Clinic");

  await see(D);
  await seeNo(C);
});

it("calls a borrower's contact from its page", async () => {
  await company.sql("update sites set contact_name = 'Dana Reyes', contact_phone = '015 555 0142'");
  const phone = await openAs(company, company.carrier);

  await tap("Headsets");
  await tap("Canal Clinic");
  await tap("Call Dana Reyes");

  expect(phone.dialled).toEqual(["015 555 0142"]);
});
