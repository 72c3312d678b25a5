import { screen } from "@testing-library/react-native";
import { launch, openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { problem, loseFirstReply } from "../../../testing/faults";
import { confirmReceipt, reportDamage, scanShipment, takePhoto } from "../../../testing/flows";
import { A, B } from "../../../testing/inputs";
import { button, eventually, scan, see, tap, type } from "../../../testing/user";

let company;
let phone;

beforeEach(async () => {
  company = await startCompany();
  await company.expectShipment([A, B]);
  phone = await openAs(company, company.keeper);
  await scanShipment(phone, [A]);
});

const reports = () => company.sql("select * from damage_reports");

async function beginReport() {
  await tap(A);
  await tap("Damaged");
  await takePhoto();
}

it("records minor wear on the row", async () => {
  await tap(A);
  await tap("Minor wear");
  await tap("Save");

  await eventually(() => expect(button(A)).toHaveTextContent(/Minor wear/));
});

it("mounts one camera at a time, and scans again afterwards", async () => {
  await reportDamage(A);

  await scan(phone, B);

  await see("Scanned 2");
  expect(phone.mostCamerasAtOnce).toBe(1);
});

it("doesn't count spaces towards the note, and says what is missing", async () => {
  await beginReport();

  await type("Describe the damage", "  bad    ");

  await see("Add a note of at least 5 characters.");
  expect(button("Save")).toBeDisabled();
});

it("takes no more than four photos from the gallery", async () => {
  phone.gallery = ["1.heic", "2.heic", "3.heic", "4.heic", "5.heic"];
  await beginReport();

  await tap("Gallery");

  await see("4 of 4");
  expect(button("Gallery")).toBeDisabled();
});

it("deletes the old file when a photo is retaken", async () => {
  await beginReport();
  const [old] = phone.photos;

  await tap("View photo 1");
  await tap("Retake");
  await tap("Take photo");

  await see("1 of 4");
  await eventually(() => expect([phone.photos.size, phone.photos.has(old)]).toEqual([1, false]));
});

it("asks before leaving with an unsaved photo, and deletes it on Discard", async () => {
  await beginReport();

  await tap("Close");
  await tap("Discard");

  await see("Damaged 0");
  await eventually(() => expect(phone.photos.size).toBe(0));
});

it("brings a half-made report back after a kill, with what the gallery had yet to hand over", async () => {
  await beginReport();
  await tap("Cracked lens");
  phone.device.gallery.pick = () => new Promise(() => (phone.pendingPicks = ["picked.jpg"]));
  await tap("Gallery");

  launch(phone);
  await tap(A);

  await see("2 of 4");
  expect(screen.getByLabelText("Describe the damage")).toHaveDisplayValue("Cracked lens. ");
});

it("resumes after a failed third upload and a restart with only the third and fourth", async () => {
  const secondManager = await company.hire("Max Peters", "manager");
  phone.setSignal(false);
  await reportDamage(A, 4);
  await see("Offline · 1 queued item");
  const photoIds = [...phone.photos];

  phone.intercept = (call, pass) =>
    call.path === "/media" && call.body.get("clientId") === photoIds[2] ? problem(503) : pass();
  phone.setSignal(true);
  await eventually(() => expect(phone.callsTo("/media").length).toBeGreaterThanOrEqual(3));

  Object.assign(phone, { calls: [], intercept: (_call, pass) => pass() });
  launch(phone);

  await eventually(async () =>
    expect(await reports()).toMatchObject([{ photo_urls: photoIds.map(id => `/media/${id}`) }]),
  );
  expect(phone.callsTo("/media").map(call => call.body.get("clientId"))).toEqual(photoIds.slice(2));
  expect([await company.manager.tasks(), await secondManager.tasks()]).toMatchObject([[{}], [{}]]);
});

it("makes no second report when the reply is lost", async () => {
  loseFirstReply(phone, "/damage-reports");

  await reportDamage(A);
  await eventually(() => expect(phone.photos.size).toBe(0));

  expect([phone.callsTo("/damage-reports").length, (await reports()).length]).toEqual([2, 1]);
});

it("shows the report when its row is reopened, and makes no second one", async () => {
  phone.setSignal(false);
  await reportDamage(A);

  await tap(A);
  await see("Strap torn off");
  await tap("Save");

  await see("Damaged 1");
  await see("Offline · 1 queued item");
});

it("withdraws the report when the row is changed to Good and the user agrees", async () => {
  await reportDamage(A);

  await tap(A);
  await tap("Good");
  await tap("Save");
  await tap("Withdraw");

  await eventually(async () => expect(await reports()).toMatchObject([{ status: "dismissed" }]));
});

it("asks about the report when its row is undone", async () => {
  await reportDamage(A);

  await tap("Undo");

  await see("Withdraw the damage report too?");
});

it("puts a report made before Confirm on the headset that the receipt creates", async () => {
  await reportDamage(A);

  await confirmReceipt();
  await see("Sent");

  expect(await company.manager.get(`/headsets/${A}`)).toMatchObject({
    events: [{ condition: "damaged" }],
    reports: [{ note: "Strap torn off" }],
  });
});

it("won't confirm a row as Good while its damage report is half made", async () => {
  await beginReport();
  await tap("Close");
  await tap("Finish later");

  await confirmReceipt();

  await see(`The damage report on ${A} is not saved`);
  expect(await company.headsets()).toEqual([]);
});
