import AsyncStorage from "@react-native-async-storage/async-storage";
import { launch, openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { cutOffIn, keyHolding } from "../../../testing/damage";
import { receiveShipment, scanShipment } from "../../../testing/flows";
import { A, B } from "../../../testing/inputs";
import { see, tap } from "../../../testing/user";

let phone;

beforeEach(async () => {
  const company = await startCompany();
  await company.expectShipment([A, B]);
  phone = await openAs(company, company.keeper);
  phone.setSignal(false);
});

async function openADamagedReceipt() {
  await receiveShipment(phone, [A, B]);
  await tap("Done");
  await cutOffIn(await keyHolding("outbox-part/", B), B);

  launch(phone);
  await tap(/1 item to fix/);
  await tap(/See what is left of it/);
}

it("shows what can still be read of a damaged receipt", async () => {
  await openADamagedReceipt();

  await see(A);
});

it("lets a damaged receipt be discarded", async () => {
  await openADamagedReceipt();

  await tap("Discard");
  await see('Discard "CN-1"?');
  await tap("Discard");

  await see("Everything is sent");
});

it("says that a draft has lost scans when it is opened again", async () => {
  await scanShipment(phone, [A, B]);
  await AsyncStorage.removeItem(await keyHolding("draft-page/", B));

  launch(phone);
  await tap("CN-1");

  await see(/lost some of these scans/);
});
