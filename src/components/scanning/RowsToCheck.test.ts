import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { receiveShipment, scanShipment } from "../../../testing/flows";
import { A, B, C, D } from "../../../testing/inputs";
import { eventually, scannedRows, see, seeNo, tap, type } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
});

async function scanInto(expected, labels) {
  await company.expectShipment(expected);
  const phone = await openAs(company, company.keeper);

  await scanShipment(phone, labels);
  return phone;
}

async function retype(serial) {
  await tap("Check");
  await tap("Type the serial");
  await type("Serial", serial);
  await tap("Save");
}

const onServer = async () => (await company.headsets()).map(headset => headset.serial);

describe("a count-only shipment", () => {
  it("warns of a prefixed repeat, a carton's number and a headset in stock", async () => {
    await company.stock([D]);

    const phone = await scanInto(5, [A, B, `S${B}`, "BOX-0014", D]);

    expect(phone.sounds).toEqual(["added", "added", "unexpected", "unexpected", "unexpected"]);
  });

  it("records the length that was kept, and not the one that was removed", async () => {
    await scanInto(4, ["BOX-0014", A, B, C, "ZT9000441", "BOX-0015"]);
    await tap("Review and confirm");

    await tap("Remove all. To check: 8 characters long");
    await tap("Keep all");
    await tap("Confirm");
    await see("Sent");

    expect(await onServer()).toEqual([A, B, C, "ZT9000441"]);
  });
});

describe("correcting a row by typing", () => {
  it("replaces the row, and the result line names the new one", async () => {
    await scanInto([A, B], ["BOX-0014"]);

    await retype(B.toLowerCase());

    await see(`${B} added`);
    expect(scannedRows()).toEqual([B]);
  });

  it("leaves Undo to take the corrected row away", async () => {
    await scanInto([A, B], [A, "BOX-0014"]);
    await retype(B);
    await see(`${B} added`);

    await tap("Undo");

    await eventually(() => expect(scannedRows()).toEqual([A]));
  });

  it("offers no Undo when the headset had a row already", async () => {
    await scanInto([A, B], [A, "BOX-0014"]);

    await retype(A);

    await see(`${A} already scanned`);
    await seeNo("Undo");
    expect(scannedRows()).toEqual([A]);
  });

  it("keeps the row when what is typed is no serial", async () => {
    await scanInto([A, B], ["BOX-0014"]);

    await retype("ab!");
    await see("Not a headset serial.");
    await tap("Cancel");

    expect(scannedRows()).toEqual(["BOX-0014"]);
  });
});

it("clears the result line when its row is removed", async () => {
  await scanInto([A, B], ["BOX-0014"]);

  await tap("Check");
  await tap("Remove");

  await see("Scanned 0");
  await seeNo("Undo");
});

it("finds no difference between plain labels and a list that carries the prefix S", async () => {
  const shipment = await company.expectShipment([`S${A}`, `S${B}`]);
  const phone = await openAs(company, company.keeper);

  await receiveShipment(phone, [A, `S${A}`, B]);
  await see("Sent");

  expect(await company.manager.get(`/shipments/${shipment.id}`)).toMatchObject({
    receivedCount: 2,
    differences: [],
  });
});
