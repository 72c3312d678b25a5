import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { startHandoff } from "../../../testing/flows";
import { A } from "../../../testing/inputs";
import { scan, see, tap, type } from "../../../testing/user";

it("receives from a deactivated carrier who still holds a headset", async () => {
  const company = await startCompany();
  await company.stock([A]);
  await company.keeper.give([A], company.carrier);
  await company.sql("update staff_users set active = false where id = $1", company.carrier.id);
  const phone = await openAs(company, company.keeper);

  await startHandoff("Receive", "Cas Visser");
  await scan(phone, A);
  await tap("Review and confirm");
  await type(/^Their name/, "Cas Visser");
  await tap("Confirm");
  await see("Sent");

  expect(await company.headsets()).toMatchObject([{ holder_id: company.east.id }]);
});
