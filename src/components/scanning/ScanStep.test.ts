import { fireEvent, screen } from "@testing-library/react-native";
import { Vibration } from "react-native";
import { launch, openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { fillDisk } from "../../../testing/faults";
import { scanShipment } from "../../../testing/flows";
import { A, B, serials, X } from "../../../testing/inputs";
import {
  enterSerial,
  eventually,
  moment,
  returnToApp,
  scan,
  scannedRows,
  see,
  showing,
  showLabel,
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

it("makes 60 rows of 60 serials that come 30 ms apart", async () => {
  for (const serial of serials(60)) {
    showLabel(phone, serial);
    await moment(30);
  }

  await see("Scanned 60");
});

it("reopens with 25 rows after being killed as row 25 is signalled", async () => {
  const killed = new Promise(resolve => {
    phone.device.playSound = sound => phone.sounds.push(sound) === 25 && resolve(fillDisk());
  });
  for (const serial of serials(25)) showLabel(phone, serial);
  await killed;

  launch(phone);

  await see("East Depot · 25 of 60");
});

it("gives added, unexpected, invalid and duplicate each their own sound", async () => {
  await scan(phone, A, X, "https://example.com/help");
  await enterSerial(A);

  expect(phone.sounds).toEqual(["added", "unexpected", "invalid", "duplicate"]);
});

it("is silent once scan sounds are turned off in Profile", async () => {
  await tap("Back");
  await tap("Profile");
  fireEvent(await screen.findByLabelText("Scan sounds"), "valueChange", false);
  await tap("Home");

  await scanShipment(phone, [A]);

  await see("Scanned 1");
  expect(phone.sounds).toEqual([]);
});

it("vibrates for a duplicate, but not for a label that only stays in view", async () => {
  const vibrate = jest.spyOn(Vibration, "vibrate").mockClear();
  await scan(phone, A);
  showLabel(phone, B);
  showLabel(phone, B);

  await enterSerial(A);

  expect(vibrate).toHaveBeenCalledTimes(1);
});

it("adds a Code 39 serial only after a second read, even a listed one", async () => {
  showLabel(phone, B, true);
  showLabel(phone, A, true);
  showLabel(phone, A, true);

  await eventually(() => expect(scannedRows()).toEqual([A]));
});

it("takes a hardware scan again while a search's results are on screen", async () => {
  await tap("Search");
  fireEvent(await type("Search this list", "vr2k"), "blur");
  await see("Showing only serials that contain VR2K");

  await enterSerial(A);

  await see("Scanned 1");
});

it("asks once for a carton label, and marks its rows", async () => {
  await scan(phone, `${A},${B}`);

  await tap("Add all 2");

  await eventually(() => expect(showing("Expected · Carton label")).toHaveLength(2));
});

it("signals a failure, and adds no row, when the disk is full", async () => {
  fillDisk();

  await scan(phone, A);

  await see(/^Not saved/);
  expect([phone.sounds, scannedRows()]).toEqual([["invalid"], []]);
});

it("hands the torch and the zoom to the camera", async () => {
  await tap("Turn torch on");
  await tap("Zoom in");

  expect([...phone.cameras]).toMatchObject([{ torch: true, zoom: "medium" }]);
});

it("leaves typing when the camera fails", async () => {
  phone.cameras.forEach(camera => camera.onFailure());
  await see(/^The camera didn't start/);

  await enterSerial(` ${A.toLowerCase()} `);

  await eventually(() => expect(scannedRows()).toEqual([A]));
});

it("leads from a blocked camera to Settings, and scans on return", async () => {
  phone.cameraPermission = "blocked";
  await returnToApp();
  await tap("Allow camera");
  expect(phone.settingsOpened).toBe(1);

  phone.cameraPermission = "granted";
  await returnToApp();
  await scan(phone, A);

  await see("Scanned 1");
});
