import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import type { Company } from "../../testing/company";
import { A, letTimePass, party, times } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { DAY, HOUR, MINUTE } from "../lib/time";

const email = "kim@example.com";

async function guessWrong({ signedOut, mailbox }: Company, guesses: number) {
  for (let guess = 0; guess < guesses; guess++) {
    if (guess % 5 === 0) await signedOut.askForCode(email);
    await signedOut.enterCode(email, mailbox.wrongCode());
  }
}

onBothStores(() => {
  it("refuses even the right code after five wrong tries", async company => {
    await guessWrong(company, 5);

    expect(await company.signedOut.enterCode(email, company.mailbox.lastCode())).toMatchObject({
      status: 429,
      body: { message: "A code allows 5 wrong tries. Ask for a new one." },
    });
  });

  it("looks at only five of many tries made at once", async ({ signedOut, mailbox }) => {
    await signedOut.askForCode(email);

    const replies = await times(12, () => signedOut.enterCode(email, mailbox.wrongCode()));

    expect(replies.filter(reply => reply.body.code === "wrong_code")).toHaveLength(5);
  });

  it("sends an account 20 codes an hour", async ({ signedOut, mailbox }) => {
    await times(20, () => signedOut.askForCode(email));

    expect((await signedOut.askForCode(email)).status).toBe(429);
    expect(mailbox.received).toHaveLength(20);

    letTimePass(HOUR + MINUTE);
    expect((await signedOut.askForCode(email)).status).toBe(200);
  });

  it("sends no codes after 30 wrong ones, until operations clear it", async company => {
    const { signedOut, operations, keeper } = company;
    await guessWrong(company, 30);
    letTimePass(DAY);

    expect((await signedOut.askForCode(email)).body.code).toBe("codes_locked");

    await operations.changeAccount(keeper, { wrongSignInCodes: 0 });
    expect((await signedOut.askForCode(email)).status).toBe(200);
  });

  it("lets a locked account's signed-in phone go on working", async company => {
    await guessWrong(company, 30);

    expect((await company.keeper.get("/tasks")).status).toBe(200);
  });

  it("still lets an account that is locked out of sign-in accept a handoff", async company => {
    await guessWrong(company, 30);

    const reply = await company.carrier.askForCode(email, {
      clientId: randomUUID(),
      direction: "give",
      counterpart: party(company.keeper),
      serials: [A],
    });

    expect(reply.status).toBe(200);
  });

  it("starts counting afresh after a right code", async company => {
    await guessWrong(company, 29);
    await company.signedOut.enterCode(email, company.mailbox.lastCode());
    await guessWrong(company, 1);

    expect((await company.signedOut.askForCode(email)).status).toBe(200);
  });
});
