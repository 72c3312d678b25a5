import type {
  Confirmation,
  Counterpart,
  HandoffRequest,
  Item,
  NamedHolder,
  Signature,
  User,
} from "@baton/domain";
import type { HandoffDraft } from "../../storage/draft";
import type { Work } from "../work";
import { pickConfirmation, type KindDefinition } from "./definition";
import { summarizeHandoff } from "./summaries";

type ConfirmedHandoff = {
  user: User;
  counterpart: Counterpart;
  receiver: NamedHolder;
  items: Item[];
  /** It has a token when the counterpart gave their code. */
  acceptance: { name: string; token?: string };
  signature?: Signature;
  /** For a handoff that is short of its plan. */
  answer?: Pick<HandoffRequest, "rest" | "notFound">;
  confirmation: Confirmation;
};

export function handoffWork(draft: HandoffDraft, confirmed: ConfirmedHandoff): Work {
  const { user, counterpart, receiver, items, acceptance, confirmation } = confirmed;

  return {
    kind: "handoff",
    draft,
    subjectId: draft.subjectId,
    title: draft.title,
    serials: items.map(item => item.serial),
    movesTo: receiver,
    payload: {
      ...confirmation,
      direction: draft.direction,
      counterpart,
      acceptedBy: acceptance.name,
      items,
      acceptanceToken: acceptance.token,
      signature: confirmed.signature,
      draftId: draft.serverDraftId ?? undefined,
      ...confirmed.answer,
      loanId: draft.loanId,
      siteId: user.role === "keeper" ? (user.siteId ?? undefined) : undefined,
    },
  };
}

export const handoff: KindDefinition<"handoff"> = {
  words: { label: "Handoff", icon: "repeat", tone: "info" },
  isTitledBySerial: false,
  summary: summarizeHandoff,
  path: () => "/handoffs",
  photoIds: () => [],
  confirmation: pickConfirmation,
  rows: work => work.payload.items,
  withOnlyRows(work, items) {
    // Whoever signed for a delivery did get each headset that is left. On a shortened return,
    // their signature would say that they gave back fewer than they did.
    const signature = work.payload.direction === "give" ? work.payload.signature : undefined;
    return { ...work, payload: { ...work.payload, items, signature } };
  },
  closesTask: work => work.payload.rest !== "follows",
  holdsBackSerials: true,
  discardsLaterSteps: false,
  effect: work => ({ scanned: work.payload.items, handoff: work.payload }),
};
