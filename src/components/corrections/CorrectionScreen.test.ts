import { screen } from "@testing-library/react-native";
import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { loseFirstReply } from "../../../testing/faults";
import { startHandoff } from "../../../testing/flows";
import { A, B, C } from "../../../testing/inputs";
import { scan, see, seeNo, tap, type } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B, C]);
  await company.keeper.give([A, B], company.clinic);
});

async function findAs(person, serial) {
  const phone = await openAs(company, person);
  await tap("Headsets");
  await tap("Scan to find");
  await scan(phone, serial);

  return phone;
}

const totals = () =>
  company.sql(`select name, status, count(*)::int from headsets join sites on id = holder_id
    group by name, status order by name, status`);

const markMissing = serial =>
  company.manager.post("/corrections", {
    kind: "missing",
    serials: [serial],
    reason: "Not on its shelf",
  });

it("records a theft as lost, with no photo and no damage report", async () => {
  await findAs(company.manager, A);

  await tap("Correct");
  await tap("Write off as lost");
  await type("Reason", "Stolen from the ward");
  await tap("Write off as lost");

  await see("Lost from Canal Clinic");
  await see("Mira Smit: Stolen from the ward");
  await see("Retired since");
  await tap("Holder");
  await screen.findByLabelText(/^Borrower.*: 1 headset$/);
  expect(await company.sql("select * from damage_reports")).toEqual([]);
  expect(await totals()).toEqual([
    { name: "Canal Clinic", status: "at_borrower", count: 1 },
    { name: "Canal Clinic", status: "retired", count: 1 },
    { name: "East Depot", status: "in_warehouse", count: 1 },
  ]);
});

it("strikes a delivery to the wrong borrower, and puts it right", async () => {
  await company.insert("sites", {
    name: "Dune School",
    kind: "borrower",
    city: "Delft",
    lat: 52,
    lng: 4,
  });
  await findAs(company.manager, A);

  await tap("Handed to Canal Clinic");
  await tap("Strike");
  await type("Reason", "Wrong borrower chosen");
  await tap("Strike handoff");
  await see(/^Struck by Mira Smit: Wrong borrower chosen/);

  await tap("Correct");
  await tap("Set the holder");
  await tap("Dune School");
  await type("Reason", "They went to the school");
  await tap("Set the holder");
  await see("Struck");
  await tap("Back");

  await see("Moved to Dune School");
  expect(await see("Handed to Canal Clinic")).toHaveStyle({
    textDecorationLine: "line-through",
  });
  await tap("Holder");
  await screen.findByLabelText("Borrower: 2 headsets");
  expect(await totals()).toEqual([
    { name: "Dune School", status: "at_borrower", count: 2 },
    { name: "East Depot", status: "in_warehouse", count: 1 },
  ]);
});

it("offers each correction only for the headsets that it can apply to", async () => {
  await Promise.all([A, B, C].map(markMissing));
  await findAs(company.manager, C);

  await tap("Received at East Depot");
  await see("Recorded by");
  await tap("Correct");

  await see("Not a headset");
  await see("Applies to 1 of 3");
  await seeNo("Mark missing");
});

it("keeps the reason when the correction can't be sent", async () => {
  const phone = await findAs(company.manager, A);
  await tap("Correct");
  await tap("Mark missing");
  await type("Reason", "Nobody has seen it");

  phone.setSignal(false);
  await tap("Mark missing");
  await see(/reach the server/);
  phone.setSignal(true);
  await tap("Mark missing");

  await see("Mira Smit: Nobody has seen it");
});

it("has nothing left to send once a correction whose reply was lost shows up", async () => {
  loseFirstReply(await findAs(company.manager, A), "/corrections");
  await tap("Correct");
  await tap("Mark missing");
  await type("Reason", "Nobody has seen it");

  await tap("Mark missing");

  await see("1 left out: already missing or retired.");
  await see("There is nothing to change.");
});

it("tells a keeper who finds a missing headset that this records nothing", async () => {
  await markMissing(C);

  await findAs(company.keeper, C);

  await see(/^You have found a missing headset. Nothing is recorded yet/);
  await see("Missing from East Depot");
  await seeNo("Correct");
});

it("says that a missing headset is found when a handoff scans it", async () => {
  await markMissing(C);
  const phone = await openAs(company, company.keeper);

  await startHandoff("Give", "Canal Clinic");
  await scan(phone, C);

  await see("Was missing, now found");
});
