import { expect, test } from "@playwright/test";
import { expectNoPageErrors, signInAs } from "./person";

test.afterEach(expectNoPageErrors);

test("a manager plans a loan from the borrower's page", async ({ page }) => {
  const { tap, type, see, picture } = await signInAs(page, "manager@baton.example");

  await tap(/Headsets$/);
  await see("Warehouses");
  await picture("fleet");
  await type("Serial, holder or model", "Millbrook");
  await tap(/^Millbrook College/);
  await tap(/^Loan 3/);
  await see("Steps");
  await picture("loan");
  await tap("Back");

  await tap("New loan");
  await type("Number of headsets", "2");
  await tap("South Warehouse");
  await tap("Sam Whitaker");
  await tap("Today");
  await tap("2 weeks");
  await tap("Plan loan");
  await see("Pick up 2");
});

test("its carrier picks the headsets up, and has the delivery signed", async ({ page }) => {
  const { tap, type, see, scan, typeCodeSentTo, sign } = await signInAs(
    page,
    "newcomer@baton.example",
  );

  await tap("Scan and take");
  await scan("HX6C000201", "HX6C000202");
  await tap("Review and confirm");
  await tap("Continue");
  await tap("Send a code to Grace Lindqvist");
  await typeCodeSentTo("south@baton.example");
  await tap("Confirm");

  await tap("Scan and hand over");
  await scan("HX6C000201", "HX6C000202");
  await tap("Review and confirm");
  await type("Contact's name", "Owen Pritchard");
  await sign();
  await tap("Confirm");
  await see("Sent");
});

test("the loan's page leads the manager to that signature", async ({ page }) => {
  const { tap, see } = await signInAs(page, "manager@baton.example");

  await tap("Loans");
  await tap(/2\sof\s2\sout/);
  await see("Picked up 2");
  await see("Collect 2");
  await tap(/^Delivered 2/);
  await expect(page.getByLabel("Signature of Owen Pritchard")).toBeVisible();
});
