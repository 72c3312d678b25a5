import { expect, it } from "vitest";
import { openUpgradedCompany } from "../../testing/released-database";
import { recheck } from "./recheck";

// Release 1.0 sent this one in a parcel, although it had been lent to Dune School after packing.
const MISPLACED = "VR2K000001";

it("mends a holder that release 1.0 left wrong, and prints it", async () => {
  const { store, manager } = await openUpgradedCompany();

  const lines = await recheck(store, {});

  expect(lines).toEqual([
    `${MISPLACED} is held by Dune School, not by Canal Clinic.`,
    expect.stringMatching(/^Of \d+ headsets, 1 had the wrong holder\.$/),
    "That is mended.",
  ]);
  expect((await manager.headset(MISPLACED)).holderName).toBe("Dune School");
});

it("saves nothing in a dry run", async () => {
  const { store, manager } = await openUpgradedCompany();

  const [first] = await recheck(store, { dryRun: true });

  expect(first).toContain(MISPLACED);
  expect((await manager.headset(MISPLACED)).holderName).toBe("Canal Clinic");
});

it("agrees with the upgrade about every other headset", async () => {
  const { store, sql } = await openUpgradedCompany();
  const readOthers = () =>
    sql("select * from headsets where serial <> $1 order by serial", [MISPLACED]);
  const upgraded = await readOthers();

  await recheck(store, {});

  expect(await readOthers()).toEqual(upgraded);
});
