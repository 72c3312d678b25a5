import { expect, it } from "vitest";
import { openUpgradedCompany, restoreReleasedDatabase } from "../../testing/released-database";
import { migrateDatabase } from "../db/migrate";

const STRUCK_OFF = "VR2K000977";
const MISSING_FROM_CN_1 = "VR2K000032";
const CAME_WITH_CN_2 = "VR2K000041";

async function shipmentCalled(sql, reference) {
  const [shipment] = await sql("select id from inbound_shipments where reference = $1", [
    reference,
  ]);
  return shipment;
}

/** As release 1.0 would have left it, had CN-1 listed a serial that came with CN-2. */
async function withAFalseClaim() {
  const { databaseUrl, sql } = await restoreReleasedDatabase();
  const swap = [MISSING_FROM_CN_1, CAME_WITH_CN_2];

  await sql(
    "update inbound_shipments set expected_serials = array_replace(expected_serials, $1, $2)",
    swap,
  );
  await sql("update shipment_differences set serial = $2 where serial = $1", swap);

  const readLines = () =>
    sql(
      `select outcome, other.reference as came_with
       from shipment_differences left join inbound_shipments other on other.id = came_with_shipment_id
       where serial = $1 order by follows_settlement`,
      [CAME_WITH_CN_2],
    );

  return { sql, readLines, upgrade: () => migrateDatabase(databaseUrl) };
}

it("stops counting a scan that was struck off", async () => {
  const { sql, manager } = await openUpgradedCompany();

  expect(await manager.shipment(await shipmentCalled(sql, "CN-1"))).toMatchObject({
    receivedCount: 1,
    unexpectedCount: 0,
    struckOffSerials: [STRUCK_OFF],
  });
});

it("adds a line to an old settlement when more arrives", async () => {
  const { sql, keeper } = await openUpgradedCompany();
  const shipment = await shipmentCalled(sql, "CN-2");

  await keeper.confirm(shipment, ["VR2K000043", "VR2K000044"]);

  expect((await keeper.shipment(shipment)).differences).toMatchObject([
    { count: 5, outcome: "not_delivered", note: "Claimed from the supplier." },
    { count: 2, outcome: "arrived_later" },
  ]);
});

it("closes a missing serial that had come with another shipment, and its task", async () => {
  const { sql, readLines, upgrade } = await withAFalseClaim();
  const { id } = await shipmentCalled(sql, "CN-1");

  await upgrade();

  expect(await readLines()).toEqual([{ outcome: "arrived_later", came_with: "CN-2" }]);
  expect(await sql("select distinct status from tasks where ref_id = $1", [id])).toEqual([
    { status: "done" },
  ]);
});

it("adds a line when that serial was already settled as not delivered", async () => {
  const { sql, readLines, upgrade } = await withAFalseClaim();
  await sql(
    `update shipment_differences set outcome = 'not_delivered', settled_at = now(),
       settled_by = (select id from staff_users where email = 'mira@example.com')
     where serial = $1`,
    [CAME_WITH_CN_2],
  );

  await upgrade();

  expect(await readLines()).toEqual([
    { outcome: "not_delivered", came_with: null },
    { outcome: "arrived_later", came_with: "CN-2" },
  ]);
});
