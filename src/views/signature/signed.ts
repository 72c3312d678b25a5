import { acceptanceCovers, type Item, type Signature } from "@baton/domain";
import type { HandoffDraft } from "../../storage/draft";

/** The borrower's signature, for as long as the handoff is exactly the one that they signed. */
export function standingSignature(draft: HandoffDraft, items: Item[]): Signature | undefined {
  const { signed, direction, counterpart } = draft;
  if (signed?.direction !== direction || signed.counterpartId !== counterpart?.id) return undefined;

  const isSameList = signed.serials.length === items.length && acceptanceCovers(signed, items);
  return isSameList ? signed.strokes : undefined;
}
