import { launch, openAs, phoneOf } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { silence } from "../../../testing/faults";
import { confirmReceipt, receiveShipment, scanShipment } from "../../../testing/flows";
import { A, B, X } from "../../../testing/inputs";
import { eventually, moment, see, seeNo, tap } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
});

/** A keeper's phone that has seen Home once. The cache reaches the disk within a second. */
async function phoneThatHasSeenHome() {
  const phone = await openAs(company, company.keeper);
  await moment(1_200);
  return phone;
}

it("opens after a restart without a server, and receives a shipment that it never opened", async () => {
  await company.expectShipment([A, B]);
  const phone = await phoneThatHasSeenHome();
  phone.setSignal(false);

  launch(phone);
  await scanShipment(phone, [A, X]);
  await see("Unexpected 1");
  await confirmReceipt();

  await see("Saved on this phone");
});

it("shows its tasks without waiting for a server that doesn't answer", async () => {
  await company.expectShipment([A]);
  const phone = await phoneThatHasSeenHome();
  const givenUp = jest.fn();
  phone.intercept = call => silence(call).finally(givenUp);

  launch(phone);

  await see("CN-1");
  expect(givenUp).not.toHaveBeenCalled();
});

it("calls a failure a failure, not an empty day", async () => {
  const phone = await phoneOf(company, company.carrier);
  phone.setSignal(false);

  launch(phone);

  await see("Couldn't load this");
  await seeNo("Nothing waiting for you.");
});

it("leads from work finished offline to the outbox, so that it can't be done twice", async () => {
  await company.expectShipment([A]);
  const phone = await openAs(company, company.keeper);
  phone.setSignal(false);
  await receiveShipment(phone, [A]);
  await tap("Done");

  await tap("CN-1");

  await see("Send now");
});

it("filters to the overdue tasks from the panel", async () => {
  await company.expectShipment([A], { reference: "CN-LATE", dueAt: "2020-01-01" });
  await company.expectShipment([B], { reference: "CN-UNDATED" });
  await openAs(company, company.keeper);

  await tap("Overdue: 1");

  await see("CN-LATE");
  await seeNo("CN-UNDATED");
});

it("picks up a new task when the user comes back to it", async () => {
  await openAs(company, company.keeper);
  await tap("Profile");
  await company.expectShipment([A]);

  await tap("Home");

  await see("CN-1");
});

it("shows a carrier how many headsets they hold, and which", async () => {
  await company.stock([A, B]);
  await company.keeper.give([B], company.carrier);
  await openAs(company, company.carrier);

  await tap("You hold 1 headset");

  await see(B);
});

it("asks only for the fleet's changes after a restart", async () => {
  await company.stock([A]);
  const phone = await openAs(company, company.keeper);
  phone.calls = [];

  launch(phone);

  await eventually(() =>
    expect(phone.calls.find(call => call.path.startsWith("/fleet")).path).toMatch("?since="),
  );
});

it("doesn't bring a sent task back after a kill and a start without signal", async () => {
  await company.expectShipment([A]);
  const phone = await phoneThatHasSeenHome();
  const { session } = launch(phone);
  await receiveShipment(phone, [A]);
  await see("Sent");
  await eventually(() => expect(session.state.getState().workspace.outbox.items()).toEqual([]));

  phone.hasSignal = false;
  launch(phone);

  await see("Nothing waiting for you.");
});

it("keeps the draft of a shipment that was called off, until its owner discards it", async () => {
  await company.expectShipment([A]);
  await scanShipment(await openAs(company, company.keeper), [A]);
  await company.sql("delete from inbound_shipments");
  await tap("Back");

  await tap("Discard CN-1");
  await tap("Discard");

  await see("Nothing waiting for you.");
});
