import { test } from "@playwright/test";
import { expectNoPageErrors, signInAs } from "./person";

test.afterEach(expectNoPageErrors);

test("a manager settles a shipment, decides a report and posts a notice", async ({ page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  const { tap, type, see } = await signInAs(page, "manager@baton.example");

  await tap(/^CN-0398/);
  await see("Differences settled");
  await tap(/^Settle the remaining/);
  await tap("Settle");
  await see("Kept in stock");
  await tap("Back");

  await tap(/^HX6C000007/);
  await see(/^Last checked Good/);
  await tap("Dismiss");
  await type("Comment (optional)", "Only the cover is scratched.");
  await tap("Dismiss");
  await tap("Back");

  await tap(/flagged records/);
  await tap("Mark seen");
  await tap("Back");
  await see("1 flagged record");

  await tap("New notice");
  await type("Title", "Loading bay closed on Friday");
  await type("Message", "Use the side entrance.");
  await tap("Carriers");
  await tap("Post notice");
  await see("Notice posted.");
});

test("a keeper receives a carton without signal, reports damage and sends a parcel", async ({
  page,
}) => {
  const { tap, type, see, scan, picture, flip } = await signInAs(page, "keeper@baton.example");
  const carton = Array.from(
    { length: 140 },
    (_, index) => `HX7A${String(index + 1).padStart(6, "0")}`,
  );

  await tap(/^CN-0412/);
  await scan(...carton);
  await tap(/^HX7A000140/);
  await tap("Damaged");
  await tap("Camera");
  await tap("Take photo");
  await tap("Cracked lens");
  await picture("damage");
  await tap("Save");
  await scan("HX7A000977", "HX7A000141");
  await see("Scanned 142");
  await picture("receiving");
  await tap("Back");
  await picture("home");

  await flip("No signal");
  await page.reload();
  await tap("Continue CN-0412");
  await tap("Review and confirm");
  await tap("Continue");
  await page.getByRole("switch", { name: "More to come" }).click();
  await tap("Confirm");
  await see("Saved on this phone");
  await flip("Online");
  await see("Sent");
  await tap("Done");

  await tap("New parcel");
  await tap(/^South Warehouse/);
  await scan("HX6C000091", "HX6C000092");
  await tap("Mark packed");
  await tap("Mark sent");
  await tap("Arrow Freight");
  await type("Tracking number", "TRK12345");
  await tap("Mark sent");
  await see("It counts as delivered when South Warehouse scans it in.");
});

test("a carrier reads the notice, collects with the keeper's code and delivers", async ({
  page,
}) => {
  const { tap, type, see, scan, typeCodeSentTo, picture } = await signInAs(
    page,
    "carrier@baton.example",
  );

  await tap(/^Notices/);
  await tap(/^Loading bay closed/);
  await see("Use the side entrance.");
  await tap("Back");
  await tap("Back");

  await tap(/^North Warehouse/);
  await scan("HX6C000101", "HX6C000102");
  await tap("Review and confirm");
  await tap("Continue");
  await tap("Send a code to Nadia Rahman");
  await typeCodeSentTo("keeper@baton.example");
  await see("Accepted by Nadia Rahman");
  await see("Location found");
  await tap("Confirm");
  await tap("Done");
  await see("You hold 13 headsets");

  await tap("Couldn't do it");
  await tap("Closed, or nobody there");
  await see("Deliver 8 HX-600C");
  await picture("next-stop");

  await tap("Scan and hand over");
  await scan("HX6C000101", "HX6C000102");
  await tap("Review and confirm");
  await see("6 fewer than planned.");
  await type("Contact's name", "Ruth Ellison");
  await tap("Confirm");
  await see("Sent");
  await tap("Done");

  await tap("Scan to find");
  await scan("HX6C000101");
  await see("Handed to Foundry Museum");
});
