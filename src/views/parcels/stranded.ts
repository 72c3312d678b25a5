import type { Parcel } from "@baton/domain";
import type { OutboxItem } from "../../outbox/item";
import type { Work } from "../../outbox/work";
import type { ParcelDraft } from "../../storage/draft";

/** Why a draft's scans can no longer go into its parcel. */
export function whyStranded(draft: ParcelDraft, parcel: Parcel | undefined): string | undefined {
  if (!parcel)
    return draft.serverDraftId ? "This parcel was deleted or called off meanwhile." : undefined;
  if (parcel.status === "draft") return undefined;

  return `This parcel was ${parcel.status === "packed" ? "packed" : "sent"} from another phone meanwhile.`;
}

/** A packing that was refused because a colleague had packed that parcel first. */
export function strandedPacking({ work, refusal }: OutboxItem): Work<"pack_parcel"> | undefined {
  return work.kind === "pack_parcel" && refusal?.code === "wrong_parcel_step" ? work : undefined;
}

/** A Mark sent that was refused because a colleague had repacked, unpacked or sent its parcel. */
export function overtakenSending({ work, refusal }: OutboxItem): Work<"send_parcel"> | undefined {
  const hasChanged = refusal?.code === "parcel_changed" || refusal?.code === "wrong_parcel_step";
  return work.kind === "send_parcel" && hasChanged ? work : undefined;
}
