import { randomUUID } from "node:crypto";
import { beforeEach, expect, it } from "vitest";
import { Caller } from "../../testing/caller";
import type { Company } from "../../testing/company";
import {
  A,
  B,
  C,
  FIX,
  hoursAgo,
  letTimePass,
  manySerials,
  party,
  type PersonOrSite,
} from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { DAY } from "../lib/time";

function giving(to: PersonOrSite, serials: string[]) {
  return { clientId: randomUUID(), direction: "give", counterpart: party(to), serials } as const;
}

/** Someone accepts on the keeper's phone. Gives what the keeper's handoff must then carry. */
async function accept(
  { keeper, carrier, mailbox }: Company,
  serials: string[],
  who = carrier,
  more = {},
) {
  const acceptance = { ...giving(who, serials), ...more };
  await keeper.askForCode(who.email, acceptance);
  const { body } = await keeper.enterCode(who.email, mailbox.lastCode(), acceptance);

  return { clientId: acceptance.clientId, acceptanceToken: body.token };
}

onBothStores(() => {
  beforeEach(({ stock }) => stock([A, B, C]));

  it("tells the counterpart what they are accepting", async ({ keeper, carrier, mailbox }) => {
    await keeper.askForCode(carrier.email, giving(carrier, [A, B]));

    expect(mailbox.received[0]?.to).toBe(carrier.email);
    expect(mailbox.received[0]?.text).toContain("2 headsets from Harbour Depot to Cal");
    expect(mailbox.received[0]?.text).toContain(`${A}\n${B}`);
  });

  it("names wear and damage in the e-mail", async ({ keeper, carrier, mailbox }) => {
    const conditions = { [B]: "minor", [C]: "damaged" } as const;

    await keeper.askForCode(carrier.email, { ...giving(carrier, [A, B, C]), conditions });

    expect(mailbox.received[0]?.text).toContain(`${A}\n${B} (minor wear)\n${C} (damaged)`);
  });

  it.for([
    { shown: {}, recorded: "damaged" },
    { shown: { [B]: "damaged" }, recorded: "good" },
  ] as const)(
    "refuses a headset that became $recorded after the acceptance",
    async ({ shown, recorded }, company) => {
      const { keeper, carrier } = company;
      const proof = await accept(company, [A, B], carrier, { conditions: shown });

      const reply = await keeper.give(carrier, [A, { serial: B, condition: recorded }], proof);

      expect(reply).toMatchObject({
        status: 422,
        body: { code: "acceptance_mismatch", serials: [B] },
      });
    },
  );

  it("takes the conditions that were shown", async company => {
    const { keeper, carrier } = company;
    const proof = await accept(company, [A, B], carrier, { conditions: { [B]: "minor" } });

    const reply = await keeper.give(carrier, [A, { serial: B, condition: "minor" }], proof);

    expect(reply.status).toBe(200);
  });

  it("takes any condition when the code was asked for without them, as 1.0 does", async company => {
    const { keeper, carrier } = company;
    const proof = await accept(company, [A]);

    const reply = await keeper.give(carrier, [{ serial: A, condition: "minor" }], proof);

    expect(reply.status).toBe(200);
  });

  it("doesn't take a code for other conditions than its e-mail showed", async ({
    keeper,
    carrier,
    mailbox,
  }) => {
    const shown = { ...giving(carrier, [A]), conditions: {} };
    await keeper.askForCode(carrier.email, shown);

    const changed = { ...shown, conditions: { [A]: "damaged" } } as const;

    expect((await keeper.enterCode(carrier.email, mailbox.lastCode(), changed)).status).toBe(422);
  });

  it.for(["farKeeper", "carrier", "manager"] as const)(
    "proves a %s's acceptance, even days later",
    async (role, company) => {
      const proof = await accept(company, [A], company[role]);
      letTimePass(6 * DAY);

      expect((await company.keeper.give(company[role], [A], proof)).status).toBe(200);
      expect(await company.manager.flagged()).toEqual([]);
    },
  );

  it("lets a keeper accept for their warehouse", async ({
    warehouse,
    keeper,
    carrier,
    manager,
    mailbox,
  }) => {
    const acceptance = { ...giving(warehouse, [A]), direction: "receive" } as const;
    await carrier.askForCode(keeper.email, acceptance);
    const { body } = await carrier.enterCode(keeper.email, mailbox.lastCode(), acceptance);

    await carrier.take(warehouse, [A], {
      clientId: acceptance.clientId,
      acceptanceToken: body.token,
    });

    expect((await manager.headset(A)).events[0]).toMatchObject({ acceptedBy: "Kim", flags: [] });
  });

  it("sends no code to anyone but the counterpart", async ({ warehouse, farKeeper, carrier }) => {
    expect((await carrier.askForCode(farKeeper.email, giving(warehouse, [A]))).status).toBe(422);
    expect((await carrier.askForCode(carrier.email, giving(warehouse, [A]))).status).toBe(422);
  });

  it("sends no code without a signed-in user", async ({ signedOut, carrier }) => {
    expect((await signedOut.askForCode(carrier.email, giving(carrier, [A]))).status).toBe(401);
  });

  it("doesn't let the code sign in", async ({ signedOut, keeper, carrier, mailbox }) => {
    await keeper.askForCode(carrier.email, giving(carrier, [A]));

    expect((await signedOut.enterCode(carrier.email, mailbox.lastCode())).status).toBe(422);
  });

  it("doesn't let the token sign in", async company => {
    const { acceptanceToken } = await accept(company, [A]);

    expect((await new Caller(company.app, acceptanceToken).get("/me")).status).toBe(401);
  });

  it("doesn't let the code accept more than the e-mail said", async ({
    keeper,
    carrier,
    mailbox,
  }) => {
    const acceptance = giving(carrier, [A]);
    await keeper.askForCode(carrier.email, acceptance);

    const reply = await keeper.enterCode(carrier.email, mailbox.lastCode(), {
      ...acceptance,
      serials: [A, B],
    });

    expect(reply.status).toBe(422);
  });

  it("leaves the user signed in after a wrong code", async ({ keeper, carrier, mailbox }) => {
    const acceptance = giving(carrier, [A]);
    await keeper.askForCode(carrier.email, acceptance);

    expect((await keeper.enterCode(carrier.email, mailbox.wrongCode(), acceptance)).status).toBe(
      422,
    );
    expect((await keeper.get("/me")).status).toBe(200);
  });

  it("fits the token to no other handoff", async company => {
    const { keeper, farKeeper, carrier, manager } = company;
    const proof = await accept(company, [A]);

    const replies = [
      await keeper.give(carrier, [A], { ...proof, clientId: randomUUID() }),
      await keeper.give(carrier, [A, B], proof),
      await keeper.give(manager, [A], proof),
      await keeper.take(carrier, [A], proof),
      await farKeeper.give(carrier, [A], proof),
    ];

    expect(replies.map(reply => reply.body.code)).toEqual(replies.map(() => "acceptance_mismatch"));
  });

  it("takes 39 of 40 with their first time, place and acceptance after one was retired", async company => {
    const { keeper, carrier, manager } = company;
    const sound = manySerials(39);
    await company.stock(sound);
    const { confirmedAt } = hoursAgo(1);
    const original = { ...(await accept(company, [...sound, A])), confirmedAt };
    await manager.decide(await manager.report(A), "write_off");

    const refusal = await keeper.give(carrier, [...sound, A], original);
    expect(refusal.body.message).toBe(`Retired, so can't be handed off or packed: ${A}.`);

    await keeper.give(carrier, sound, original);
    expect((await keeper.headset("VR6M000038")).events).toMatchObject([
      { confirmedAt, ...FIX, acceptedBy: "Cal", flags: [] },
      { kind: "receipt" },
    ]);
  });
});
