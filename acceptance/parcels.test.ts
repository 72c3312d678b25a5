import { openAs } from "../testing/app";
import { startCompany } from "../testing/company";
import { markSent, packParcel } from "../testing/flows";
import { A, B } from "../testing/inputs";
import { button, eventually, scan, see, tap } from "../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B]);
});

it("9. puts a parcel's headsets in transit once it is packed and marked sent", async () => {
  const phone = await openAs(company, company.keeper);

  await packParcel(phone, [A, B]);
  await markSent();

  await eventually(async () =>
    expect(await company.sql("select * from parcels")).toMatchObject([
      { status: "sent", cargo_company: "Swift Cargo", tracking_number: "TRK12345" },
    ]),
  );
  expect(await company.headsets()).toMatchObject([
    { status: "in_transit" },
    { status: "in_transit" },
  ]);
});

it("11. refuses to pack a retired headset, and says why", async () => {
  await company.manager.writeOff(A);
  const phone = await openAs(company, company.keeper);

  await tap("New parcel");
  await tap("West Depot");
  await scan(phone, A);

  await see(`Retired, so can't be handed off or packed: ${A}.`);
  expect(button("Mark packed")).toBeDisabled();
});
