import { countOf } from "@baton/domain";
import type { ReactNode } from "react";
import type { RecordLine } from "../../views/records/record-lines";
import { disputeWords } from "../../views/records/record-words";
import { conditionWords, joinDetails } from "../../views/wording";
import { HeadsetRow } from "../headsets/HeadsetRow";

/** One headset as a record has it. */
export function RecordLineRow({ line }: { line: RecordLine }): ReactNode {
  const { serial, condition, fromCarton, report, dispute, isStruck } = line;

  return (
    <HeadsetRow
      serial={serial}
      isStruck={isStruck}
      detail={joinDetails(
        fromCarton && "Carton label",
        report && countOf(report.photoUrls.length, "photo"),
        isStruck && "Struck with the other party's record",
      )}
      remark={dispute && { label: disputeWords(dispute), tone: "warning" }}
      pill={condition ? conditionWords[condition] : undefined}
    />
  );
}
