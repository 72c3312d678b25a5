import { fireEvent, screen } from "@testing-library/react-native";
import { launch, openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { A, B, C, D, FIX, serials, X } from "../../../testing/inputs";
import { eventually, returnToApp, scan, see, seeNo, tap } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
});

/** A second keeper sends these with More to come. */
async function colleagueCounts(scanned) {
  const tom = await company.hire("Tom Peeters", "keeper", company.east);
  const now = new Date().toISOString();
  const items = scanned.map(serial => ({ serial, condition: "good" }));

  return tom.post("/counts", { ...FIX, startedAt: now, confirmedAt: now, items, moreToCome: true });
}

async function missingSerials() {
  return (await company.headsets()).filter(each => each.missing_since).map(each => each.serial);
}

const seeFigure = label =>
  eventually(() => expect(screen.queryAllByLabelText(label)).not.toEqual([]));

it("turns 161 on the books and 158 on the shelf into 158 in stock and 3 missing", async () => {
  const stock = serials(161);
  await company.stock(stock);
  await colleagueCounts(stock.slice(2, 158));
  const phone = await openAs(company, company.keeper);

  await tap("Count stock");
  await scan(phone, A, B);
  await see("158 of 161");
  await tap("Review and finish");
  await seeFigure("With Tom Peeters's 156: 158 of 161 found");
  await see("3 will be marked missing, until anyone scans them.");
  await tap("Finish");
  await tap("See the result");
  await seeFigure(/by Kim Bakker: 158 of 161 found/);

  expect(await missingSerials()).toEqual(stock.slice(158));

  await openAs(company, company.manager);
  await tap("Headsets");
  await seeFigure("In stock: 158");
  await see("Counted today · +3 missing");
  await tap(/East Depot/);
  await tap(/Last stock count/);
  await seeFigure("Not found: 3");
  await see("Tom Peeters");
});

it("resumes a count after a restart, and finishes it without signal", async () => {
  await company.stock([A, B, C, D]);
  await company.keeper.give([D], company.clinic);
  const phone = await openAs(company, company.keeper);
  await tap("Count stock");
  await scan(phone, A, D);
  await see("Scanned 2");
  // The directory reaches the disk up to a second after it is fetched.
  await eventually(() => expect([...phone.files.values()].join()).toContain("Canal Clinic"));

  phone.setSignal(false);
  launch(phone);
  await tap("Continue stock count");
  await scan(phone, B, X);
  await tap("Review and finish");
  await see(/On.record.at.Canal.Clinic/);
  await tap("Finish");
  await see("Saved on this phone");
  await tap("Done");
  await tap("Headsets");
  await see("Counted today · +1 missing");
  await seeFigure("In stock: 3");

  phone.setSignal(true);
  await eventually(async () => expect(await missingSerials()).toEqual([C]));
});

it("joins two parts that were both made without signal", async () => {
  await company.stock([A, B, C]);
  const phone = await openAs(company, company.keeper);
  phone.setSignal(false);
  await tap("Count stock");
  await scan(phone, A);
  await tap("Review and finish");
  fireEvent(await screen.findByLabelText("More to come"), "valueChange", true);
  await tap("Send my part");
  await tap("Done");

  await tap("Count stock");
  await scan(phone, B);
  await see("2 of 3");
  await tap("Review and finish");
  await tap("Finish");
  await see("Saved on this phone");
  phone.setSignal(true);

  await eventually(async () => expect(await missingSerials()).toEqual([C]));
});

it("abandons a count that a colleague left open", async () => {
  await company.stock([A, B]);
  await colleagueCounts([A]);
  await openAs(company, company.keeper);

  await tap(/Stock count under way/);
  await tap("Abandon count");
  await tap("Abandon");
  await see(/^Abandoned today .* by Kim Bakker/);
  await tap("Back");

  await seeNo("Stock count under way");
});

it("counts no other warehouse for a keeper who was moved while her count waited", async () => {
  await company.stock([A, B]);
  const phone = await openAs(company, company.keeper);
  await tap("Count stock");
  await scan(phone, A);
  phone.setSignal(false);
  await tap("Review and finish");
  await tap("Finish");
  await see("Saved on this phone");

  await company.sql(
    "update staff_users set site_id = $1 where id = $2",
    company.west.id,
    company.keeper.id,
  );
  phone.setSignal(true);
  await returnToApp();

  await see("This belongs to a warehouse that isn't yours.");
  expect(await company.sql("select from stock_counts")).toEqual([]);
});
