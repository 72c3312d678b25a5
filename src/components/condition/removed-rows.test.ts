import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { reportDamage, scanShipment, takePhoto } from "../../../testing/flows";
import { A } from "../../../testing/inputs";
import { eventually, scan, see, tap } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
});

async function removeRowWithUnfinishedReport() {
  await company.expectShipment([A]);
  const phone = await openAs(company, company.keeper);
  await scanShipment(phone, [A]);

  await tap(A);
  await tap("Damaged");
  await takePhoto();
  await tap("Close");
  await tap("Finish later");

  await tap(`Remove ${A}`);
  await tap("Remove");
  return phone;
}

it("discards an unfinished report with its row when the user agrees", async () => {
  const phone = await removeRowWithUnfinishedReport();

  await tap("Discard report");

  await eventually(() => expect(phone.photos.size).toBe(0));
});

it("leaves an unfinished report on Home when the user keeps it", async () => {
  await removeRowWithUnfinishedReport();

  await tap("Keep report");
  await see("Scanned 0");
  await tap("Back");

  await see("Continue damage report");
});

it("offers to withdraw the report on a Damaged row when its parcel's draft is deleted", async () => {
  await company.stock([A]);
  const phone = await openAs(company, company.keeper);
  await tap("New parcel");
  await tap("West Depot");
  await scan(phone, A);
  await reportDamage(A);
  await tap("Mark packed");
  await tap("Unpack");
  await see("Unpack this parcel?");
  await tap("Unpack");

  await tap(/^Delete/);
  await see("Delete this draft?");
  await tap("Delete");
  await tap("Withdraw");

  await eventually(async () =>
    expect(await company.sql("select status from damage_reports")).toEqual([
      { status: "dismissed" },
    ]),
  );
});
