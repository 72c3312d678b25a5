import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readXlsx } from "hucre";
import { afterEach, beforeEach, expect, it } from "vitest";
import { A, B, C } from "../../../testing/inputs";
import { DUE_BACK_ON, lend } from "../../../testing/loans";
import { onPostgres } from "../../../testing/stores";
import { exportWorkbook } from "./export-workbook";
import { monthOf } from "./month";

const LONG_AGO = "2025-03-14T10:00:00.000Z";

let folder, file;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), "export-"));
  file = join(folder, "finance.xlsx");
});
afterEach(() => rm(folder, { recursive: true }));

/** Each sheet's rows by their headings, as a library other than the writer reads them. */
async function exported(store, when = Date.now()) {
  await exportWorkbook(store, file, monthOf(new Date(when)));
  const { sheets } = await readXlsx(await readFile(file));

  return Object.fromEntries(
    sheets.map(({ name, rows: [headings, ...rows] }) => [
      name,
      rows.map(row => Object.fromEntries(headings.map((each, index) => [each, row[index]]))),
    ]),
  );
}

const movesOf = ({ Moves }) => Moves.map(move => [move.Serial, move.From, move.To]);

onPostgres(() => {
  it("lists the stock without the retired, and the missing as missing", async company => {
    const { store, stock, manager } = company;
    await stock([A, B, C]);
    await manager.correct("missing", [B]);
    await manager.correct("lost", [C]);

    const { Stock, Totals } = await exported(store);

    expect(Stock).toMatchObject([
      { Serial: A, Status: "In warehouse", Holder: "Harbour Depot" },
      { Serial: B, Status: "Missing", Holder: "Harbour Depot" },
    ]);
    expect(Totals.at(-1)).toMatchObject({ "In warehouse": 1, Missing: 1, Total: 2 });
  });

  it("says what each loan still has out", async company => {
    const loan = await lend(company, [A, B, C]);
    await loan.collect([A], { rest: "follows" });

    const { Loans, Stock } = await exported(company.store);

    expect(Loans).toMatchObject([
      { Borrower: "Orbit Arcade", Status: "Running", Delivered: 3, Returned: 1, "Still out": 2 },
    ]);
    expect(Stock[1]).toMatchObject({ Loan: Loans[0].Loan, "Due back": new Date(DUE_BACK_ON) });
  });

  it("lists a handoff once that both parties recorded", async company => {
    const { store, stock, keeper, carrier, warehouse } = company;
    await stock([A]);
    await keeper.give(carrier, [A]);
    await carrier.take(warehouse, [A]);

    expect(movesOf(await exported(store))).toEqual([
      [A, null, "Harbour Depot"],
      [A, "Harbour Depot", "Cal"],
    ]);
  });

  it("leaves out a struck handoff", async ({ store, stock, keeper, borrower, manager }) => {
    await stock([A]);
    await manager.strike((await keeper.give(borrower, [A])).body);

    expect(movesOf(await exported(store))).toEqual([[A, null, "Harbour Depot"]]);
  });

  it("leaves out a scan made in error, also once the real one has come", async company => {
    await company.stock([A, B]);
    await company.manager.correct("not_a_headset", [A, B]);
    await company.stock([A]);

    expect((await exported(company.store)).Moves).toMatchObject([{ Serial: A, Shipment: "CN-2" }]);
  });

  it("puts a move in the month when it was made, not when it synced", async company => {
    const { store, operations, warehouse, keeper } = company;
    const shipment = await operations.expectShipment(warehouse, [A]);
    await keeper.confirm(shipment, [A], { confirmedAt: LONG_AGO });

    expect((await exported(store)).Moves).toEqual([]);
    expect((await exported(store, LONG_AGO)).Moves).toMatchObject([{ Serial: A }]);
  });

  it("keeps a repaired report and leaves out a dismissed one", async company => {
    const { store, stock, keeper, manager } = company;
    await stock([A, B]);
    const repaired = await keeper.report(A);
    await manager.decide(repaired, "repair");
    await manager.decide(repaired, "return_to_service");
    await manager.decide(await keeper.report(B), "dismiss");

    expect((await exported(store)).Damage).toMatchObject([{ Serial: A, Outcome: "Repaired" }]);
  });

  it("lists an older report in the month of its write-off", async company => {
    const { store, stock, keeper, manager } = company;
    await stock([A, B]);
    await keeper.report(B, { createdAt: LONG_AGO });
    await manager.decide(await keeper.report(A, { createdAt: LONG_AGO }), "write_off");

    expect((await exported(store)).Damage).toMatchObject([{ Serial: A, Outcome: "Written off" }]);
  });

  it("lists each loss once, never as damage, and not what was found", async company => {
    const { store, stock, keeper, carrier, manager } = company;
    await stock([A, B, C]);
    await manager.correct("missing", [A, B, C]);
    await manager.correct("lost", [B]);
    await keeper.give(carrier, [C]);

    const { Losses, Damage } = await exported(store);

    expect(Losses).toMatchObject([
      { Serial: A, What: "Still missing", "Last holder": "Harbour Depot" },
      { Serial: B, What: "Written off as lost", "Found again": null },
    ]);
    expect(Damage).toEqual([]);
  });

  it("says when a lost headset was found again", async ({ store, stock, manager, warehouse }) => {
    await stock([A]);
    await manager.correct("lost", [A]);
    await manager.correct("holder", [A], { holder: { type: "site", id: warehouse.id } });

    expect((await exported(store)).Losses).toMatchObject([{ "Found again": expect.any(Date) }]);
  });

  it("keeps serials that look like numbers as text", async ({ store, stock }) => {
    const serials = ["-123456", "000123", "1234567890123456789", "1234E56", "2027-03-01"];
    await stock(serials);

    expect((await exported(store)).Stock.map(row => row.Serial)).toEqual(serials);
  });

  it.for(['=SUM(1,2)&"x"', "<b>镜片 & 🥽</b>", "Code _x0041_ shown"])(
    "keeps the note %s as text",
    async (note, { store, keeper }) => {
      await keeper.report(A, { note });

      expect((await exported(store)).Damage).toMatchObject([{ Damage: note }]);
    },
  );

  it("shows one moment, although work goes on", async ({ store, stock, keeper, carrier }) => {
    await stock([A]);
    const snapshot = work =>
      store.snapshot(async db => {
        await db.sites.first({});
        await keeper.give(carrier, [A]);
        return work(db);
      });

    const { Stock, Moves } = await exported({ ...store, snapshot });

    expect(Stock).toMatchObject([{ Holder: "Harbour Depot" }]);
    expect(Moves).toMatchObject([{ To: "Harbour Depot" }]);
  });

  it("says that the folder doesn't exist", async ({ store }) => {
    file = join(folder, "nowhere", "finance.xlsx");

    await expect(exported(store)).rejects.toThrow("can't be written: its folder doesn't exist.");
  });

  it("says that the name is a folder's", async ({ store }) => {
    await mkdir(file);

    await expect(exported(store)).rejects.toThrow("can't be written: it is a folder.");
  });

  it("leaves an earlier file as it was when the database fails", async ({ store }) => {
    await writeFile(file, "last month");
    const snapshot = () => Promise.reject(new Error("Connection lost"));

    await expect(exported({ ...store, snapshot })).rejects.toThrow("Connection lost");

    expect(await readdir(folder)).toEqual(["finance.xlsx"]);
    expect(await readFile(file, "utf8")).toBe("last month");
  });
});
