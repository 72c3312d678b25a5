import { expect, it } from "vitest";
import { letTimePass } from "../../testing/inputs";
import { onBothStores, onPostgres } from "../../testing/stores";
import { DAY } from "../lib/time";

onBothStores(() => {
  it("revokes the token at sign-out", async ({ keeper }) => {
    await keeper.post("/auth/sign-out");

    expect((await keeper.get("/tasks")).status).toBe(401);
  });

  it("signs a deactivated account out on its next call", async ({ operations, keeper }) => {
    await operations.changeAccount(keeper, { active: false });

    expect((await keeper.get("/tasks")).status).toBe(401);
  });

  it("ends a sign-in after 30 days unused, and keeps one in use", async ({ keeper, carrier }) => {
    letTimePass(29 * DAY);
    await keeper.tasks();
    letTimePass(2 * DAY);

    expect((await keeper.get("/tasks")).status).toBe(200);
    expect((await carrier.get("/tasks")).status).toBe(401);
  });

  it("deletes expired sessions, and only those, when anyone signs in", async ({
    store,
    keeper,
    carrier,
    signedOut,
    mailbox,
  }) => {
    letTimePass(29 * DAY);
    await keeper.tasks();
    letTimePass(2 * DAY);

    await signedOut.askForCode(carrier.email);
    await signedOut.enterCode(carrier.email, mailbox.lastCode());

    const owners = (await store.read.sessions.find({})).map(session => session.userId);
    expect(owners.sort()).toEqual([keeper.id, carrier.id].sort());
  });
});

onPostgres(() => {
  it("doesn't sign a lost phone back in when the account is reactivated", async ({
    sql,
    keeper,
  }) => {
    await sql("update staff_users set active = false where email = 'kim@example.com'");
    await sql("update staff_users set active = true where email = 'kim@example.com'");

    expect((await keeper.get("/tasks")).status).toBe(401);
  });
});
