import { fireEvent, screen } from "@testing-library/react-native";
import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { fillDisk } from "../../../testing/faults";
import { confirmReceipt, receiveShipment, scanShipment } from "../../../testing/flows";
import { A, B, C, D, X } from "../../../testing/inputs";
import { button, pressAndroidBack, see, seeNo, tap, type } from "../../../testing/user";

let company;
let shipment;
let phone;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([D]);
  await company.keeper.give([D], company.clinic);
  shipment = await company.expectShipment([A, B, C]);
  phone = await openAs(company, company.keeper);
});

const onServer = () => company.manager.get(`/shipments/${shipment.id}`);

it("opens the serials behind a figure", async () => {
  await scanShipment(phone, [A, X]);
  await tap("Review and confirm");

  await tap("Missing: 2");

  await see("CN-1 · 2 headsets");
  await see(C);
});

it("goes one step back with Android's back button", async () => {
  await scanShipment(phone, [A]);
  await tap("Review and confirm");
  await see("Confirm receipt");

  await pressAndroidBack();

  await see("Scanned 1");
});

it("has doubtful scans kept or removed before Confirm", async () => {
  await scanShipment(phone, [A, "4006381333931"]);
  await tap("Review and confirm");
  await see("Confirm receipt");
  expect(button("Confirm")).toBeDisabled();

  await tap("Remove all");
  await tap("Confirm");
  await see("Sent");

  expect(await onServer()).toMatchObject({ receipts: [{ serials: [A] }] });
});

it("asks a second time before confirming an empty receipt", async () => {
  await receiveShipment(phone, []);

  await see("Confirm with nothing scanned?");
  expect(await onServer()).toMatchObject({ status: "expected" });
});

it("sends the note with the receipt", async () => {
  await scanShipment(phone, [A]);
  await tap("Review and confirm");

  await type("Note for the manager (optional)", "Carton 4 was open.");
  await tap("Confirm");
  await see("Sent");

  expect(await onServer()).toMatchObject({ receipts: [{ note: "Carton 4 was open." }] });
});

it("keeps the task on Home when more is to come", async () => {
  await scanShipment(phone, [A]);
  await tap("Review and confirm");

  fireEvent(await screen.findByLabelText("More to come"), "valueChange", true);
  await tap("Confirm");
  await see("Sent");
  await tap("Done");

  await see("Continue CN-1");
  expect(await onServer()).toMatchObject({ status: "receiving" });
});

it("takes a headset that is held elsewhere only with an override, which is flagged", async () => {
  await receiveShipment(phone, [D]);

  await tap("Override");
  await see("Sent");

  expect(await company.manager.get("/flags")).toMatchObject({ records: [{ flags: ["override"] }] });
});

it("says 'Saved on this phone' until the server has it, and then 'Sent'", async () => {
  phone.setSignal(false);
  await receiveShipment(phone, [A]);
  await see("Saved on this phone");

  phone.setSignal(true);

  await see("Sent");
});

it("never says Saved when the disk is full, and keeps the draft", async () => {
  await scanShipment(phone, [A]);
  fillDisk();

  await confirmReceipt();

  await see(/^Not saved/);
  await seeNo("Saved on this phone");
  expect(button("Scanned: 1 of 3 expected")).toBeOnTheScreen();
});

it("doesn't take a double tap on Review and confirm for Confirm", async () => {
  await scanShipment(phone, [A]);

  await tap("Review and confirm");
  await tap("Confirm", { afterMs: 150 });
  await see("Location found");
  await tap("Keep scanning");

  await see("Scanned 1");
  expect(await onServer()).toMatchObject({ status: "expected" });
});

it("doesn't take a double tap on Confirm for Done", async () => {
  phone.setSignal(false);
  await receiveShipment(phone, [A]);

  await tap("Done", { afterMs: 150 });
  phone.setSignal(true);

  await see("Sent");
  await see("1 headset received");
});
