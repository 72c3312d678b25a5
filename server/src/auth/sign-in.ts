import { limits, type User } from "@baton/domain";
import type { Reader } from "../db/store";
import { Refusal } from "../lib/refusal";
import type { Challenge } from "./codes";
import { startSession } from "./sessions";

export function noAccount(): Refusal {
  return new Refusal(404, { code: "no_account", message: "No account found. Ask operations." });
}

export async function requireAccount(db: Reader, email: string): Promise<User> {
  const user = await db.findActiveUser(email);
  if (!user) throw noAccount();

  return user;
}

export async function signInChallenge(db: Reader, email: string): Promise<Challenge> {
  const user = await requireAccount(db, email);

  return {
    user,
    purpose: "sign_in",
    subject: "",
    grant: tx => startSession(tx, user.id),
    mail: code => ({
      to: user.email,
      subject: "Your Baton sign-in code",
      text: [
        `${code} is your code to sign in to Baton. It works once, for ${limits.codeMinutes} minutes.`,
        "Give it to nobody. If you didn't ask for it, you can ignore this message.",
      ].join("\n\n"),
    }),
  };
}
