import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { scanShipment } from "../../../testing/flows";
import { A, B, C, serials, X } from "../../../testing/inputs";
import {
  enterSerial,
  eventually,
  scan,
  scannedRows,
  see,
  seeNo,
  tap,
  type,
} from "../../../testing/user";

let company;
let phone;

beforeEach(async () => {
  company = await startCompany();
  await company.expectShipment(serials(60));
  phone = await openAs(company, company.keeper);
  await scanShipment(phone, []);
});

it("lists the newest first", async () => {
  await scan(phone, A, C, B);

  await eventually(() => expect(scannedRows()).toEqual([B, C, A]));
});

it("undoes the last scan", async () => {
  await scan(phone, A, B);

  await tap("Undo");

  await eventually(() => expect(scannedRows()).toEqual([A]));
});

it("removes a row after asking", async () => {
  await scan(phone, A, B);

  await tap(`Remove ${A}`);
  await tap("Remove");

  await eventually(() => expect(scannedRows()).toEqual([B]));
});

it("finds a row by part of its serial", async () => {
  await scan(phone, A, X);

  await tap("Search");
  await type("Search this list", "k0009");

  await eventually(() => expect(scannedRows()).toEqual([X]));
});

it("filters to what is unexpected", async () => {
  await scan(phone, X, A);

  await tap("Unexpected 1");

  await eventually(() => expect(scannedRows()).toEqual([X]));
});

it("lists what has not been scanned", async () => {
  await scan(phone, A, X);

  await tap("Not scanned 59");

  await see(B);
  await seeNo(A);
});

it("offers the listed serial in place of a typo", async () => {
  await enterSerial("VR2KOOOOO1");

  await tap("Check");
  await tap(`Use ${A}`);

  await eventually(() => expect(scannedRows()).toEqual([A]));
});

it("discards the draft after asking", async () => {
  await scan(phone, A);

  await tap("Discard draft");
  await tap("Discard");

  await see("East Depot · 0 of 60");
});
