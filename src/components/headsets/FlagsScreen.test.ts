import { launch, phoneOf } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { A, B } from "../../../testing/inputs";
import { see, seeNo, tap } from "../../../testing/user";

const OVERRIDDEN = `Was on record with East Depot: ${B}`;

beforeEach(async () => {
  const company = await startCompany();
  await company.stock([A, B]);
  await company.keeper.give([A], company.clinic, { lat: null, lng: null, accuracyM: null });
  await company.carrier.give([], company.clinic, {
    items: [{ serial: B, condition: "good", override: true }],
  });

  launch(await phoneOf(company, company.manager), "/flags");
});

it("says which headset was overridden and from whom, also on the record's page", async () => {
  await tap(OVERRIDDEN);

  await see("Holder override · was on record with East Depot");
});

it("clears one flag on a double tap, and Undo brings it back", async () => {
  await see("No location");

  await tap("Mark seen");
  await seeNo("No location");
  await tap("Mark seen", { afterMs: 150 });
  await tap("Undo");

  await see("No location");
  await see(OVERRIDDEN);
});
