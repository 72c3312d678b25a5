import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import {
  acceptAsBorrower,
  giveToClinic,
  packParcel,
  startHandoff,
  takePhoto,
} from "../../../testing/flows";
import { A } from "../../../testing/inputs";
import { button, eventually, scan, see, tap, type } from "../../../testing/user";

let company;
let report;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A]);
  report = await company.keeper.report(A);
});

const handedOver = () => company.sql("select condition, damage_report_id from handoff_items");

async function scanIntoHandoff(person) {
  const phone = await openAs(company, person);
  await startHandoff("Give", "Canal Clinic");
  await scan(phone, A);
  await see("Damaged 1");

  return phone;
}

async function chooseGood() {
  await tap(A);
  await tap("Good");
  await tap("Save");
}

it("hands a headset over as Damaged, against its open report", async () => {
  const phone = await openAs(company, company.keeper);

  await giveToClinic(phone, [A]);
  await see("Sent");

  expect(await handedOver()).toEqual([{ condition: "damaged", damage_report_id: report.id }]);
});

it("packs a headset that is under repair as Damaged, against its report", async () => {
  await company.manager.decide(report, "repair");
  const phone = await openAs(company, company.keeper);

  await packParcel(phone, [A]);

  await eventually(async () =>
    expect(await company.sql("select items from parcels")).toMatchObject([
      { items: [{ serial: A, condition: "damaged", damageReportId: report.id }] },
    ]),
  );
});

it("names a colleague's report without signal, and asks for no photo", async () => {
  const phone = await scanIntoHandoff(company.carrier);
  phone.setSignal(false);

  await tap(A);

  await see("Reported by Kim Bakker");
  await see("Cracked lens");
  expect(button("Save")).toBeEnabled();
});

it("files a second report for new damage, and records the handoff against that", async () => {
  await scanIntoHandoff(company.keeper);

  await tap(A);
  await tap("Report new damage");
  await takePhoto();
  await type("Describe the damage", "Strap torn off");
  await tap("Save");
  await tap("Review and confirm");
  await acceptAsBorrower();
  await see("Sent");

  const [second] = await company.sql("select id from damage_reports where note = 'Strap torn off'");
  expect(await handedOver()).toEqual([{ condition: "damaged", damage_report_id: second.id }]);
});

it("asks nothing on Good when the report is a colleague's", async () => {
  await scanIntoHandoff(company.carrier);

  await chooseGood();

  await see("Damaged 0");
});

it("asks nothing on Good when the user's report has been decided", async () => {
  await company.manager.decide(report, "repair");
  const phone = await openAs(company, company.keeper);
  await tap("New parcel");
  await tap("West Depot");
  await scan(phone, A);

  await chooseGood();

  await see("Damaged 0");
});

it("doesn't offer to withdraw a report from other work when its row is undone", async () => {
  await scanIntoHandoff(company.keeper);

  await tap("Undo");

  await see("Damaged 0");
});
