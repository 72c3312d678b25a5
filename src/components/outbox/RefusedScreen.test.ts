import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import {
  acceptAsBorrower,
  acceptWithCode,
  confirmReceipt,
  giveToClinic,
  scanShipment,
  startHandoff,
} from "../../../testing/flows";
import { A, B, FIX, serials, X } from "../../../testing/inputs";
import {
  button,
  eventually,
  returnToApp,
  scan,
  scannedRows,
  see,
  tap,
} from "../../../testing/user";

let company;
let phone;

beforeEach(async () => {
  company = await startCompany();
  await company.stock(serials(40));
  phone = await openAs(company, company.keeper);
});

const handoffs = () => company.sql("select * from handoffs");

async function haveAHandoffRefused(...scanned) {
  await company.manager.writeOff(A);
  await giveToClinic(phone, scanned);
  await see("Refused");
}

it("resends the other 39 with their original time, place and acceptance when one was retired", async () => {
  await company.manager.writeOff(A);
  await startHandoff("Give", "Cas Visser");
  await scan(phone, serials(40).join(","));
  await tap("Add all 40");
  await tap("Review and confirm");
  await acceptWithCode(company, company.carrier);
  await tap("Confirm");
  await see(`Retired, so can't be handed off or packed: ${A}.`);
  expect(await handoffs()).toEqual([]);

  await tap("Fix");
  await tap("Remove 1 and resend");

  const { confirmedAt } = JSON.parse(phone.callsTo("/handoffs")[0].body);
  await eventually(async () =>
    expect(await handoffs()).toMatchObject([{ confirmed_at: confirmedAt, lat: FIX.lat }]),
  );
  expect(await company.sql("select 1 from headsets where status = 'with_carrier'")).toHaveLength(
    39,
  );
  expect(await company.manager.get("/flags")).toMatchObject({ records: [] });
});

it("reopens refused work as a whole draft, which keeps its time and acceptance", async () => {
  await haveAHandoffRefused(A, B);

  await tap("Fix");
  await tap("Edit");
  await eventually(() => expect(scannedRows()).toEqual([B, A]));
  await tap(`Remove ${A}`);
  await tap("Remove");
  await tap("Review and confirm");
  await tap("Confirm");
  await see("Sent");

  const { confirmedAt } = JSON.parse(phone.callsTo("/handoffs")[0].body);
  expect(await handoffs()).toMatchObject([
    { confirmed_at: confirmedAt, accepted_by: "Dana Reyes" },
  ]);
});

it("shows a refusal's message on its task, and sends unrelated work past it", async () => {
  const shipment = await company.expectShipment([X]);
  await returnToApp();
  await scanShipment(phone, [X]);
  await company.sql(
    "update inbound_shipments set site_id = $1 where id = $2",
    company.west.id,
    shipment.id,
  );
  await confirmReceipt();
  await see("Refused");
  await tap("Close");

  await giveToClinic(phone, [B]);
  await see("Sent");
  await tap("Done");

  expect(button("CN-1")).toHaveTextContent(/1 headset.*warehouse.*Refused/);
});

it("stamps edited work anew when a headset is added that was not there then", async () => {
  await haveAHandoffRefused(A);
  await tap("Fix");
  await tap("Edit");
  await tap(`Remove ${A}`);
  await tap("Remove");

  await scan(phone, B);
  await tap("Review and confirm");
  await acceptAsBorrower();
  await see("Sent");

  const [first, second] = phone.callsTo("/handoffs").map(call => JSON.parse(call.body).confirmedAt);
  expect(Date.parse(second)).toBeGreaterThan(Date.parse(first));
});

it("never calls work sent that was discarded", async () => {
  await haveAHandoffRefused(A);
  await tap("1 item to fix");
  await tap("Discard");
  await see('Discard "Give to Canal Clinic"?');
  await tap("Discard");

  await tap("Back");

  await see("Discarded");
});
