import { acceptanceCovers, acceptanceTerms, findNotAccepted, type Item } from "@baton/domain";
import { effectOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";
import type { HandoffDraft } from "../../storage/draft";

/** The counterpart's acceptance by code, for as long as it covers these items. */
export function acceptanceByCode(
  { acceptance }: HandoffDraft,
  items: Item[],
): HandoffDraft["acceptance"] {
  return acceptance && acceptanceCovers(acceptance, items) ? acceptance : null;
}

/** The name that was typed for this draft, for as long as it covers these items. */
export function standingName({ typedName }: HandoffDraft, items: Item[]): string | undefined {
  return typedName && acceptanceCovers(typedName, items) ? typedName.name : undefined;
}

/** Who has been sent a code for exactly these items. It would be refused for any others. */
export function codeSentTo({ sentCode }: HandoffDraft, items: Item[]): string | null {
  if (sentCode?.serials.length !== items.length) return null;
  return acceptanceCovers(sentCode, items) ? sentCode.email : null;
}

/** Who accepted the work that is being corrected. Empty once a condition that they saw has changed. */
export function earlierAcceptor(corrected: Work | undefined, items: Item[]): string {
  const handoff = corrected && effectOf(corrected).handoff;
  if (!handoff) return "";

  const { inOtherCondition } = findNotAccepted(acceptanceTerms(handoff.items), items);
  return inOtherCondition.length === 0 ? handoff.acceptedBy : "";
}
