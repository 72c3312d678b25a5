import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { problem } from "../../../testing/faults";
import { confirmReceipt, scanShipment, takePhoto } from "../../../testing/flows";
import { A, B, C, X } from "../../../testing/inputs";
import { button, eventually, scan, see, tap, type } from "../../../testing/user";

let company;
let shipment;

beforeEach(async () => {
  company = await startCompany();
  shipment = await company.expectShipment([A, B, C]);
});

async function reviewASwap() {
  await company.keeper.receive(shipment, [A, B, X]);

  const phone = await openAs(company, company.manager);
  await tap("CN-1");
  await see("Differences settled");
  return phone;
}

it("shows the manager what is missing and what is unexpected, from the task", async () => {
  await reviewASwap();

  expect(button(C)).toHaveTextContent(/Not scanned/);
  expect(button(X)).toHaveTextContent(/Not on the list/);
});

it("retires a record that was scanned in error", async () => {
  await reviewASwap();

  await tap(X);
  await tap("Scanned in error");
  await see("Settle the remaining 1");

  expect((await company.headsets()).at(-1)).toMatchObject({ serial: X, status: "retired" });
});

it("closes the task when the rest is settled at once", async () => {
  await reviewASwap();

  await tap("Settle the remaining 2");
  await type("Note (optional)", "Claimed from the supplier");
  await tap("Settle");
  await see(/Claimed from the supplier/);
  await tap("Back");

  await see("Nothing waiting for you.");
});

it("keeps the typed note when a settlement fails", async () => {
  const phone = await reviewASwap();
  phone.intercept = (call, pass) => (call.method === "POST" ? problem(503) : pass());
  await tap(C);
  await type("Note (optional)", "Claimed from the supplier");

  await tap("Not delivered");
  await see("The server said 503.");
  phone.intercept = (call, pass) => pass();
  await tap("Not delivered");

  await see("Settle the remaining 1");
  await see(/Claimed from the supplier/);
});

it("lets a manager strike a pallet code off a shipment whose count it made up", async () => {
  const countOnly = await company.expectShipment(3, { reference: "CN-2" });
  await company.keeper.receive(countOnly, [A, B, "PALLET-0042-EAST"]);
  await openAs(company, company.manager);
  await tap("Shipments");
  await tap("Received");
  await tap("CN-2");

  await tap("Strike off scans");
  await tap("PALLET-0042-EAST");
  await tap("Strike off 1");
  await type("Reason", "The pallet's own label");
  await tap("Strike off");

  await see("1 struck off");
  expect(button("1 headset")).toHaveTextContent(/Fewer than the expected count/);
});

it("shares a report with the differences and the damaged units' photos", async () => {
  await company.keeper.report(A, { shipmentId: shipment.id });
  const phone = await reviewASwap();

  await tap("Share report");

  await eventually(() => expect(phone.sharedPages[0]).toContain(`<td>${C}</td><td>Missing`));
  expect(phone.sharedPages[0]).toContain('<img src="data:image/jpeg;base64,/9j/');
});

it("keeps HTML in a note as plain text in that report", async () => {
  await company.keeper.report(A, {
    shipmentId: shipment.id,
    note: "<script>alert(1)</script> & <b>",
  });
  const phone = await reviewASwap();

  await tap("Share report");

  await eventually(() =>
    expect(phone.sharedPages[0]).toContain(
      "<p>&lt;script&gt;alert(1)&lt;/script&gt; &amp; &lt;b&gt;</p>",
    ),
  );
});

it("puts damage that is reported from the shipment's page on its claim", async () => {
  await company.keeper.receive(shipment, [A, B, C]);
  await openAs(company, company.keeper);
  await tap("Shipments");
  await tap("Received");
  await tap("CN-1");

  await tap("3 headsets by Kim Bakker");
  await tap(B);
  await tap("Report damage");
  await takePhoto();
  await type("Describe the damage", "Strap torn off");
  await tap("Save");

  await eventually(async () => {
    const { reports } = await company.manager.get(`/shipments/${shipment.id}`);
    expect(reports).toMatchObject([{ serial: B, note: "Strap torn off" }]);
  });
});

it("closes the manager's task by itself when a keeper adds the late carton", async () => {
  await company.keeper.receive(shipment, [A, B]);
  expect(await company.manager.tasks()).toHaveLength(1);
  const phone = await openAs(company, company.keeper);

  await tap("Shipments");
  await tap("Received");
  await tap("CN-1");
  await tap("Add a late carton");
  await scan(phone, C);
  await confirmReceipt();
  await see("Sent");

  expect(await company.manager.tasks()).toEqual([]);
});

it("lets a keeper reach a received shipment for a late carton without signal", async () => {
  await company.keeper.receive(shipment, [A, B]);
  const phone = await openAs(company, company.keeper);
  phone.setSignal(false);

  await tap("Shipments");
  await tap("Received");
  await scanShipment(phone, [C]);

  await see("3 of 3");
});
