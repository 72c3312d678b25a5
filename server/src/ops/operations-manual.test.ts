import { readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { A, hoursAgo } from "../../testing/inputs";
import { Person } from "../../testing/person";
import { onPostgres } from "../../testing/stores";

const page = readFileSync(new URL("../../../docs/operations.md", import.meta.url), "utf8");

const examples = page.split(/^#+ /m).flatMap(section =>
  [...section.matchAll(/```sql\n(.*?)```/gs)].map(([, statement]) => ({
    heading: section.split("\n")[0],
    statement,
  })),
);

const [FIRST, SECOND] = ["HX8A000001", "HX8A000002"];

/** Runs the examples under these headings, and gives the rows of the last. */
async function follow({ sql }, ...headings) {
  let rows;
  for (const heading of headings) {
    rows = await sql(examples.find(example => example.heading === heading).statement);
  }

  return rows;
}

async function signIn({ app, signedOut, mailbox }, email) {
  await signedOut.askForCode(email);
  const { body } = await signedOut.enterCode(email, mailbox.lastCode());

  return new Person(app, body.token, body.user);
}

async function hireStaff(company) {
  await follow(company, "Add sites", "Add staff");

  return {
    ana: await signIn(company, "ana@example.com"),
    ben: await signIn(company, "ben@example.com"),
    cleo: await signIn(company, "cleo@example.com"),
  };
}

/** The first headset is with Ben, and the second has been at a borrower for 100 days. */
async function lendHeadsets(company) {
  const { ana, ben } = await hireStaff(company);
  await follow(company, "Add shipments", "Receive a shipment");
  const [task] = await ana.tasks();

  await ana.confirm({ id: task.refId }, [FIRST, SECOND], hoursAgo(2_500));
  await ana.give(ben, [FIRST], hoursAgo(2_400));
  await ana.give(company.borrower, [SECOND], hoursAgo(2_400));
}

onPostgres(() => {
  it("can be followed from top to bottom", async company => {
    for (const { statement } of examples) await company.sql(statement);

    expect(await follow(company, "Open tasks")).toMatchObject([
      { email: "ana@example.com", type: "receive_shipment" },
      { email: "ben@example.com", type: "handoff" },
      { email: "ana@example.com", type: "pack_parcel" },
    ]);
  });

  it("offers a new cargo company to keepers", async company => {
    await follow(company, "Add a cargo company");

    const { body } = await company.keeper.get("/directory");
    expect(body.cargoCompanies).toEqual(["Fenland Freight"]);
  });

  it("lets a locked account get codes again", async company => {
    const { ana } = await hireStaff(company);
    await company.operations.changeAccount(ana, { wrongSignInCodes: 30 });
    expect((await company.signedOut.askForCode(ana.email)).status).toBe(429);

    await follow(company, "Unlock an account");

    expect((await company.signedOut.askForCode(ana.email)).status).toBe(200);
  });

  it("signs a deactivated account out, until it is reactivated and signs in again", async company => {
    const { ben } = await hireStaff(company);

    await follow(company, "Deactivate an account", "Reactivate an account");

    expect((await ben.get("/me")).status).toBe(401);
    expect(await (await signIn(company, ben.email)).tasks()).toEqual([]);
  });

  it("calls off one shipment and leaves the other", async company => {
    await follow(company, "Add sites", "Add shipments", "Call off a shipment");

    const left = await company.sql("select reference from inbound_shipments");
    expect(left).toEqual([{ reference: "CN-0501" }]);
  });

  it("shows each kind of task on its assignee's phone", async company => {
    const { ana, ben } = await hireStaff(company);

    await follow(
      company,
      "Add shipments",
      "Receive a shipment",
      "Hand headsets over",
      "Pack a parcel",
    );

    expect(await ana.tasks()).toMatchObject([
      { subject: { reference: "CN-0501", expectedCount: 2 } },
      { subject: { destinationName: "Riverside School" } },
    ]);
    expect(await ben.tasks()).toMatchObject([
      { subject: { direction: "receive", counterpartName: "East Warehouse" } },
    ]);
  });

  it("gives a new manager each open review once", async company => {
    const report = await company.keeper.report(A);
    const { cleo } = await hireStaff(company);

    await follow(company, "Review damage", "Review damage");

    expect(await cleo.tasks()).toMatchObject([{ type: "review_damage", refId: report.id }]);
  });

  it.for([
    [
      "Headsets by holder",
      [
        { holder: "Ben Adler", status: "with_carrier", count: "1" },
        { holder: "Orbit Arcade", status: "at_borrower", count: "1" },
      ],
    ],
    ["What one person holds", [{ serial: FIRST }]],
    ["Out for over 90 days", [{ name: "Orbit Arcade", serial: SECOND }]],
    ["One headset's history", [{ went_to: "East Warehouse" }, { went_to: "Ben Adler" }]],
  ])("answers: %s", async ([question, rows], company) => {
    await lendHeadsets(company);

    expect(await follow(company, question)).toMatchObject(rows);
  });
});
