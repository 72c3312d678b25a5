import { acceptanceTerms, type Item, type Signature } from "@baton/domain";
import type { ReactNode } from "react";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { HandoffDraft } from "../../storage/draft";
import { showFailure } from "../../store/toast";
import { standingSignature } from "../../views/signature/signed";
import { SignaturePad } from "./SignaturePad";

type Props = { draft: HandoffDraft; items: Item[]; disabled: boolean };

/** The pad of a handoff. Each stroke is kept in the draft, with what it was signed for. */
export function BorrowerSignature({ draft, items, disabled }: Props): ReactNode {
  const { drafts } = useWorkspace();
  const { direction, counterpart } = draft;

  function keep(strokes: Signature): void {
    const signed =
      counterpart && strokes.length > 0
        ? { ...acceptanceTerms(items), direction, counterpartId: counterpart.id, strokes }
        : undefined;

    drafts.save(draft, { signed }).catch(showFailure);
  }

  return (
    <SignaturePad
      initial={standingSignature(draft, items) ?? []}
      disabled={disabled}
      onChange={keep}
    />
  );
}
