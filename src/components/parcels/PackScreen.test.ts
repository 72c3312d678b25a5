import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { markSent } from "../../../testing/flows";
import { A, B } from "../../../testing/inputs";
import { assignAParcel, expectParcels } from "../../../testing/parcels";
import { scan, see, tap } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B]);
});

async function scanBothFor(plan) {
  await assignAParcel(company, plan);
  const phone = await openAs(company, company.keeper);

  await tap("To West Depot");
  await scan(phone, A, B);
}

it("shows a plan's count and note, and keeps its task for the rest", async () => {
  await scanBothFor({ expected_count: 3, note: "Use the padded carton." });
  await see("2 of 3");
  await see("Use the padded carton.");

  await tap("Mark packed");
  await tap("The rest follows");
  await markSent();

  await expectParcels(company, [{ plan: { expectedCount: 1 } }, { status: "sent" }]);
});

it("closes a short parcel's task when that is all", async () => {
  await scanBothFor({ expected_count: 3 });

  await tap("Mark packed");
  await tap("That is all");
  await markSent();

  await expectParcels(company, [{ status: "sent" }]);
  expect(await company.keeper.tasks()).toEqual([]);
});

it("says more and another model, and packs them as scanned", async () => {
  await company.sql("update headsets set model = 'VR-1' where serial = $1", B);
  await scanBothFor({ expected_count: 1, model: "VR-2" });

  await tap("Mark packed");
  await see(`1 more than planned. Another model than VR-2: ${B}.`);
  await tap("Pack as scanned");

  await expectParcels(company, [{ status: "packed", serials: [A, B] }]);
});

it("says that a task's parcel is gone when it was deleted just before it was opened", async () => {
  const parcel = await assignAParcel(company);
  await openAs(company, company.keeper);
  await see("To West Depot");

  await company.keeper.post(`/parcels/${parcel.id}/delete`, {});
  await tap("To West Depot");

  await see(/^This parcel was deleted or called off/);
});
