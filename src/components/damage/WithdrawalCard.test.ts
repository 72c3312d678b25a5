import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { takePhoto } from "../../../testing/flows";
import { A } from "../../../testing/inputs";
import { eventually, scan, see, tap, type } from "../../../testing/user";

it("withdraws a report from its headset's page before there is signal to send it", async () => {
  const company = await startCompany();
  await company.stock([A]);
  const phone = await openAs(company, company.carrier);
  phone.setSignal(false);
  await tap("Scan to find");
  await scan(phone, A);
  await tap("Report damage");
  await takePhoto();
  await type("Describe the damage", "Strap torn off");
  await tap("Save");

  await tap("Withdraw");
  await see("Withdraw this report?");
  await tap("Withdraw");
  phone.setSignal(true);

  await eventually(async () =>
    expect(await company.sql("select kind from damage_decisions")).toEqual([{ kind: "withdraw" }]),
  );
});
