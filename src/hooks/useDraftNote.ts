import { useState } from "react";
import type { ReceiptDraft, ReportDraft } from "../storage/draft";
import { showFailure } from "../store/toast";
import { useWorkspace } from "./useWorkspace";

/** A draft's note as it is typed. The stored note lags by a disk write, too long for a field. */
export function useDraftNote(draft: ReceiptDraft | ReportDraft): [string, (note: string) => void] {
  const { drafts } = useWorkspace();
  const [note, setNote] = useState(draft.note);

  function write(text: string): void {
    setNote(text);
    drafts.save(draft, { note: text }).catch(showFailure);
  }

  return [note, write];
}
