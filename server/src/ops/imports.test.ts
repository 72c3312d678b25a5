import { describe, expect, it } from "vitest";
import { A, B, C, manySerials, times } from "../../testing/inputs";
import { onPostgres } from "../../testing/stores";
import { importHeadsets } from "./import-headsets";
import { importShipment } from "./import-shipment";
import { runCommand } from "./run-command";
import { csv } from "./testing/list-files";

function expectShipment(databaseUrl, lines, changes = {}) {
  const options = { site: "Harbour Depot", reference: "CN-77", ...changes };

  return runCommand(databaseUrl, options, tx => importShipment(tx, csv(...lines), options));
}

function loadFleet(databaseUrl, lines, options = {}) {
  return runCommand(databaseUrl, options, tx => importHeadsets(tx, csv(...lines), options));
}

function loadHeadsets(databaseUrl, lines, changes = {}) {
  return loadFleet(databaseUrl, lines, { site: "Harbour Depot", ...changes });
}

onPostgres(() => {
  describe("importing a shipment", () => {
    it("gives only that warehouse's keepers a task", async ({ databaseUrl, keeper, farKeeper }) => {
      await expectShipment(databaseUrl, [A, B]);

      expect(await keeper.tasks()).toMatchObject([
        { subject: { reference: "CN-77", expectedCount: 2 } },
      ]);
      expect(await farKeeper.tasks()).toEqual([]);
    });

    it("gives each headset its model once it is received", async ({ databaseUrl, keeper }) => {
      await expectShipment(databaseUrl, ["SN,Model", `${A},Q4`, `${B},Q5`]);
      const [task] = await keeper.tasks();

      await keeper.confirm({ id: task.refId }, [A, B]);

      expect(await keeper.headset(B)).toMatchObject({ model: "Q5" });
    });

    it("makes nothing twice, even when run at the same moment", async ({ databaseUrl, sql }) => {
      await times(3, () => expectShipment(databaseUrl, ["SN,Model", `${A},Q4`, B]));
      await expectShipment(databaseUrl, ["SN,Model", B, `${A},Q4`], { reference: "cn-77" });

      expect(await sql("select from inbound_shipments")).toHaveLength(1);
      expect(await sql("select from tasks")).toHaveLength(1);
    });

    it("refuses another list under the same reference", async ({ databaseUrl }) => {
      await expectShipment(databaseUrl, [A, B]);

      await expect(expectShipment(databaseUrl, [A, C])).rejects.toThrow("with a different list");
    });

    it("warns of serials in the fleet or on another shipment", async ({ databaseUrl, stock }) => {
      await stock([A]);
      await expectShipment(databaseUrl, [B]);

      const lines = await expectShipment(databaseUrl, [A, B, C], { reference: "CN-78" });

      expect(lines.slice(-2)).toEqual([
        `Already in the fleet: ${A}.`,
        `Also expected on CN-77: ${B}.`,
      ]);
    });

    it("refuses a borrower", async ({ databaseUrl, borrower }) => {
      const attempt = expectShipment(databaseUrl, [A], { site: borrower.name });

      await expect(attempt).rejects.toThrow("only a warehouse");
    });
  });

  describe("importing headsets", () => {
    it("puts them at the site, with an event", async ({ databaseUrl, borrower, manager }) => {
      await loadHeadsets(databaseUrl, ["SN,Model", `${A},Q4`], { site: " orbit arcade" });

      expect(await manager.headset(A)).toMatchObject({
        model: "Q4",
        status: "at_borrower",
        holderId: borrower.id,
        lastLat: borrower.lat,
        events: [{ kind: "import", flags: [] }],
      });
    });

    it("leaves one that has moved since where it is", async ({ databaseUrl, keeper, carrier }) => {
      await loadHeadsets(databaseUrl, [A]);
      await keeper.give(carrier, [A]);

      const lines = await loadHeadsets(databaseUrl, [A, B]);

      expect(lines).toContain(`Already on record, so left as they are: ${A}.`);
      expect(await keeper.headset(A)).toMatchObject({
        holderId: carrier.id,
        events: [{ kind: "handoff" }, { kind: "import" }],
      });
    });

    it("takes a list at the limit", async ({ databaseUrl, sql }) => {
      await loadHeadsets(databaseUrl, manySerials(20_000));

      expect(await sql("select count(*)::int from custody_events")).toEqual([{ count: 20_000 }]);
    });

    it("saves nothing on a dry run, and says what would happen", async ({ databaseUrl, sql }) => {
      const lines = await loadHeadsets(databaseUrl, [A, B], { dryRun: true });

      expect(lines).toContain("Harbour Depot gets 2 new headsets.");
      expect(await sql("select from headsets")).toEqual([]);
    });

    it("lists the sites when the name matches none", async ({ databaseUrl }) => {
      await expect(loadHeadsets(databaseUrl, [A], { site: "Hill" })).rejects.toThrow("Hill Depot");
    });

    it("takes an id when two sites share a name", async ({ databaseUrl, operations, manager }) => {
      const twin = await operations.addSite("Harbour Depot", "warehouse", 1, 2);
      await expect(loadHeadsets(databaseUrl, [A])).rejects.toThrow(twin.id);

      await loadHeadsets(databaseUrl, [A], { site: twin.id });

      expect(await manager.headset(A)).toMatchObject({ holderId: twin.id });
    });
  });

  describe("importing headsets with a column of sites", () => {
    const holders = sql =>
      sql("select serial, name from headsets join sites on id = holder_id order by serial");

    it.for(["Site", "location", "Current location", "asset.location"])(
      "puts each at the site under %j",
      async (heading, { databaseUrl, sql }) => {
        await loadFleet(databaseUrl, [
          `SN,${heading}`,
          `${A},Hill Depot`,
          `${B}, orbit  arcade`,
          `${C},HILL DEPOT`,
        ]);

        expect(await holders(sql)).toEqual([
          { serial: A, name: "Hill Depot" },
          { serial: B, name: "Orbit Arcade" },
          { serial: C, name: "Hill Depot" },
        ]);
      },
    );

    it("says what each site gets", async ({ databaseUrl }) => {
      const lines = await loadFleet(databaseUrl, [
        "SN,Site",
        `${A},Hill Depot`,
        `${B},Orbit Arcade`,
        `${C},Hill Depot`,
      ]);

      expect(lines.slice(-2)).toEqual([
        "Hill Depot gets 2 new headsets.",
        "Orbit Arcade gets 1 new headset.",
      ]);
    });

    it("goes by Site when Location is there too", async ({ databaseUrl, sql }) => {
      await loadFleet(databaseUrl, ["SN,Location,Site", `${A},Shelf 4,Hill Depot`]);

      expect(await holders(sql)).toEqual([{ serial: A, name: "Hill Depot" }]);
    });

    it("names a bad serial, an unknown site and a blank one in one run", async ({
      databaseUrl,
    }) => {
      const attempt = loadFleet(databaseUrl, ["SN,Site", "n/a,Hill Depot", `${B},Hill`, `${C},`]);

      await expect(attempt).rejects.toThrow(
        /row 2, "n\/a".*row 3, no site is named "Hill".*row 4, the site is blank.*Hill Depot/s,
      );
    });

    it("asks for an id when two sites share a row's name", async ({ databaseUrl, operations }) => {
      const twin = await operations.addSite("Hill Depot", "warehouse", 1, 2);

      await expect(loadFleet(databaseUrl, ["SN,Site", `${A},Hill Depot`])).rejects.toThrow(twin.id);
    });

    it("asks for --site when there is no such column", async ({ databaseUrl }) => {
      await expect(loadFleet(databaseUrl, ["SN", A])).rejects.toThrow("Give --site");
    });

    it("refuses a row that names another site than --site", async ({ databaseUrl }) => {
      const attempt = loadHeadsets(databaseUrl, [
        "SN,Site",
        `${A},Harbour Depot`,
        `${B},Hill Depot`,
      ]);

      await expect(attempt).rejects.toThrow(
        /^In row 3, the site is "Hill Depot", not Harbour Depot/,
      );
    });

    it("lets --site stand over a shelf or a blank", async ({ databaseUrl }) => {
      const lines = await loadHeadsets(databaseUrl, ["SN,Location", `${A},Shelf 4`, `${B},`]);

      expect(lines).toContain("Harbour Depot gets 2 new headsets.");
    });
  });
});
