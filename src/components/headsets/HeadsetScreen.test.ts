import { launch, openAs, phoneOf } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { takePhoto } from "../../../testing/flows";
import { A, FIX, X } from "../../../testing/inputs";
import { scan, see, seeNo, tap, type } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, X]);
  await company.keeper.give([X], company.clinic, { lat: null, lng: null, accuracyM: null });
});

async function lookUp() {
  await tap("Headsets");
  await type("Serial, holder or model", "k00097");
  await seeNo(A);
  await tap(X);
}

it("shows one timeline of moves, reports and decisions, with flags in words", async () => {
  await company.manager.decide(await company.carrier.report(X), "dismiss");
  await openAs(company, company.carrier);

  await lookUp();

  await see("Handed to Canal Clinic");
  await see("No location");
  await see("Damage reported");
  await see(/^Mira Smit/);
});

it("shows what the phone knows, and how old that is, without signal", async () => {
  const phone = await openAs(company, company.carrier);
  phone.setSignal(false);

  await lookUp();

  await see("No history to show");
  await see("Canal Clinic");
  await see(/^Last updated/);
});

it("finds a headset by scanning it", async () => {
  const phone = await openAs(company, company.carrier);

  await tap("Scan to find");
  await scan(phone, A);

  await see("Received at East Depot");
});

it("reports damage from the headset's page", async () => {
  await openAs(company, company.carrier);
  await lookUp();

  await tap("Report damage");
  await takePhoto();
  await tap("No power");
  await tap("Save");

  await see("Damage reported");
});

it("gives as the last place the site where the fix was, with the point", async () => {
  await company.keeper.give([A], company.clinic, { lat: 51.5, lng: 4.5 });

  launch(await phoneOf(company, company.carrier), `/headset/${A}`);

  await see("East Depot 51.5000, 4.5000");
});

it("leads from a history line to its record, and from there to a party's records", async () => {
  launch(await phoneOf(company, company.carrier), `/headset/${X}`);

  await tap("Handed to Canal Clinic");
  await see("Dana Reyes");
  await seeNo("Strike");
  await tap("From");
  await tap("Records");

  await see("CN-0 to East Depot");
});

it("leads from a count's missing mark to that count", async () => {
  const now = new Date().toISOString();
  await company.keeper.post("/counts", {
    startedAt: now,
    confirmedAt: now,
    ...FIX,
    items: [{ serial: X, condition: "good" }],
  });
  launch(await phoneOf(company, company.manager), `/headset/${A}`);

  await tap("Missing from East Depot");

  await see("Not found");
});
