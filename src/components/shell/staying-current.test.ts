import { fireEvent, screen } from "@testing-library/react-native";
import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { problem, silence } from "../../../testing/faults";
import { giveToClinic, scanShipment, startHandoff } from "../../../testing/flows";
import { A, B, C, D, X } from "../../../testing/inputs";
import { returnToApp, scan, see, tap, type } from "../../../testing/user";

let company;
let shipment;
let phone;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([X]);
  shipment = await company.expectShipment([A, B, C, D]);
  phone = await openAs(company, company.keeper);
});

async function colleagueReceives(serials, more) {
  const colleague = await company.hire("Bo Lind", "keeper", company.east);
  await colleague.receive(shipment, serials, more);
}

const carrierCollects = from => company.carrier.give([X], from, { direction: "receive" });

it("counts on Review what a colleague has received meanwhile", async () => {
  await scanShipment(phone, [B, C]);
  await colleagueReceives([A, B], { moreToCome: true });

  await tap("Review and confirm");
  await tap("Missing: 1");

  await see(D);
});

it("doesn't say that a shipment stays open once a colleague has closed it", async () => {
  await scanShipment(phone, [B]);
  await tap("Review and confirm");
  await see("More to come");
  fireEvent(screen.getByLabelText("More to come"), "valueChange", true);
  await see(/stays open/);
  await tap("Keep scanning");
  await colleagueReceives([A], { moreToCome: false });

  await tap("Review and confirm");

  await see("Confirm receipt");
  expect(screen.queryByText(/stays open|More to come/)).toBeNull();
});

it("asks for no override of a headset that the giver collected while the screen was open", async () => {
  await startHandoff("Receive", "Cas Visser");
  await carrierCollects(company.east);
  await scan(phone, X);

  await tap("Review and confirm");

  await see("Confirm handoff");
});

it("opens Review with the age of its figures when the server doesn't answer", async () => {
  await scanShipment(phone, [A]);
  phone.intercept = silence;

  await tap("Review and confirm");

  await see("Confirm receipt");
  await see(/^Last updated/);
  expect(phone.calls.at(-1).signal.aborted).toBe(false);
});

it("finds a serial while the server doesn't answer", async () => {
  phone.intercept = silence;

  await tap("Headsets");
  await type("Serial, holder or model", X.slice(3));

  await see(X);
});

it("shows the new holder offline, on a page that was last loaded before the move", async () => {
  await tap("Headsets");
  await type("Serial, holder or model", X);
  await tap(X);
  await see("Received at East Depot");
  await tap("Back");
  await carrierCollects(company.east);
  await returnToApp();
  await see("Cas Visser");
  phone.setSignal(false);

  await tap(X);

  await see("Its last move is not in the history below yet.");
  await see("Cas Visser");
});

it("shows a later move over a sent handoff, although another download keeps failing", async () => {
  phone.intercept = (call, pass) => (call.path === "/parcels" ? problem(503) : pass());
  await giveToClinic(phone, [X]);
  await see("Sent");
  await tap("Done");

  await carrierCollects(company.clinic);
  await returnToApp();
  await tap("Headsets");

  await see("Cas Visser");
});
