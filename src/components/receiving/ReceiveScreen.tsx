import type { PackingList } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useDraft } from "../../hooks/useDraft";
import { useFleet } from "../../hooks/useFleet";
import { usePendingWork } from "../../hooks/useOutbox";
import { usePackingList, usePackingLists } from "../../hooks/usePackingLists";
import type { ReceiptDraft } from "../../storage/draft";
import { receiptRules } from "../../views/receiving/receipt-rules";
import { viewShipment } from "../../views/receiving/shipment-view";
import { ClosingStep } from "../confirming/ClosingStep";
import { ScanStep } from "../scanning/ScanStep";
import { FetchFirst } from "../ui/FetchFirst";
import { NoListScreen } from "./NoListScreen";
import { ReviewStep } from "./ReviewStep";

type Props = { shipmentId: string; draftId?: string };

export function ReceiveScreen({ shipmentId, draftId }: Props): ReactNode {
  const list = usePackingList(shipmentId);
  if (!list.data) return <NoListScreen shipmentId={shipmentId} draftId={draftId} query={list} />;

  return (
    <FetchFirst title={list.data.reference}>
      <ReceiveFlow list={list.data} draftId={draftId} />
    </FetchFirst>
  );
}

function ReceiveFlow({ list, draftId }: { list: PackingList; draftId?: string }): ReactNode {
  const [isReviewing, setIsReviewing] = useState(false);
  const { draft, isSubmitted } = useDraft(
    (each): each is ReceiptDraft =>
      each.kind === "receipt" && (draftId ? each.id === draftId : each.subjectId === list.id),
    () => ({
      kind: "receipt",
      id: randomUUID(),
      subjectId: list.id,
      title: list.reference,
      note: "",
      moreToCome: false,
    }),
  );

  const pendingWork = usePendingWork("packingLists", draft.id);
  const allLists = usePackingLists();
  const fleet = useFleet(draft.id);
  const shipment = viewShipment(list, pendingWork);
  const rules = receiptRules(shipment, allLists, fleet);

  if (isSubmitted) return <ClosingStep clientId={draft.id} />;

  if (isReviewing) {
    return (
      <ReviewStep
        draft={draft}
        shipment={shipment}
        rules={rules}
        onBack={() => setIsReviewing(false)}
      />
    );
  }

  return (
    <ScanStep
      draft={draft}
      rules={rules}
      subtitle={list.siteName}
      nextLabel="Review and confirm"
      onNext={() => setIsReviewing(true)}
    />
  );
}
