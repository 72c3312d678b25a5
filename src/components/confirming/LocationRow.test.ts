import { screen, within } from "@testing-library/react-native";
import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { scanShipment } from "../../../testing/flows";
import { A, FIX } from "../../../testing/inputs";
import { returnToApp, see, tap } from "../../../testing/user";

let company;

async function reviewWith(hardware) {
  company = await startCompany();
  await company.expectShipment([A]);

  const phone = await openAs(company, company.keeper, hardware);
  await scanShipment(phone, [A]);
  await tap("Review and confirm");
  return phone;
}

it("says what is recorded before the first location prompt", async () => {
  const findFix = jest.fn(async () => ({ fix: FIX }));
  await reviewWith({ locationPermission: "undetermined", findFix });
  await see("What Baton records");
  expect(findFix).not.toHaveBeenCalled();

  await tap("Continue");

  await see("±12 m");
});

it("offers only Continue there, as Apple requires", async () => {
  await reviewWith({ locationPermission: "undetermined" });
  await see("What Baton records");

  const sheet = within(screen.UNSAFE_getByProps({ role: "dialog" }));

  expect(sheet.getByRole("button")).toHaveTextContent("Continue");
});

it("waits for the fix when Confirm is pressed during the search", async () => {
  let finish;
  await reviewWith({ findFix: () => new Promise(resolve => (finish = resolve)) });
  await tap("Confirm");

  finish({ fix: FIX });
  await see("Sent");

  expect(await company.sql("select lat from moves")).toEqual([{ lat: FIX.lat }]);
});

it("asks before going on when that search finds nothing", async () => {
  let finish;
  await reviewWith({ findFix: () => new Promise(resolve => (finish = resolve)) });
  await tap("Confirm");

  finish({ failure: "no_fix" });
  await tap("Confirm without it");
  await see("Sent");

  expect(await company.sql("select lat from moves")).toEqual([{ lat: null }]);
});

it("links to Settings when location is denied, and looks again on return", async () => {
  const phone = await reviewWith({ findFix: async () => ({ failure: "denied" }) });

  await tap("Open settings");
  phone.findFix = async () => ({ fix: FIX });
  await returnToApp();

  await see("Location found");
  expect(phone.settingsOpened).toBe(1);
});
