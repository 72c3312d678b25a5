import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { A, B, X } from "../../../testing/inputs";
import { enterSerial, see, tap } from "../../../testing/user";

let company;
let phone;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A]);
  phone = await openAs(company, company.carrier);
  await tap("Scan to find");
});

it("stays ready for another scan when no headset has the serial", async () => {
  await enterSerial(X);
  await see(`No headset has the serial ${X}.`);

  await enterSerial(A);

  await see("Received at East Depot");
});

it("offers the headset that a typo was meant for", async () => {
  await enterSerial("VR2KOOOOO1");

  await tap("Open it");

  await see("Received at East Depot");
});

it("finds a headset that is newer than the phone's copy", async () => {
  await company.keeper.receive(await company.expectShipment([B]), [B]);

  await enterSerial(B);

  await see("From CN-1");
});

it("doesn't say that there is no such headset when it can't ask", async () => {
  phone.setSignal(false);

  await enterSerial(X);

  await see(`This phone doesn't know ${X}, and can't reach the server to ask.`);
});
