import { countOf } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import type { RecordLine } from "../../views/records/record-lines";
import { disputeWords } from "../../views/records/record-words";
import { conditionWords, joinDetails } from "../../views/wording";
import { Row } from "../ui/Row";

/** One headset as a record has it. */
export function RecordLineRow({ line }: { line: RecordLine }): ReactNode {
  const { serial, model, condition, fromCarton, report, dispute, isStruck } = line;

  return (
    <Row
      mono
      title={serial}
      isStruck={isStruck}
      subtitle={joinDetails(
        model,
        fromCarton && "Carton label",
        report && countOf(report.photoUrls.length, "photo"),
        isStruck && "Struck with the other party's record",
      )}
      remark={dispute && { label: disputeWords(dispute), tone: "warning" }}
      pill={condition ? conditionWords[condition] : undefined}
      chevron={!condition}
      onPress={() => router.push(`/headset/${serial}`)}
    />
  );
}
