import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { problem, webPage } from "../../../testing/faults";
import { giveToClinic } from "../../../testing/flows";
import { A } from "../../../testing/inputs";
import { returnToApp, see, tap } from "../../../testing/user";

let company;
let phone;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A]);
  phone = await openAs(company, company.keeper);
});

async function queueAHandoffThatGets(answer) {
  phone.intercept = (call, pass) => (call.path === "/handoffs" ? answer(pass) : pass());

  await giveToClinic(phone, [A]);
  await tap("Done");
  await tap(/1 queued item/);
}

async function sendNowUntilAttempt(count) {
  while (phone.callsTo("/handoffs").length < count) await tap("Send now");
}

it("keeps an item through twelve 503s, and has it stored once after the 200", async () => {
  await queueAHandoffThatGets(() => problem(503));
  await sendNowUntilAttempt(12);
  await see(/1[2-9] attempts/);

  phone.intercept = (_call, pass) => pass();
  await returnToApp();

  await see("Everything is sent");
  expect(await company.sql("select id from handoffs")).toHaveLength(1);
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
