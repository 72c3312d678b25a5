import type { CustodyEvent, HeadsetDetail, Report } from "@baton/domain";
import type { ReactNode } from "react";
import { historyNotes } from "../../views/records/record-words";
import { historyRowWords } from "../../views/records/row-words";
import { conditionWords } from "../../views/wording";
import { DecisionRow } from "../damage/DecisionRow";
import { ReportRow } from "../damage/ReportRow";
import { RecordRow } from "../records/RecordRow";

type Moment = { key: string; at: string; row: ReactNode };

function eventMoment(event: CustodyEvent): Moment {
  const { condition, struck } = event;
  const pill = condition && condition !== "good" && !struck ? conditionWords[condition] : undefined;

  return {
    key: event.id,
    at: event.confirmedAt,
    row: (
      <RecordRow
        record={event}
        words={historyRowWords(event)}
        notes={historyNotes(event)}
        pill={pill}
      />
    ),
  };
}

function reportMoments(report: Report): Moment[] {
  return [
    {
      key: report.id,
      at: report.createdAt,
      row: <ReportRow report={report} title="Damage reported" />,
    },
    ...report.decisions.map(decision => ({
      key: `${report.id}/${decision.kind}`,
      at: decision.decidedAt,
      row: <DecisionRow decision={decision} />,
    })),
  ];
}

/** All that has happened to a headset, newest first. */
export function timelineOf({ events, reports }: HeadsetDetail): Moment[] {
  const moments = [...events.map(eventMoment), ...reports.flatMap(reportMoments)];
  return moments.sort((one, other) => Date.parse(other.at) - Date.parse(one.at));
}
