import { launch, openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { markSent } from "../../../testing/flows";
import { A, B, C, D } from "../../../testing/inputs";
import { assignAParcel, expectParcels } from "../../../testing/parcels";
import { returnToApp, scan, see, seeNo, tap, type } from "../../../testing/user";

let company;
let tom;
let parcel;
let phone;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B, C, D]);
  tom = await company.hire("Tom Okafor", "keeper", company.east);
  parcel = await assignAParcel(company);
});

const tomPacks = serials => tom.pack(serials, company.west, { draftId: parcel.id });

describe("while she scans into a task's parcel", () => {
  beforeEach(async () => {
    phone = await openAs(company, company.keeper);
    await tap("To West Depot");
    await scan(phone, A, B);
  });

  async function loseTheParcelOffline() {
    phone.setSignal(false);
    await tap("Mark packed");
    await markSent();
    await see("Offline · 2 queued items");
    await tomPacks([C]);
    phone.setSignal(true);
  }

  it("discards her Mark sent with her refused packing", async () => {
    await loseTheParcelOffline();

    await tap("Discard");
    await see(/Discarded with it/);
    await tap("Discard");

    await see("Packed, not sent yet");
    await expectParcels(company, [{ status: "packed", serials: [C] }]);
  });

  it("makes her refused packing its own parcel, sent under her tracking number", async () => {
    await loseTheParcelOffline();

    await tap("Make these their own parcel");

    await expectParcels(company, [
      { status: "sent", serials: [A, B], trackingNumber: "TRK12345" },
      { status: "packed", serials: [C] },
    ]);
  });

  it("shows it as sent once a colleague has sent it, and moves her scans to a new one", async () => {
    await tom.markSent(await tomPacks([C]), "SC-4471");
    await returnToApp();
    await see("This parcel was sent from another phone meanwhile.");

    await tap("Move to a new parcel");
    await tap("Mark packed");

    await expectParcels(company, [{ status: "packed", serials: [A, B] }, { serials: [C] }]);
  });

  it("offers her scans to the parcel for the rest of a plan", async () => {
    await company.sql("update parcels set expected_count = 3");
    await tom.markSent(await tomPacks([C]), "SC-4471");
    await returnToApp();

    await tap("Move to a new parcel");
    await tap("Yes");
    await tap("Mark packed");

    await expectParcels(company, [
      { serials: [A, B], plan: { expectedCount: 2 } },
      { serials: [C] },
    ]);
  });

  it("moves her scans to a new parcel once a colleague has deleted it", async () => {
    await tom.post(`/parcels/${parcel.id}/delete`);
    await tap("Mark packed");

    await tap("Move to a new parcel");
    await tap("Mark packed");

    await expectParcels(company, [{ status: "packed", serials: [A, B] }]);
  });
});

describe("while she has a packed parcel of 3 open", () => {
  beforeEach(async () => {
    await tomPacks([A, B, C]);
    phone = await openAs(company, company.keeper);
    await tap("To West Depot");
  });

  async function markSentOffline() {
    phone.setSignal(false);
    await markSent();
    await see("Offline · 1 queued item");
  }

  it("says before Mark sent that a colleague has handed one off", async () => {
    await tap("Mark sent");
    await tap("Swift Cargo");
    await type("Tracking number", "TRK12345");
    await tom.give([A], company.clinic);

    await tap("Mark sent");
    await see(`It no longer holds ${A}.`);
    await tap("Send 2 headsets");

    await expectParcels(company, [{ status: "sent", serials: [B, C] }]);
  });

  it("says so afterwards when her phone didn't know, until she has read it", async () => {
    phone.setSignal(false);
    await tom.give([A], company.clinic);
    await markSentOffline();
    phone.setSignal(true);
    await see("Taken out after packing");

    launch(phone);
    await tap("1 sent item to check");
    await see(`Held by Canal Clinic: ${A}.`);
    await tap("Got it");

    await seeNo("1 sent item to check");
  });

  it("keeps her tracking number when a colleague had repacked it", async () => {
    await markSentOffline();
    await tom.post(`/parcels/${parcel.id}/unpack`);
    await tomPacks([A, B, C, D]);
    phone.setSignal(true);

    await see(`This parcel has changed since you saw it. It now also holds ${D}.`);
    await tap("Send 4 headsets");

    await expectParcels(company, [
      { status: "sent", serials: [A, B, C, D], trackingNumber: "TRK12345" },
    ]);
  });
});
