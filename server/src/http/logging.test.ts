import { expect, it } from "vitest";
import { A, FIX } from "../../testing/inputs";
import { onPostgres } from "../../testing/stores";

onPostgres(() => {
  it("logs a call and its answer on one line", async ({ keeper, log }) => {
    await keeper.get("/me");

    expect(log.map(line => JSON.parse(line))).toMatchObject([
      { req: { method: "GET", url: "/me" }, res: { statusCode: 200 } },
    ]);
  });

  it("logs a sign-in without its code or token", async ({ signedOut, mailbox, log }) => {
    await signedOut.askForCode("kim@example.com");
    const { body } = await signedOut.enterCode("kim@example.com", mailbox.lastCode());
    await signedOut.inject({
      url: `/me?token=${body.token}`,
      headers: { authorization: `Bearer ${body.token}` },
    });

    expect(log.join()).toContain('"url":"/auth/verify"');
    expect(log.join()).not.toMatch(new RegExp(`["\\s]${mailbox.lastCode()}\\b`));
    expect(log.join()).not.toContain(body.token);
  });

  it("logs what a query failed on, but not the coordinates that it carried", async ({
    stock,
    keeper,
    carrier,
    log,
    sql,
    onTestFinished,
  }) => {
    await stock([A]);
    await sql("alter table handoffs add constraint only_in_the_south check (lat < 0)");
    onTestFinished(
      async () => void (await sql("alter table handoffs drop constraint only_in_the_south")),
    );

    const reply = await keeper.give(carrier, [A]);

    expect(reply).toEqual({
      status: 500,
      body: { code: "server_error", message: "Something went wrong on the server." },
    });
    expect(log.join()).toContain("constraint only_in_the_south");
    expect(log.join()).not.toContain(String(FIX.lat));
  });
});
