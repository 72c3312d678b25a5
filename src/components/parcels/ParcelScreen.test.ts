import { screen } from "@testing-library/react-native";
import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { markSent, packParcel } from "../../../testing/flows";
import { A, B } from "../../../testing/inputs";
import { button, eventually, scan, see, tap, type } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B]);
});

function expectParcels(expected) {
  return eventually(async () =>
    expect(await company.keeper.get("/parcels")).toMatchObject({ parcels: expected }),
  );
}

async function assignAParcel() {
  const route = { origin_site_id: company.east.id, destination_site_id: company.west.id };
  await company.assign(company.keeper, "pack_parcel", await company.insert("parcels", route));
}

it("packs, sends and delivers a parcel to a borrower, all without signal", async () => {
  const phone = await openAs(company, company.keeper);
  phone.setSignal(false);

  await packParcel(phone, [A], "Canal Clinic");
  await markSent();
  await tap("Mark delivered");
  await type("Contact's name", "Dana Reyes");
  await tap("Mark delivered");
  await see("Offline · 3 queued items");
  phone.setSignal(true);

  await expectParcels([{ status: "delivered" }]);
  expect((await company.headsets())[0]).toMatchObject({ status: "at_borrower" });
});

it("packs from a task, which closes when the parcel is sent", async () => {
  await assignAParcel();
  const phone = await openAs(company, company.keeper);

  await tap("To West Depot");
  await scan(phone, A);
  await tap("Mark packed");
  await markSent();

  await expectParcels([{ status: "sent" }]);
  expect(await company.keeper.tasks()).toEqual([]);
});

it("repacks an unpacked parcel, starting from what was in it", async () => {
  const phone = await openAs(company, company.keeper);
  await packParcel(phone, [A]);

  await tap("Unpack");
  await see("Unpack this parcel?");
  await tap("Unpack");
  await tap("Scan headsets");
  await scan(phone, B);
  await tap("Mark packed");

  await expectParcels([{ status: "packed", serials: [A, B] }]);
});

it("refuses at scan time a headset that is packed in another parcel", async () => {
  await company.keeper.post("/parcels", { destinationSiteId: company.clinic.id, serials: [A] });
  const phone = await openAs(company, company.keeper);

  await tap("New parcel");
  await tap("West Depot");
  await scan(phone, A);

  await see(`Already in another parcel: ${A}.`);
});

it("says that a tracking number is too short", async () => {
  await packParcel(await openAs(company, company.keeper), [A]);
  await tap("Mark sent");
  await tap("Swift Cargo");

  await type("Tracking number", "123");

  await see("The tracking number needs at least 4 characters.");
  expect(button("Mark sent")).toBeDisabled();
});

it("deletes a draft", async () => {
  await assignAParcel();
  await openAs(company, company.keeper);
  await tap("Parcels");
  await see("Draft");
  await tap("To West Depot");

  await tap("Delete draft");
  await tap("Delete");

  await expectParcels([]);
});

it("locks the tracking number while Mark sent waits for a fix", async () => {
  const phone = await openAs(company, company.keeper, { findFix: () => new Promise(() => {}) });
  await packParcel(phone, [A]);

  await markSent();

  expect(screen.getByLabelText("Tracking number")).toBeDisabled();
});

it("sends the rest of a parcel when one headset was retired after packing", async () => {
  await packParcel(await openAs(company, company.keeper), [A, B]);
  await expectParcels([{ status: "packed" }]);
  await company.manager.writeOff(A);

  await markSent();
  await tap("Remove 1 and resend");

  await expectParcels([{ status: "sent", serials: [B], trackingNumber: "TRK12345" }]);
});
