import { fireEvent, screen } from "@testing-library/react-native";
import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { A, B, C, FIX } from "../../../testing/inputs";
import { eventually, returnToApp, see, seeNo, tap, type } from "../../../testing/user";
import { ROW_HEIGHT } from "../ui/Row";

let company;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B, C]);
});

async function sendParcel(serials) {
  const { id } = await company.keeper.post("/parcels", {
    destinationSiteId: company.clinic.id,
    serials,
  });

  await company.keeper.post(`/parcels/${id}/sent`, {
    ...FIX,
    confirmedAt: new Date().toISOString(),
    cargoCompany: "Swift Cargo",
    trackingNumber: "TRK12345",
  });
}

async function openHolder(person, name) {
  await openAs(company, person);
  await tap("Headsets");
  await tap(name);
}

async function correctBoth(correction, reason, holder?) {
  await tap("Correct");
  await tap("Choose all 2");
  await tap("Correct 2");
  await tap(correction);
  if (holder) await tap(holder);
  await type("Reason", reason);
  await tap(correction);
  await seeNo(correction);
}

const seeFigure = label => eventually(() => screen.getByLabelText(label));

it("moves a leaver's headsets to the warehouse where they were handed in", async () => {
  await company.keeper.give([A, B], company.carrier);
  await company.sql("update staff_users set active = false where id = $1", company.carrier.id);
  await openHolder(company.manager, "Cas Visser");
  await seeFigure("Deactivated account: 2 headsets");

  await correctBoth("Set the holder", "Handed in on his last day", "West Depot");
  await see("No headsets");
  await tap("Back");

  await seeFigure("In stock: 3");
  await seeFigure("On the way: 0");
  const { holderName, events } = await company.manager.get(`/headsets/${B}`);
  expect(holderName).toBe("West Depot");
  expect(events).toMatchObject([
    { kind: "holder_set", performedByName: "Mira Smit", reason: "Handed in on his last day" },
    { kind: "handoff", toName: "Cas Visser" },
    { kind: "receipt" },
  ]);
});

it("marks all that a lost parcel holds missing, and then writes it off", async () => {
  await sendParcel([A, B]);
  await openHolder(company.manager, "Parcel to Canal Clinic");

  await correctBoth("Mark missing", "No trace since the hub");
  await seeFigure("Parcel · 2 missing not counted: 0 headsets");
  await tap("Back");
  await seeFigure("All models: 3 headsets");
  await seeFigure("On the way: 0");

  await tap("Missing");
  await correctBoth("Write off as lost", "The cargo company paid the claim");
  await see("None is missing");
  await tap("Back");

  await seeFigure("All models · 2 retired not counted: 1 headset");
  await seeNo("Parcel to Canal Clinic");
  const { status, events, reports } = await company.manager.get(`/headsets/${A}`);
  expect([status, reports]).toEqual(["retired", []]);
  expect(events.slice(0, 3).map(event => event.kind)).toEqual(["lost", "missing", "parcel_sent"]);
});

it("drops a chosen headset that a colleague moves meanwhile", async () => {
  await openHolder(company.manager, "East Depot");
  await tap("Correct");
  await tap(A);
  await tap(B);
  await see("Correct 2");

  await company.keeper.give([A], company.clinic);
  await returnToApp();

  await see("Correct 1");
});

it("gives a carrier a parcel's tracking number, and no way to correct it", async () => {
  await sendParcel([A]);

  await openHolder(company.carrier, "Parcel to Canal Clinic");

  await see("TRK12345");
  await seeNo("Correct");
});

it("reaches the last headset of a long list by scrolling", async () => {
  const serials = Array.from({ length: 250 }, (_, index) => `ZZ${10_000 + index}`);
  await company.keeper.receive(await company.expectShipment(serials), serials);
  await openHolder(company.keeper, "East Depot");

  await eventually(() => {
    const [row] = screen.getAllByText("since today");
    fireEvent.scroll(row, { nativeEvent: { contentOffset: { x: 0, y: 245 * ROW_HEIGHT } } });

    expect(screen.getByText("ZZ10249")).toBeOnTheScreen();
  });
});

it("lists a holder's latest records", async () => {
  await openHolder(company.keeper, "East Depot");

  await tap("Records");

  await see(/CN-0/);
});
