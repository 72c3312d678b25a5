import { openAs } from "../testing/app";
import { startCompany } from "../testing/company";
import { loseFirstReply } from "../testing/faults";
import { acceptWithCode, giveToClinic, startHandoff } from "../testing/flows";
import { A, B, FIX } from "../testing/inputs";
import { scan, see, tap } from "../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B]);
});

it("5. makes the carrier the holder of two headsets from a warehouse, with place and time", async () => {
  const phone = await openAs(company, company.carrier);

  await startHandoff("Receive", "Kim Bakker");
  await scan(phone, A, B);
  await tap("Review and confirm");
  await acceptWithCode(company, company.keeper);
  await tap("Confirm");
  await see("Sent");

  const withCarrier = { status: "with_carrier", holder_id: company.carrier.id };
  expect(await company.headsets()).toMatchObject([withCarrier, withCarrier]);
  expect(await company.sql("select * from handoffs")).toMatchObject([
    { lat: FIX.lat, lng: FIX.lng, confirmed_at: expect.any(String) },
  ]);
});

it("7. queues a handoff in airplane mode, and stores it once although it is sent twice", async () => {
  const phone = await openAs(company, company.keeper);
  phone.setSignal(false);
  await giveToClinic(phone, [A]);
  await see("Offline · 1 queued item");

  loseFirstReply(phone, "/handoffs");
  phone.setSignal(true);
  await see("Sent");

  expect(phone.callsTo("/handoffs")).toHaveLength(2);
  expect(await company.sql("select id from handoffs")).toHaveLength(1);
});

it("8. saves a handoff with no location and a flag when location is denied", async () => {
  const phone = await openAs(company, company.keeper, {
    locationPermission: "denied",
    findFix: async () => ({ failure: "denied" }),
  });

  await giveToClinic(phone, [A]);
  await see("Sent");

  expect(await company.sql("select lat, lng from handoffs")).toEqual([{ lat: null, lng: null }]);
  expect(await company.manager.get("/flags")).toMatchObject({
    records: [{ flags: ["no_location"] }],
  });
});
