import { screen } from "@testing-library/react-native";
import { launch, openAs, phoneOf } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { receiveShipment } from "../../../testing/flows";
import { A } from "../../../testing/inputs";
import { createPhone } from "../../../testing/phone";
import { eventually, returnToApp, see, signIn, signOut, tap } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
});

it.each([
  ["keeper", ["Home", "Shipments", "Parcels", "Headsets", "Profile"]],
  ["carrier", ["Home", "Headsets", "Profile"]],
  ["manager", ["Home", "Shipments", "Damage", "Headsets", "Profile"]],
])("gives a %s their own tabs", async (role, tabs) => {
  await openAs(company, company[role]);

  expect(screen.getAllByRole("tab").map(tab => tab.props.accessibilityLabel)).toEqual(tabs);
});

it("leads a link to Sign in while nobody is signed in", async () => {
  launch(createPhone(company.url), `/headset/${A}`);

  await see("We will e-mail you a six-digit code.");
});

it("leads a carrier's link to a manager's screen Home", async () => {
  launch(await phoneOf(company, company.carrier), "/flags");

  await see("Today");
});

it("signs a deactivated user out on their next call", async () => {
  await openAs(company, company.keeper);
  await company.sql("update staff_users set active = false where email = $1", company.keeper.email);

  await returnToApp();

  await see("You were signed out. Sign in again, or ask operations.");
});

it("clears at a signed-out launch what a sign-out in the background left behind", async () => {
  const phone = createPhone(company.url);
  phone.files.set("viewed photo", "a cracked lens");

  launch(phone);

  await eventually(() => expect(phone.files.size).toBe(0));
});

it("keeps one user's unsent work from the next, and sends it when they return", async () => {
  const bo = await company.hire("Bo Jansen", "keeper", company.east);
  await company.expectShipment([A]);
  const phone = await openAs(company, company.keeper);
  phone.setSignal(false);
  await receiveShipment(phone, [A]);
  await tap("Done");
  await signOut();
  await see("1 unsent item on this phone will go when the owner signs in.");

  phone.setSignal(true);
  await signIn(company, bo);
  await see("Nothing waiting for you.");
  await signOut();
  expect(await company.headsets()).toEqual([]);

  await signIn(company, company.keeper);
  await eventually(async () => expect(await company.headsets()).toMatchObject([{ serial: A }]));
});

it("shows a way on, not a blank screen, when a screen crashes", async () => {
  const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
  const phone = await openAs(company, company.carrier);
  phone.device.camera.Scanner = () => {
    throw new Error("The camera view broke.");
  };

  await tap("Scan to find");

  await see("Something went wrong");
  quiet.mockRestore();
});
