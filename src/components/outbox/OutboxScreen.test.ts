import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { problem, webPage } from "../../../testing/faults";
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

async function queueAHandoffThatGets(answer) {
  phone.intercept = (call, pass) => (call.path === "/handoffs" ? answer(pass) : pass());

  await giveToClinic(phone, [A]);
  await tap("Done");
  await tap(/1 queued item/);
}

async function sendNowUntilAttempt(count) {
  while (phone.callsTo("/handoffs").length < count) await tap("Send now");
}

async function haveAHandoffRefused(...scanned) {
  await company.manager.writeOff(A);
  await giveToClinic(phone, scanned);
  await see("Refused");
}

it("keeps an item through twelve 503s, and has it stored once after the 200", async () => {
  await queueAHandoffThatGets(() => problem(503));
  await sendNowUntilAttempt(12);
  await see(/1[2-9] attempts/);

  phone.intercept = (_call, pass) => pass();
  await returnToApp();

  await see("Everything is sent");
  expect(await handoffs()).toHaveLength(1);
});

it("says that a Wi-Fi login page is why an item is still there", async () => {
  await queueAHandoffThatGets(() => webPage());

  await see(/This Wi-Fi may need a login/);
});

it("lets the user set an item aside after five 500s", async () => {
  await queueAHandoffThatGets(() => problem(500));
  await sendNowUntilAttempt(5);

  await tap("Set aside so the rest can go");

  await see("1 item to fix");
});

it("asks for leave to notify only once something has to wait", async () => {
  expect(phone.wasAskedToNotify).toBe(false);

  await queueAHandoffThatGets(() => problem(503));

  expect(phone.wasAskedToNotify).toBe(true);
});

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

it("reopens refused work as a whole draft, which keeps its original time", async () => {
  await haveAHandoffRefused(A, B);

  await tap("Fix");
  await tap("Edit");
  await eventually(() => expect(scannedRows()).toEqual([B, A]));
  await tap(`Remove ${A}`);
  await tap("Remove");
  await tap("Review and confirm");
  await acceptAsBorrower();
  await see("Sent");

  const { confirmedAt } = JSON.parse(phone.callsTo("/handoffs")[0].body);
  expect(await handoffs()).toMatchObject([{ confirmed_at: confirmedAt }]);
});

it("discards refused work after asking", async () => {
  await haveAHandoffRefused(A);
  await tap("Close");
  await tap("1 item to fix");

  await tap("Discard");
  await see('Discard "Give to Canal Clinic"?');
  await tap("Discard");

  await see("Everything is sent");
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
