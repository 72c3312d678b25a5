import { expect, it } from "vitest";
import { Caller } from "../../testing/caller";
import { letTimePass } from "../../testing/inputs";
import { onBothStores, onPostgres } from "../../testing/stores";
import { MINUTE } from "../lib/time";

const email = "kim@example.com";

onBothStores(() => {
  it("signs a keeper in with the code from their e-mail", async ({ app, signedOut, mailbox }) => {
    await signedOut.askForCode(email);

    const { body } = await signedOut.enterCode(email, mailbox.lastCode());

    expect(body.user).toMatchObject({
      displayName: "Kim",
      role: "keeper",
      siteName: "Harbour Depot",
    });
    expect((await new Caller(app, body.token).get("/me")).body.user).toEqual(body.user);
  });

  it("sends an unknown address to operations and creates nothing", async ({
    signedOut,
    mailbox,
    store,
  }) => {
    const reply = await signedOut.askForCode("stranger@example.com");

    expect(reply).toMatchObject({
      status: 404,
      body: { message: "No account found. Ask operations." },
    });
    expect(mailbox.received).toEqual([]);
    expect(await store.read.staffUsers.find({ email: "stranger@example.com" })).toEqual([]);
  });

  it("takes no code from an account deactivated meanwhile", async ({
    signedOut,
    mailbox,
    operations,
    keeper,
  }) => {
    await signedOut.askForCode(email);
    await operations.changeAccount(keeper, { active: false });

    expect((await signedOut.enterCode(email, mailbox.lastCode())).status).toBe(404);
  });

  it("matches an address whatever its case or surrounding spaces", async ({
    signedOut,
    mailbox,
    operations,
    keeper,
  }) => {
    await operations.changeAccount(keeper, { email: "Kim.Vos@Example.com" });

    await signedOut.askForCode("  kim.VOS@example.COM ");

    expect(mailbox.received).toMatchObject([{ to: "Kim.Vos@Example.com" }]);
  });

  it("lets a code be used once, even by two at the same moment", async ({ signedOut, mailbox }) => {
    await signedOut.askForCode(email);

    const replies = await Promise.all(
      [1, 2].map(() => signedOut.enterCode(email, mailbox.lastCode())),
    );

    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
  });

  it("refuses a code after ten minutes", async ({ signedOut, mailbox }) => {
    await signedOut.askForCode(email);
    letTimePass(10 * MINUTE);

    expect((await signedOut.enterCode(email, mailbox.lastCode())).body.code).toBe("code_expired");
  });

  it("refuses an older code once a newer one has been used", async ({ signedOut, mailbox }) => {
    await signedOut.askForCode(email);
    const older = mailbox.lastCode();
    await signedOut.askForCode(email);
    await signedOut.enterCode(email, mailbox.lastCode());

    expect((await signedOut.enterCode(email, older)).status).toBe(422);
  });

  it("reports a mail failure, and keeps the code that did arrive", async ({
    signedOut,
    mailbox,
  }) => {
    await signedOut.askForCode(email);
    mailbox.away = true;

    expect(await signedOut.askForCode(email)).toMatchObject({
      status: 502,
      body: { code: "mail_failed" },
    });
    expect((await signedOut.enterCode(email, mailbox.lastCode())).status).toBe(200);
  });
});

onPostgres(() => {
  it("stores neither the code nor the token", async ({ signedOut, mailbox, sql }) => {
    await signedOut.askForCode(email);
    const { body } = await signedOut.enterCode(email, mailbox.lastCode());

    const rows = [...(await sql("table one_time_codes")), ...(await sql("table sessions"))];

    expect(rows.flatMap(Object.values)).not.toContain(mailbox.lastCode());
    expect(JSON.stringify(rows)).not.toContain(body.token);
  });
});
