import { screen } from "@testing-library/react-native";
import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { markSent, packParcel } from "../../../testing/flows";
import { A, B, X } from "../../../testing/inputs";
import { assignAParcel, expectParcels } from "../../../testing/parcels";
import { button, eventually, scan, see, seeNo, tap, type } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B]);
});

async function unpackAndScanAgain() {
  await tap("Unpack");
  await see("Unpack this parcel?");
  await tap("Unpack");
  await tap("Scan headsets");
  await see("Mark packed");
  await see(A);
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

  await expectParcels(company, [{ status: "delivered" }]);
  expect((await company.headsets())[0]).toMatchObject({ status: "at_borrower" });
});

it("packs from a task, which closes when the parcel is sent", async () => {
  await assignAParcel(company);
  const phone = await openAs(company, company.keeper);

  await tap("To West Depot");
  await scan(phone, A);
  await tap("Mark packed");
  await markSent();

  await expectParcels(company, [{ status: "sent" }]);
  expect(await company.keeper.tasks()).toEqual([]);
});

it("repacks an unpacked parcel, starting from what was in it", async () => {
  const phone = await openAs(company, company.keeper);
  await packParcel(phone, [A]);

  await unpackAndScanAgain();
  await scan(phone, B);
  await tap("Mark packed");

  await expectParcels(company, [{ status: "packed", serials: [A, B] }]);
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
  await assignAParcel(company);
  await openAs(company, company.keeper);
  await tap("Parcels");
  await see("Draft");
  await tap("To West Depot");

  await tap("Delete draft");
  await tap("Delete");

  await expectParcels(company, []);
});

it("locks the tracking number while Mark sent waits for a fix", async () => {
  const phone = await openAs(company, company.keeper, { findFix: () => new Promise(() => {}) });
  await packParcel(phone, [A]);

  await markSent();

  await eventually(() => expect(screen.getByLabelText("Tracking number")).toBeDisabled());
});

it("sends the rest of a parcel when one headset was retired after packing", async () => {
  await packParcel(await openAs(company, company.keeper), [A, B]);
  await expectParcels(company, [{ status: "packed" }]);
  await company.manager.writeOff(A);

  await markSent();
  await tap("Remove 1 and resend");

  await expectParcels(company, [{ status: "sent", serials: [B], trackingNumber: "TRK12345" }]);
});

it("sends the corrected serial when a refused packing is edited under its Mark sent", async () => {
  const phone = await openAs(company, company.keeper);
  phone.setSignal(false);
  await packParcel(phone, [A, X]);
  await markSent();
  await see("Offline · 2 queued items");
  phone.setSignal(true);

  await tap("Edit");
  await tap(`Remove ${X}`);
  await tap("Remove");
  await scan(phone, B);
  await tap("Mark packed");

  await expectParcels(company, [{ status: "sent", serials: [A, B], trackingNumber: "TRK12345" }]);
});

it("deletes an unpacked parcel with its draft", async () => {
  await packParcel(await openAs(company, company.keeper), [A]);
  await unpackAndScanAgain();

  await tap("Discard draft");
  await tap("Discard");

  await expectParcels(company, []);
});

it("empties a task's unpacked parcel with its draft, and keeps the task", async () => {
  await assignAParcel(company, { serials: [A] });
  await openAs(company, company.keeper);
  await tap("To West Depot");
  await see(A);

  await tap("Discard draft");
  await tap("Discard");

  await expectParcels(company, [{ serials: [], plan: { loan: null } }]);
});

it("doesn't bring back the last row that was removed from an unpacked parcel", async () => {
  await assignAParcel(company, { serials: [A] });
  const phone = await openAs(company, company.keeper);
  await tap("To West Depot");
  await tap(`Remove ${A}`);
  await tap("Remove");
  await see("Scan at least one headset.");
  await tap("Back");

  await tap("To West Depot");
  await scan(phone, B);
  await tap("Mark packed");

  await expectParcels(company, [{ status: "packed", serials: [B] }]);
});

it("asks about a tracking number that a parcel under way has", async () => {
  await company.keeper.markSent(await company.keeper.pack([B], company.clinic), "trk 12345");
  await packParcel(await openAs(company, company.keeper), [A]);

  await markSent();
  await see("Another parcel has this tracking number");
  await tap("Use it for both");

  await expectParcels(company, [{ status: "sent" }, { status: "sent" }]);
});

it("finds a parcel by its tracking number", async () => {
  await company.keeper.markSent(await company.keeper.pack([A], company.clinic), "SC-1111");
  await company.keeper.markSent(await company.keeper.pack([B], company.west), "SC-2222");
  await openAs(company, company.keeper);
  await tap("Parcels");
  await see("SC-1111");

  await type("Tracking or destination", "sc22");

  await seeNo("SC-1111");
  await see("SC-2222");
});
