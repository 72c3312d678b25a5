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
import { A, B, C, FIX, X } from "../../../testing/inputs";
import { button, eventually, scan, scannedRows, see, tap, type } from "../../../testing/user";

let company;
let phone;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B, C]);
});

const handoffs = () => company.sql("select * from handoffs");
const flagged = async () => (await company.manager.get("/flags")).records;
const firstConfirmedAt = () => JSON.parse(phone.callsTo("/handoffs")[0].body).confirmedAt;

/** A is written off only as the handoff arrives, so the phone can't know of it. */
async function openAsKeeperWhoseHandoffIsRefused() {
  phone = await openAs(company, company.keeper);

  phone.intercept = async (call, pass) => {
    if (call === phone.callsTo("/handoffs")[0]) await company.manager.writeOff(A);
    return pass();
  };
}

async function haveAHandoffRefused(...scanned) {
  await openAsKeeperWhoseHandoffIsRefused();
  await giveToClinic(phone, scanned);
  await see("Refused");
}

async function haveAHandoffWithACodeRefused() {
  await openAsKeeperWhoseHandoffIsRefused();
  await startHandoff("Give", "Cas Visser");
  await scan(phone, A, B);
  await tap("Review and confirm");
  await acceptWithCode(company, company.carrier);
  await tap("Confirm");
  await see("Refused");
}

async function haveAReceiptRefused() {
  const { id } = await company.expectShipment([X]);
  phone = await openAs(company, company.keeper);
  await scanShipment(phone, [X]);

  phone.setSignal(false);
  await confirmReceipt();
  await company.sql("update inbound_shipments set site_id = $1 where id = $2", company.west.id, id);
  phone.setSignal(true);

  await see("Refused");
  await tap("Close");
}

async function edit({ remove, add = [] }) {
  await tap("Fix");
  await tap("Edit");
  await tap(`Remove ${remove}`);
  await tap("Remove");
  await scan(phone, ...add);
  await tap("Review and confirm");
}

it("resends the rest with their time and place when one was retired", async () => {
  await haveAHandoffRefused(A, B);

  await tap("Fix");
  await tap("Remove 1 and resend");

  await eventually(async () =>
    expect(await handoffs()).toMatchObject([{ confirmed_at: firstConfirmedAt(), lat: FIX.lat }]),
  );
});

it("resends the rest under the counterpart's code, unflagged", async () => {
  await haveAHandoffWithACodeRefused();

  await tap("Fix");
  await tap("Remove 1 and resend");
  await eventually(async () => expect(await handoffs()).toHaveLength(1));

  expect(await flagged()).toEqual([]);
});

it("reopens refused work as a whole draft", async () => {
  await haveAHandoffRefused(A, B);

  await tap("Fix");
  await tap("Edit");

  await eventually(() => expect(scannedRows()).toEqual([B, A]));
});

it("keeps the time and the acceptance through an edit that only removes", async () => {
  await haveAHandoffRefused(A, B);

  await edit({ remove: A });
  await tap("Confirm");
  await see("Sent");

  expect(await handoffs()).toMatchObject([
    { confirmed_at: firstConfirmedAt(), accepted_by: "Dana Reyes" },
  ]);
});

it("stamps an edit anew when the user says that it is happening now", async () => {
  await haveAHandoffRefused(A);

  await edit({ remove: A, add: [B] });
  await tap("Now");
  await acceptAsBorrower();
  await see("Sent");

  const [{ confirmed_at }] = await handoffs();
  expect(Date.parse(confirmed_at)).toBeGreaterThan(Date.parse(firstConfirmedAt()));
});

it("records a headset that was there then under the counterpart's name, flagged", async () => {
  await haveAHandoffWithACodeRefused();

  await edit({ remove: A, add: [C] });
  await tap("Then");
  await tap("Confirm");
  await see("Sent");

  expect(await flagged()).toMatchObject([
    { confirmedAt: firstConfirmedAt(), acceptedBy: "Cas Visser", flags: ["unverified_acceptance"] },
  ]);
});

it("leaves delivered headsets at the borrower when a typo in their pickup is corrected", async () => {
  phone = await openAs(company, company.carrier);
  phone.setSignal(false);
  await startHandoff("Receive", "Kim Bakker");
  await scan(phone, A, B, X);
  await tap("Review and confirm");
  await tap("Accept by name instead");
  await type(/^Their name/, "Kim Bakker");
  await tap("Confirm");
  await tap("Done");
  await giveToClinic(phone, [A, B]);
  await tap("Done");
  phone.setSignal(true);

  await tap(/1 item to fix/);
  await edit({ remove: X, add: [C] });
  await tap("Confirm");
  await eventually(async () => expect(await handoffs()).toHaveLength(2));

  const statuses = (await company.headsets()).map(headset => headset.status);
  expect(statuses).toEqual(["at_borrower", "at_borrower", "with_carrier"]);
});

it("shows a refusal's message on its task", async () => {
  await haveAReceiptRefused();

  await eventually(() => expect(button("CN-1")).toHaveTextContent(/1 headset.*warehouse.*Refused/));
});

it("sends unrelated work past a refused item", async () => {
  await haveAReceiptRefused();

  await giveToClinic(phone, [B]);

  await see("Sent");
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
