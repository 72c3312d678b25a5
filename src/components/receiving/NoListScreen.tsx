import type { ReactNode } from "react";
import { isFailure } from "../../api/failure";
import type { QueryResult } from "../../api/query";
import { useDraftsWhileFocused } from "../../hooks/useDraft";
import { useOutbox } from "../../hooks/useOutbox";
import { ClosingStep } from "../confirming/ClosingStep";
import { NotLoadedScreen } from "../ui/Loaded";
import { StrandedScans } from "./StrandedScans";

type Props = { shipmentId: string; draftId?: string; query: QueryResult<unknown> };

/** A shipment whose list can't be had. Any work that this phone holds for it is still shown. */
export function NoListScreen({ shipmentId, draftId, query }: Props): ReactNode {
  const { drafts } = useDraftsWhileFocused();
  const draft = drafts.find(each =>
    draftId ? each.id === draftId : each.subjectId === shipmentId,
  );
  const receipt = useOutbox().findLast(item => item.work.subjectId === shipmentId);

  if (query.error && draft?.kind === "receipt")
    return <StrandedScans draft={draft} query={query} />;
  if (receipt && isFailure(query.error, "refused"))
    return <ClosingStep clientId={receipt.clientId} />;

  return <NotLoadedScreen title="Receive shipment" query={query} />;
}
