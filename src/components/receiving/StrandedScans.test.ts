import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { confirmReceipt, scanShipment } from "../../../testing/flows";
import { A, B, C, FIX } from "../../../testing/inputs";
import { returnToApp, see, tap } from "../../../testing/user";

let company;
let phone;

beforeEach(async () => {
  company = await startCompany();
  await company.expectShipment([A, C]);
  phone = await openAs(company, company.keeper);
});

async function replaceTheList() {
  await company.sql("delete from inbound_shipments");
  return company.expectShipment([A, B], { reference: "CN-2" });
}

async function moveAndConfirm() {
  await tap("Move to another shipment");
  await tap("CN-2");
  await confirmReceipt();
  await see("Sent");
}

it("shows a draft's scans when its list is replaced, and moves them to the new shipment", async () => {
  await scanShipment(phone, [A, B]);
  const replacement = await replaceTheList();

  await returnToApp();
  await see(/no longer expects this shipment/);
  await see(B);
  await moveAndConfirm();

  expect(await company.keeper.get(`/shipments/${replacement.id}`)).toMatchObject({
    receivedCount: 2,
    differences: [],
  });
});

it("moves a refused receipt to the new shipment with its own time and place", async () => {
  await scanShipment(phone, [A, B]);
  phone.setSignal(false);
  await confirmReceipt();
  await see("Saved on this phone");
  const confirmedBy = Date.now();
  const replacement = await replaceTheList();
  phone.findFix = async () => ({ fix: { ...FIX, lat: FIX.lat + 1 } });

  phone.setSignal(true);
  await tap("Fix");
  await moveAndConfirm();

  const { receipts } = await company.keeper.get(`/shipments/${replacement.id}`);
  expect(receipts).toMatchObject([{ serials: [A, B], ...FIX }]);
  expect(Date.parse(receipts[0].confirmedAt)).toBeLessThan(confirmedBy);
});
