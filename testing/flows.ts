// The steps of whole flows, for tests that are about what comes after them.
import { scan, see, tap, type } from "./user";

export async function scanShipment(phone, serials, reference = "CN-1") {
  await tap(reference);
  await scan(phone, ...serials);
}

export async function confirmReceipt() {
  await tap("Review and confirm");
  await tap("Confirm");
}

export async function receiveShipment(phone, serials, reference = "CN-1") {
  await scanShipment(phone, serials, reference);
  await confirmReceipt();
}

export async function startHandoff(direction: "Give" | "Receive", counterpartName: string) {
  await tap("New handoff");
  await tap(`${direction} headsets`);
  await tap(counterpartName);
}

export async function acceptWithCode(company, person) {
  await tap(`Send a code to ${person.displayName}`);
  await see(`We sent a code to ${person.email}.`);
  await type("Six-digit code", await company.codeFor(person));
  await see(`Accepted by ${person.displayName}`);
}

export async function acceptAsBorrower() {
  await type("Contact's name", "Dana Reyes");
  await tap("Confirm");
}

export async function giveToClinic(phone, serials) {
  await startHandoff("Give", "Canal Clinic");
  await scan(phone, ...serials);
  await tap("Review and confirm");
  await acceptAsBorrower();
}

export async function takePhoto() {
  await tap("Camera");
  await tap("Take photo");
  await see("What is wrong?");
}

export async function reportDamage(serial, photoCount = 1) {
  await tap(serial);
  await tap("Damaged");
  for (let taken = 0; taken < photoCount; taken++) await takePhoto();
  await type("Describe the damage", "Strap torn off");
  await tap("Save");
  await see("Damaged 1");
}

export async function packParcel(phone, serials, destination = "West Depot") {
  await tap("New parcel");
  await tap(destination);
  await scan(phone, ...serials);
  await tap("Mark packed");
}

export async function markSent() {
  await tap("Mark sent");
  await tap("Swift Cargo");
  await type("Tracking number", "TRK12345");
  await tap("Mark sent");
}
