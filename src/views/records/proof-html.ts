import { countOf, formatCount, type RecordDetail } from "@baton/domain";
import { formatFullTime } from "../dates";
import {
  damagedUnits,
  element,
  page,
  signatureDrawing,
  table,
  type PhotoData,
} from "../pdf/page-parts";
import { conditionWords, formatFlags, joinDetails } from "../wording";
import { conditionTotals, recordLines, type RecordLine } from "./record-lines";
import { placeWords, strikeNote } from "./record-words";

// The other flags are about the company's own books, not about what this page proves.
const FLAGS_ON_PROOF = ["unverified_acceptance", "doubtful_time"];

function headsetCells({ serial, model, condition, isStruck }: RecordLine): string[] {
  const state = joinDetails(condition && conditionWords[condition].label, isStruck && "Struck");
  return [serial, model ?? "", state];
}

function acceptanceSection({ acceptedBy, signature, flags }: RecordDetail): string {
  const doubts = formatFlags(flags.filter(flag => FLAGS_ON_PROOF.includes(flag)));
  const parts = [
    element("h2", "Acceptance"),
    signature ? signatureDrawing(signature) : "",
    element("p", joinDetails(`Accepted by ${acceptedBy}`, doubts)),
  ];

  return `<section>${parts.join("")}</section>`;
}

/** The proof of one handoff, to show to the other party. */
export function proofHtml(record: RecordDetail, photos: PhotoData): string {
  const { id, fromName, toName, performedByName, confirmedAt, siteName, headsetCount } = record;
  const totals = conditionTotals(record).map(
    ({ label, count }) => `${label} ${formatCount(count)}`,
  );
  const isStruck = record.struck;

  return page(isStruck ? "Struck handoff" : "Proof of handoff", [
    element("p", `Record ${id}`),
    isStruck ? element("strong", strikeNote(record).label) : "",
    table(
      "Handoff",
      ["From", "To", "When", "Where", "Recorded by"],
      [
        [
          fromName ?? "",
          toName,
          formatFullTime(confirmedAt),
          placeWords(siteName, record),
          performedByName ?? "",
        ],
      ],
    ),
    acceptanceSection(record),
    table(
      joinDetails(countOf(headsetCount, "headset"), ...totals),
      ["Serial", "Model", "Condition"],
      recordLines(record).map(headsetCells),
    ),
    damagedUnits(record.reports, photos),
  ]);
}
