import { countOf, reasonSchema, type RecordDetail } from "@baton/domain";
import { format } from "date-fns/format";
import { strikeHandoff } from "../api/corrections";
import { showQuestion } from "../store/question";
import { showSuccess } from "../store/toast";
import { proofHtml } from "../views/records/proof-html";
import { consequenceOfStrike, recordTitle } from "../views/records/record-words";
import { useSharePdf } from "./useSharePdf";
import { useWorkspace } from "./useWorkspace";

type RecordActions = { strike: () => Promise<void>; shareProof: () => Promise<void> };

export function useRecordActions(record: RecordDetail): RecordActions {
  const { api, refreshAfter } = useWorkspace();
  const sharePdf = useSharePdf();

  async function sendStrike(reason: string): Promise<void> {
    await refreshAfter(strikeHandoff(api, record.id, reason));
    showSuccess("Handoff struck");
  }

  async function strike(): Promise<void> {
    await showQuestion({
      title: `Strike this handoff of ${countOf(record.headsetCount, "headset")}?`,
      message: consequenceOfStrike(record),
      field: { label: "Reason", schema: reasonSchema },
      choices: [{ label: "Strike handoff", isDestructive: true }],
      send: (_choice, reason) => sendStrike(reason),
    });
  }

  function shareProof(): Promise<void> {
    return sharePdf({
      name: `Handoff-${format(record.confirmedAt, "yyyy-MM-dd-HHmm")}-${recordTitle(record).slice(0, 60)}`,
      reports: record.reports,
      html: photos => proofHtml(record, photos),
    });
  }

  return { strike, shareProof };
}
