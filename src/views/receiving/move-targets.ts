import { formatCount, type PackingList, type Serial } from "@baton/domain";
import type { OutboxItem } from "../../outbox/item";
import { draftOf } from "../../outbox/work";
import type { ReceiptDraft } from "../../storage/draft";
import { joinDetails, shipmentWords } from "../wording";

/** The draft of a receipt that was refused because its shipment is gone, or another warehouse's. */
export function strandedReceipt({ work, refusal }: OutboxItem): ReceiptDraft | undefined {
  const draft = draftOf(work);
  const isGone = refusal?.code === "not_found" || refusal?.code === "forbidden";

  return isGone && draft?.kind === "receipt" ? draft : undefined;
}

type MoveTarget = { id: string; reference: string; subtitle: string; listedCount: number };

/** The shipments that stranded scans could go to. Those that list the most of them come first. */
export function moveTargets(lists: PackingList[], serials: Serial[]): MoveTarget[] {
  const scanned = new Set(serials);

  const targets = lists.map(({ id, reference, status, expectedSerials, expectedCount }) => {
    const listedCount = expectedSerials?.filter(serial => scanned.has(serial)).length ?? 0;
    const match = expectedSerials
      ? `lists ${formatCount(listedCount)} of your ${formatCount(serials.length)}`
      : `${formatCount(expectedCount)} without a list`;

    return {
      id,
      reference,
      listedCount,
      subtitle: joinDetails(shipmentWords[status].label, match),
    };
  });

  return targets.sort((one, other) => other.listedCount - one.listedCount);
}
