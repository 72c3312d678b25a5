import { acceptanceTerms, type Counterpart, type Item, type VerifyReply } from "@baton/domain";
import type { HandoffDraft } from "../storage/draft";
import { codeSentTo } from "../views/handoff/acceptance";
import { useEmailCode, type EmailCode } from "./useEmailCode";
import { useWorkspace } from "./useWorkspace";

/** A counterpart's code for these items. Each stage is kept in the draft, so going back loses none. */
export function useAcceptanceCode(
  draft: HandoffDraft,
  counterpart: Counterpart,
  items: Item[],
): EmailCode {
  const { api, drafts } = useWorkspace();
  const terms = acceptanceTerms(items);

  function saveAcceptance({ token, user }: VerifyReply): Promise<void> {
    const acceptance = { ...terms, token, name: user.displayName };
    return drafts.save(draft, { acceptance, sentCode: undefined });
  }

  const emailCode = useEmailCode(api, saveAcceptance, {
    acceptance: { ...terms, clientId: draft.id, direction: draft.direction, counterpart },
    alreadySentTo: codeSentTo(draft, items),
  });

  async function send(email: string): Promise<boolean> {
    const wasSent = await emailCode.send(email);
    if (wasSent) await drafts.save(draft, { sentCode: { ...terms, email } });

    return wasSent;
  }

  return { ...emailCode, send };
}
