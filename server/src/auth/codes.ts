import { randomInt } from "node:crypto";
import { limits, type User } from "@baton/domain";
import type { CodeRow } from "../db/schema";
import type { Transaction, Store } from "../db/store";
import { Refusal, refused, tooOften } from "../lib/refusal";
import { hashOf } from "../lib/secrets";
import { ago, fromNow, HOUR, MINUTE, now } from "../lib/time";
import type { Mail, Mailer } from "../mail/mailer";

const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 20;
const WRONG_CODES_IN_A_ROW = 30;

const wrongCodesColumn = {
  sign_in: "wrongSignInCodes",
  acceptance: "wrongAcceptanceCodes",
} as const;

/** Something that a person proves with a code from their e-mail. */
export type Challenge = Pick<CodeRow, "purpose" | "subject"> & {
  user: User;
  mail(code: string): Mail;
  /** Stores and gives the token that the right code earns. */
  grant(tx: Transaction): Promise<string>;
};

function hashOfCode({ user, subject }: Challenge, code: string): string {
  return hashOf(`${user.id} ${subject} ${code}`);
}

/** Locks the account, so that tries made at the same moment are counted one by one. */
async function countWrongCodes(tx: Transaction, { user, purpose }: Challenge): Promise<number> {
  const [account] = await tx.staffUsers.lock({ id: user.id });
  const wrongCodes = account?.[wrongCodesColumn[purpose]] ?? 0;

  if (wrongCodes >= WRONG_CODES_IN_A_ROW) {
    throw tooOften(
      "codes_locked",
      `${WRONG_CODES_IN_A_ROW} wrong codes in a row were entered. Ask operations.`,
    );
  }

  return wrongCodes;
}

async function storeCode(tx: Transaction, challenge: Challenge, code: string): Promise<CodeRow> {
  const { user, purpose, subject } = challenge;
  await countWrongCodes(tx, challenge);

  const earlier = await tx.oneTimeCodes.find({ userId: user.id, purpose });
  const stale = earlier.filter(each => each.createdAt < ago(HOUR));
  await tx.oneTimeCodes.delete({ number: stale.map(each => each.number) });

  if (earlier.length - stale.length >= CODES_PER_HOUR) {
    throw tooOften(
      "too_many_codes",
      `An account gets at most ${CODES_PER_HOUR} codes an hour. Try again later.`,
    );
  }

  return tx.oneTimeCodes.create({
    userId: user.id,
    purpose,
    subject,
    codeHash: hashOfCode(challenge, code),
    createdAt: now(),
    expiresAt: fromNow(limits.codeMinutes * MINUTE),
  });
}

export async function sendCode(
  store: Store,
  mailer: Mailer,
  challenge: Challenge,
): Promise<{ expiresAt: string }> {
  const code = String(randomInt(10 ** limits.codeDigits)).padStart(limits.codeDigits, "0");
  const { number, expiresAt } = await store.transaction(tx => storeCode(tx, challenge, code));

  try {
    await mailer.send(challenge.mail(code));
  } catch (cause) {
    // A code that wasn't mailed must not replace the last one, or count towards the hour's limit.
    await store.transaction(tx => tx.oneTimeCodes.delete({ number }));

    const message = "The code couldn't be e-mailed. Try again shortly.";
    throw new Refusal(502, { code: "mail_failed", message }, cause);
  }

  return { expiresAt };
}

/** A wrong code gives null rather than throwing, which would roll back the count of tries. */
async function tryCode(
  tx: Transaction,
  challenge: Challenge,
  code: string,
): Promise<string | null> {
  const { user, purpose, subject } = challenge;
  const wrongCodes = await countWrongCodes(tx, challenge);

  const newest = await tx.oneTimeCodes.first(
    { userId: user.id, purpose, subject },
    { by: ["number"], descending: true },
  );
  if (!newest || newest.used || newest.expiresAt <= now()) {
    throw refused("code_expired", "That code is no longer valid. Ask for a new one.");
  }
  if (newest.wrongTries >= TRIES_PER_CODE) {
    throw tooOften(
      "too_many_tries",
      `A code allows ${TRIES_PER_CODE} wrong tries. Ask for a new one.`,
    );
  }

  if (newest.codeHash !== hashOfCode(challenge, code)) {
    await tx.oneTimeCodes.update({ number: newest.number }, { wrongTries: newest.wrongTries + 1 });
    await tx.staffUsers.update({ id: user.id }, { [wrongCodesColumn[purpose]]: wrongCodes + 1 });
    return null;
  }

  await tx.oneTimeCodes.update({ number: newest.number }, { used: true });
  await tx.staffUsers.update({ id: user.id }, { [wrongCodesColumn[purpose]]: 0 });
  return challenge.grant(tx);
}

export async function redeemCode(
  store: Store,
  challenge: Challenge,
  code: string,
): Promise<string> {
  const token = await store.transaction(tx => tryCode(tx, challenge, code));
  if (token === null) throw refused("wrong_code", "That code isn't right. Check it and try again.");
  return token;
}
