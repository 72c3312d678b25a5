import { expect, it } from "vitest";
import { releasedDrafts, releasedRequests } from "../../testing/release-1.0/stored-work";
import { picture } from "../testing/inputs";
import { openUpgradedCompany, restoreReleasedDatabase } from "../testing/released-database";
import { migrateDatabase } from "./db/migrate";

const DERIVED_TABLES = ["fleet_changes", "serial_pages"];

// A shipment's count is worked out again, without the scans that were struck off.
const DERIVED_COLUMNS = ["received_count", "last_passed_over_at"];

const serial = number => `VR2K${String(number).padStart(6, "0")}`;

function withoutDerivedColumns(row) {
  return Object.fromEntries(
    Object.entries(row).filter(([name]) => !DERIVED_COLUMNS.includes(name)),
  );
}

async function sendReleasedOutbox(keeper) {
  const replies = [];

  for (const { photosToUpload, path, body } of releasedRequests) {
    for (const id of photosToUpload) await keeper.upload(await picture().toBuffer(), id);
    replies.push({ path, ...(await keeper.post(path, body)) });
  }

  return replies;
}

async function whereAre(manager, numbers) {
  const headsets = await Promise.all(numbers.map(number => manager.headset(serial(number))));
  return headsets.map(({ status, holderName }) => `${status}: ${holderName}`);
}

it("keeps every value of every record", async () => {
  const { databaseUrl, sql } = await restoreReleasedDatabase();
  const tables = await sql(
    "select tablename as name from pg_tables where schemaname = 'public' and tablename <> all($1)",
    [DERIVED_TABLES],
  );
  for (const table of tables) table.rows = await sql(`select * from ${table.name}`);

  await migrateDatabase(databaseUrl);

  expect(tables.filter(table => table.rows.length > 0)).toHaveLength(22);
  for (const { name, rows } of tables) {
    const kept = rows.map(row => expect.objectContaining(withoutDerivedColumns(row)));
    expect(await sql(`select * from ${name}`), name).toEqual(expect.arrayContaining(kept));
  }
});

it("shows each headset with its holder", async () => {
  const { manager } = await openUpgradedCompany();

  expect(await whereAre(manager, [2, 3, 4, 5, 8, 9, 14, 90, 977])).toEqual([
    "at_borrower: Canal Clinic",
    "in_transit: Parcel to West Depot",
    "in_warehouse: East Depot",
    "in_warehouse: West Depot",
    "under_repair: East Depot",
    "retired: East Depot",
    "with_carrier: Cas Visser",
    "at_borrower: Canal Clinic",
    "retired: East Depot",
  ]);
});

it("finds its headsets by a part of their serials", async () => {
  const { manager } = await openUpgradedCompany();

  const { body } = await manager.get("/headsets?serial=0097");

  expect(body.headsets).toMatchObject([{ serial: serial(977) }]);
});

it("accepts every item that a 1.0 phone had queued", async () => {
  const { keeper } = await openUpgradedCompany();

  const replies = await sendReleasedOutbox(keeper);

  expect(replies).toHaveLength(13);
  expect(replies.filter(reply => reply.status !== 200)).toEqual([]);
});

it("moves the headsets that those items name", async () => {
  const { keeper, manager } = await openUpgradedCompany();

  await sendReleasedOutbox(keeper);

  expect(await whereAre(manager, [19, 20, 21, 23, 51])).toEqual([
    "with_carrier: Cas Visser",
    "at_borrower: Dune School",
    "at_borrower: Canal Clinic",
    "in_warehouse: East Depot",
    "in_warehouse: East Depot",
  ]);
});

it("flags none of those items, and keeps the one flag that nobody had seen", async () => {
  const { keeper, manager } = await openUpgradedCompany();

  await sendReleasedOutbox(keeper);

  expect(await manager.flagged()).toMatchObject([{ flags: ["unverified_acceptance"] }]);
});

it("honours the acceptance code in a 1.0 draft", async () => {
  const { keeper, carrier, sql } = await openUpgradedCompany();
  const { id, subjectId, acceptance } = releasedDrafts.find(draft => draft.acceptance);

  await keeper.give(carrier, [serial(17), { serial: serial(18), condition: "minor" }], {
    clientId: id,
    draftId: subjectId,
    acceptanceToken: acceptance.token,
  });

  expect(await sql("select accepted_by, flags::text[] from moves where id = $1", [id])).toEqual([
    { accepted_by: "Cas Visser", flags: [] },
  ]);
});

it("marks a parcel's headset missing that had been settled as not delivered", async () => {
  const { manager } = await openUpgradedCompany();

  const { missingSince, events } = await manager.headset(serial(6));

  expect(events[0]).toMatchObject({ kind: "missing", confirmedAt: missingSince });
});
