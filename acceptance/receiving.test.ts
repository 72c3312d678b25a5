import { screen } from "@testing-library/react-native";
import { openAs } from "../testing/app";
import { startCompany } from "../testing/company";
import { receiveShipment, scanShipment, takePhoto } from "../testing/flows";
import { A, B, C } from "../testing/inputs";
import { button, enterSerial, eventually, see, tap, type } from "../testing/user";

let company;
let phone;

beforeEach(async () => {
  company = await startCompany();
  await company.expectShipment([A, B, C]);
  phone = await openAs(company, company.keeper);
});

it("2. puts three scanned headsets in the warehouse, at its position and the present time", async () => {
  await receiveShipment(phone, [A, B, C]);
  await see("Sent");

  const { id, lat, lng } = company.east;
  const headsets = await company.headsets();

  expect(headsets).toMatchObject(
    [A, B, C].map(serial => ({
      serial,
      status: "in_warehouse",
      holder_id: id,
      last_lat: lat,
      last_lng: lng,
    })),
  );
  expect(Math.abs(Date.now() - Date.parse(headsets[0].last_event_at))).toBeLessThan(60_000);
});

it("3. keeps one row for a serial that is scanned twice", async () => {
  await scanShipment(phone, [A, A]);
  await enterSerial(A);

  await see(/already scanned/);
  expect(screen.getAllByRole("button", { name: `Remove ${A}` })).toHaveLength(1);
});

it("4. says that ab! is not a headset serial", async () => {
  await tap("CN-1");

  await enterSerial("ab!");

  expect(await see("Not a headset serial.")).toBeOnTheScreen();
});

it("6. saves damage only with a photo and a note, and then shows it open in Damage Review", async () => {
  await scanShipment(phone, [A]);
  await tap(A);
  await tap("Damaged");
  await type("Describe the damage", "Left lens is cracked");
  expect(button("Save")).toBeDisabled();

  await takePhoto();
  await tap("Save");
  await eventually(async () =>
    expect(await company.sql("select status from damage_reports")).toEqual([{ status: "open" }]),
  );

  await openAs(company, company.manager);
  await tap("Damage");
  await see("Left lens is cracked");
  expect(button(A)).toHaveTextContent(/Open/);
});
