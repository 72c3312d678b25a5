import {
  type Acceptance,
  type AcceptanceTerms,
  type Condition,
  countOf,
  findNotAccepted,
  type HandoffRequest,
  handoffSides,
  isSameHolder,
  limits,
  type NamedHolder,
  type Item,
  type Sides,
  staffAsHolder,
  type User,
} from "@baton/domain";
import type { Challenge } from "../auth/codes";
import { requireAccount } from "../auth/sign-in";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { distinct } from "../lib/lists";
import { refused } from "../lib/refusal";
import { hashOf, newToken } from "../lib/secrets";
import { otherSide, ownSide, partyTypeOf } from "./parties";

const conditionSuffixes: Record<Condition, string> = {
  good: "",
  minor: " (minor wear)",
  damaged: " (damaged)",
};

function mailText(
  code: string,
  requester: User,
  { from, to }: Sides,
  terms: AcceptanceTerms,
): string {
  const { serials, conditions } = terms;

  return [
    `${code} is your code to accept this handoff:`,
    `${countOf(serials.length, "headset")} from ${from.name} to ${to.name}`,
    `If that is right, enter the code on ${requester.displayName}'s phone within ` +
      `${limits.codeMinutes} minutes. It can't be used to sign in.`,
    serials.map(serial => serial + conditionSuffixes[conditions?.[serial] ?? "good"]).join("\n"),
  ].join("\n\n");
}

/** Asks the counterpart, whose address is `email`, to accept exactly this handoff. */
export async function acceptanceChallenge(
  db: Reader,
  requester: User,
  email: string,
  acceptance: Acceptance,
): Promise<Challenge> {
  const { clientId, direction, counterpart, conditions } = acceptance;
  const serials = distinct(acceptance.serials).sort();

  const own = ownSide(requester);
  const other = await otherSide(db, own, counterpart);
  const user = await requireAccount(db, email);

  if (user.id !== counterpart.id && !isSameHolder(staffAsHolder(user), counterpart)) {
    throw refused(
      "not_the_counterpart",
      `${user.displayName} isn't the other side of this handoff.`,
    );
  }

  const terms = {
    clientId,
    direction,
    serials,
    conditions,
    requestedBy: requester.id,
    requestedForId: own.id,
    acceptedBy: user.id,
    acceptedForType: partyTypeOf(other),
    acceptedForId: other.id,
  };

  return {
    user,
    purpose: "acceptance",
    subject: hashOf(JSON.stringify(terms)),
    mail: code => ({
      to: user.email,
      subject: `Accept a handoff of ${countOf(serials.length, "headset")}`,
      text: mailText(code, requester, handoffSides(direction, own, other), terms),
    }),

    async grant(tx) {
      const token = newToken();
      await tx.acceptances.insert({ tokenHash: hashOf(token), ...terms });
      return token;
    },
  };
}

function refuseWhatWasNotAccepted(terms: AcceptanceTerms, items: Item[]): void {
  const { added, inOtherCondition } = findNotAccepted(terms, items);

  if (added.length > 0) {
    const message = "Headsets were added after the acceptance. Ask for a new code.";
    throw refused("acceptance_mismatch", message, added);
  }

  if (inOtherCondition.length > 0) {
    const message = "A condition was changed after the acceptance. Ask for a new code.";
    throw refused("acceptance_mismatch", message, inOtherCondition);
  }
}

/** Who accepted, and the holder that they stood for then. Refuses another handoff's token. */
export async function verifyAcceptance(
  db: Reader,
  user: User,
  handoff: HandoffRequest,
  token: string,
): Promise<{ other: NamedHolder; acceptedBy: string }> {
  const proof = await db.acceptances.first({
    tokenHash: hashOf(token),
    clientId: handoff.clientId,
    direction: handoff.direction,
    requestedBy: user.id,
    requestedForId: ownSide(user).id,
  });

  if (!proof || ![proof.acceptedBy, proof.acceptedForId].includes(handoff.counterpart.id)) {
    throw refused(
      "acceptance_mismatch",
      "That acceptance was for another handoff. Ask for a new code.",
    );
  }

  refuseWhatWasNotAccepted(proof, handoff.items);

  const names = await lookUpNames(db, [proof.acceptedBy, proof.acceptedForId]);
  return {
    other: names.holder({ type: proof.acceptedForType, id: proof.acceptedForId }),
    acceptedBy: names.person(proof.acceptedBy),
  };
}
