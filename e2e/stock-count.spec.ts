import { test } from "@playwright/test";
import { expectNoPageErrors, signInAs } from "./person";

test.afterEach(expectNoPageErrors);

test("a keeper counts the stock, and finds a headset that was lent", async ({ page }) => {
  const { tap, see, scan } = await signInAs(page, "south@baton.example");

  await tap("Count stock");
  await scan("HX6C000203", "HX6C000204", "HX6C000009");
  await tap("Review and finish");
  await tap("Continue");
  await see("Moves here");
  await tap("Finish");
  await tap("Finish anyway");
  await see("Sent");
});

test("a manager reads the count's result from the warehouse's page", async ({ page }) => {
  const { tap, see } = await signInAs(page, "manager@baton.example");

  await tap(/Headsets$/);
  await tap(/^South Warehouse/);
  await tap(/^Last stock count/);
  await see(/^Finished today .* by Grace Lindqvist$/);
  await see(/Moved here from Harbor Clinic/);
});
