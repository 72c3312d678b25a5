import { expect, it } from "vitest";
import { A, B, C } from "../../testing/inputs";
import { onPostgres } from "../../testing/stores";

const depot = "(select id from sites where name = 'Harbour Depot')";
const arcade = "(select id from sites where name = 'Orbit Arcade')";
const kim = "(select id from staff_users where email = 'kim@example.com')";

const site = "insert into sites (name, kind, city, lat, lng) values";
const account = "insert into staff_users (email, display_name, role, site_id) values";
const shipment =
  "insert into inbound_shipments (reference, site_id, expected_count, expected_serials) values";
const handoff = "insert into handoffs (from_type, from_id, to_type, to_id) values";
const parcel = "insert into parcels (origin_site_id, destination_site_id) values";
const task = "insert into tasks (assignee_id, type, ref_id, due_at) values";

const slips: [string, string, string][] = [
  ["a site off the map", `${site} ('Pier', 'borrower', 'Delft', 114.1, 22.5)`, "site_is_on_earth"],
  [
    "a keeper with no warehouse",
    `${account} ('ed@example.com', 'Ed', 'keeper', null)`,
    "needs a warehouse",
  ],
  [
    "a keeper at a borrower",
    `${account} ('ed@example.com', 'Ed', 'keeper', ${arcade})`,
    "needs a warehouse",
  ],
  [
    "an e-mail in another case",
    `${account} ('KIM@example.com', 'Kim', 'carrier', null)`,
    "one_account_per_email",
  ],
  [
    "an e-mail with a space",
    `${account} ('ed@example.com ', 'Ed', 'carrier', null)`,
    "email_is_an_address",
  ],
  ["a bad serial", `${shipment} ('S1', ${depot}, 1, '{vr5k-1}')`, "Not a headset serial: 'vr5k-1'"],
  ["a null serial", `${shipment} ('S1', ${depot}, 1, '{null}')`, "Not a headset serial"],
  ["a serial listed twice", `${shipment} ('S1', ${depot}, 2, '{${A},${A}}')`, "more than once"],
  ["a shipment to a borrower", `${shipment} ('S1', ${arcade}, 1, null)`, "needs a warehouse"],
  ["a shipment past the limit", `${shipment} ('S1', ${depot}, 20001, null)`, "within_the_limit"],
  [
    "a reference used twice",
    `${shipment} ('S1', ${depot}, 1, null), ('S1', ${depot}, 2, null)`,
    "one_reference_per_site",
  ],
  [
    "a handoff to a site called staff",
    `${handoff} ('site', ${depot}, 'staff', ${arcade})`,
    "to_id names no staff",
  ],
  ["a parcel from a borrower", `${parcel} (${arcade}, ${depot})`, "needs a warehouse"],
  ["a task that points at nothing", `${task} (${kim}, 'handoff', ${depot}, null)`, "names nothing"],
  [
    "turning a staffed warehouse into a borrower",
    `update sites set kind = 'borrower'`,
    "depend on",
  ],
];

const drafts = [
  [
    "receive_shipment",
    "inbound_shipments",
    `${shipment} ('S1', ${depot}, 2, array['${A}', '${B}'])`,
  ],
  ["handoff", "handoffs", `${handoff} ('site', ${depot}, 'site', ${arcade})`],
  ["pack_parcel", "parcels", `${parcel} (${depot}, ${arcade})`],
] as const;

const CONFIRMED = `headsets custody_events moves handoffs handoff_items inbound_shipments receipts
  shipment_differences damage_reports damage_decisions photos parcels`.split(/\s+/);

onPostgres(() => {
  it("lets someone added at the console sign in", async ({ sql, signedOut }) => {
    await sql(`${site} ('Pier Depot', 'warehouse', 'Delft', 52.0, 4.36)`);
    await sql(
      `${account} ('Ed@example.com', 'Ed', 'keeper', (select id from sites where name = 'Pier Depot'))`,
    );

    expect((await signedOut.askForCode("ed@example.com")).status).toBe(200);
  });

  it.for(drafts)(
    "shows a %s task made at the console, until its work is called off",
    async ([type, table, insert], { sql, keeper }) => {
      await sql(insert);
      await sql(`${task} (${kim}, '${type}', (select id from ${table}), '2031-03-04 17:00+01')`);
      expect(await keeper.tasks()).toMatchObject([{ type, dueAt: "2031-03-04T16:00:00.000Z" }]);

      await sql(`delete from ${table}`);
      expect(await sql("select status from tasks")).toEqual([{ status: "done" }]);
    },
  );

  it.for(slips)("rejects %s", async ([, statement, complaint], { sql }) => {
    await expect(sql(statement)).rejects.toThrow(complaint);
  });

  it("lets no confirmed record be deleted or truncated", async ({
    receive,
    borrower,
    keeper,
    manager,
    sql,
  }) => {
    await receive([A, B, C], [A, B]);
    await keeper.give(borrower, [A]);
    await keeper.packAndSend(borrower, [B]);
    await manager.decide(await keeper.report(A), "dismiss");

    for (const table of CONFIRMED) {
      await expect(sql(`delete from ${table}`), table).rejects.toThrow("Confirmed records stay");
      await expect(sql(`truncate ${table} cascade`), table).rejects.toThrow(
        "Confirmed records stay",
      );
    }
  });

  it.for([
    "update custody_events set condition = 'minor'",
    "update moves set confirmed_at = now()",
    "update handoffs set status = 'draft'",
    "update parcels set status = 'draft'",
    "update inbound_shipments set status = 'expected'",
  ])(
    "doesn't let history be rewritten by %s",
    async (statement, { stock, borrower, keeper, sql }) => {
      await stock([A, B]);
      await keeper.give(borrower, [A]);
      await keeper.packAndSend(borrower, [B]);

      await expect(sql(statement)).rejects.toThrow("Confirmed records stay");
    },
  );

  it("keeps a borrower that has held headsets", async ({ stock, borrower, keeper, sql }) => {
    await stock([A]);
    await keeper.give(borrower, [A]);

    await expect(sql(`delete from sites where id = ${arcade}`)).rejects.toThrow("depend on");
  });
});
