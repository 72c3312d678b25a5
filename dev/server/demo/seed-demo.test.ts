import { indexListedSerials, readLabel } from "@baton/domain";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createPostgresStore } from "../../../server/src/db/store";
import { Caller } from "../../../server/testing/caller";
import { Person } from "../../../server/testing/person";
import { onBothStores } from "../../../server/testing/stores";
import { createThrowawayDatabase } from "../../../server/testing/throwaway-database";
import { buildStandIn } from "../build-stand-in";
import { labelGroups } from "../labels/label-groups";
import { createMemoryStore } from "../memory-store";
import { dayFromToday, onDay } from "./calendar";
import { seedDemo } from "./seed-demo";

describe.each(["memory", "PostgreSQL"])("the demo data in %s", kind => {
  let database, store, app;

  beforeAll(async () => {
    database = kind === "PostgreSQL" ? await createThrowawayDatabase() : null;
    store = database ? createPostgresStore(database.url) : createMemoryStore();
    app = await buildStandIn(store, () => undefined);
    await seedDemo(store);
  });

  afterAll(async () => {
    await app.close();
    await store.close();
    await database?.drop();
  });

  async function signIn(name) {
    const phone = new Caller(app);
    const email = `${name}@baton.example`;

    await phone.askForCode(email);
    const { code } = (await phone.get(`/dev/codes?email=${email}`)).body;
    const { token, user } = (await phone.enterCode(email, code)).body;

    return new Person(app, token, user);
  }

  it("is not added a second time", async () => {
    const before = await store.read.moves.countBy("kind", {});

    await seedDemo(store);

    expect(await store.read.moves.countBy("kind", {})).toEqual(before);
  });

  it.each([
    ["keeper", ["handoff", "parcel", "shipment"]],
    ["keeper2", ["handoff", "shipment"]],
    ["south", ["shipment"]],
    ["carrier", ["handoff"]],
    ["manager", ["discrepancy", "report"]],
    ["newcomer", []],
  ])("gives %s tasks about %j", async (name, kinds) => {
    const tasks = await (await signIn(name)).tasks();

    expect(new Set(tasks.map(task => task.subject.kind))).toEqual(new Set(kinds));
  });

  it("has parcels in every status", async () => {
    const parcels = await (await signIn("keeper")).parcels();

    expect(parcels.map(each => each.status).sort()).toEqual([
      "delivered",
      "draft",
      "packed",
      "sent",
      "sent",
    ]);
  });

  it("has loans in every status", async () => {
    const counts = await store.read.loans.countBy("status", {});

    expect(Object.fromEntries(counts)).toEqual({ planned: 2, out: 3, returned: 1, cancelled: 1 });
  });

  it("flags only the two records that are meant to be", async () => {
    const records = await (await signIn("manager")).flagged();

    expect(records.map(record => record.flags)).toEqual([["override"], ["no_location"]]);
  });

  it("has tasks that are blocked, not made and overdue, and a loan with no carrier", async () => {
    const manager = await signIn("manager");

    const { body } = await manager.get(
      `/attention?today=${dayFromToday(0)}&startedAt=${onDay(0, 0)}`,
    );

    expect(body.concerns.map(each => each.concern)).toEqual(["blocked", "not_made", "overdue"]);
    expect(body.loansWithoutCarrier).toHaveLength(1);
  });

  it("offers odd labels that read as their captions say", async () => {
    const { groups } = (await app.inject("/dev/labels.json")).json();
    const listed = indexListedSerials(groups[0].labels.map(label => label.text));
    const read = word => {
      const { text } = groups.at(-1).labels.find(label => label.caption.startsWith(word));
      return readLabel(text, { listed, isKnown: () => false });
    };

    expect(read("GS1")).toEqual({ kind: "serial", serial: "HX7A000123" });
    expect(read("Carton").serials).toHaveLength(10);
    expect(read("Product").doubt.reason).toBe("product_barcode");
    expect(read("Typo").doubt.suggestion).toBe("HX7A000124");
    expect(read("Not a serial").kind).toBe("invalid");
  });

  it("draws a barcode for every label", async () => {
    const labels = (await labelGroups(store.read)).flatMap(group => group.labels);

    const { body } = await app.inject("/dev/labels");

    expect(body.match(/<svg/g)).toHaveLength(labels.length);
  });
});

describe("a database that holds other accounts", () => {
  onBothStores(() => {
    it("gets no demo data", async ({ store, manager }) => {
      const before = await manager.get("/directory");

      await seedDemo(store);

      expect(await manager.get("/directory")).toEqual(before);
    });

    it("shows none of its serials as labels", async ({ store, operations, warehouse }) => {
      await operations.expectShipment(warehouse, ["QM4C100017"]);

      expect(await labelGroups(store.read)).toEqual([]);
    });
  });
});
