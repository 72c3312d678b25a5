import type { ReactNode } from "react";
import { useWorkspace } from "../../hooks/useWorkspace";
import { Callout } from "../ui/Callout";

export function LostRowsWarning({ draftId }: { draftId: string }): ReactNode {
  const { drafts } = useWorkspace();
  if (!drafts.hasLostRows(draftId)) return null;

  return (
    <Callout
      tone="danger"
      message="This phone's storage lost some of these scans. Scan again what is missing."
    />
  );
}
