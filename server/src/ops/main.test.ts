import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { readXlsx } from "hucre";
import { expect, it } from "vitest";
import { A, B } from "../../testing/inputs";
import { onPostgres } from "../../testing/stores";
import { csv } from "./testing/list-files";

const main = fileURLToPath(new URL("main.ts", import.meta.url));

const toDepot = ["--reference", "CN-77", "--site", "Harbour Depot"];

function ops(databaseUrl, ...words) {
  const env = { DATABASE_URL: databaseUrl, TZ: "America/Chicago" };

  return new Promise(resolve => {
    execFile(process.execPath, ["--import", "tsx", main, ...words], { env }, (error, out, err) =>
      resolve({ status: error?.code ?? 0, out, err }),
    );
  });
}

onPostgres(() => {
  it("migrates with no setting but DATABASE_URL", async ({ databaseUrl }) => {
    const result = await ops(databaseUrl, "migrate");

    expect(result).toMatchObject({ status: 0, out: "The database is up to date.\n" });
  });

  it("makes a shipment due at noon, local time", async ({ databaseUrl, keeper }) => {
    const { out } = await ops(
      databaseUrl,
      "import-shipment",
      csv(A, B),
      ...toDepot,
      "--due=2031-02-03",
    );

    expect(out).toContain("Task for Kim, due 3 February 2031.");
    expect(await keeper.tasks()).toMatchObject([{ dueAt: "2031-02-03T18:00:00.000Z" }]);
  });

  it.for(["03/02/2031", "2031-02-30"])("refuses the due date %s", async (due, { databaseUrl }) => {
    const result = await ops(databaseUrl, "import-shipment", csv(A), ...toDepot, "--due", due);

    expect(result).toMatchObject({ status: 1, err: expect.stringContaining("year-month-day") });
  });

  it("imports none of a list with one bad row, and fails", async ({ databaseUrl, sql }) => {
    const result = await ops(databaseUrl, "import-headsets", csv(A, B, A), "--site=Harbour Depot");

    expect(result).toEqual({
      status: 1,
      out: "",
      err: `${A} is listed twice, in row 1 and row 3.\nNothing was imported.\n`,
    });
    expect(await sql("select from headsets")).toEqual([]);
  });

  it("exports a month as the local calendar has it", async ({
    databaseUrl,
    operations,
    warehouse,
    keeper,
  }) => {
    const file = join(dirname(csv(A)), "finance.xlsx");
    const shipment = await operations.expectShipment(warehouse, [A]);
    await keeper.confirm(shipment, [A], { confirmedAt: "2025-04-01T03:30:00.000Z" });

    await ops(databaseUrl, "export", file, "--month", "2025-03");

    const { sheets } = await readXlsx(await readFile(file));
    const [, [when, serial]] = sheets.find(sheet => sheet.name === "Moves").rows;
    expect([when, serial]).toEqual([new Date("2025-03-31T22:30Z"), A]);
  });

  it.for([
    [["finance.xlsx", "--month=2027-13"], "Give a real month as year-month"],
    [["finance.csv"], "Give a name that ends in .xlsx."],
  ])("refuses to export %j", async ([words, message], { databaseUrl }) => {
    const result = await ops(databaseUrl, "export", ...words);

    expect(result).toMatchObject({ status: 1, err: expect.stringContaining(message) });
  });
});
