import type { CustodyEvent, HeadsetDetail, Report } from "@baton/domain";
import type { ReactNode } from "react";
import { conditionWords, joinDetails } from "../../views/wording";
import { DecisionRow } from "../damage/DecisionRow";
import { ReportRow } from "../damage/ReportRow";
import { MoveRow } from "./MoveRow";

type Moment = { key: string; at: string; row: ReactNode };

function eventMoment(event: CustodyEvent): Moment {
  const detail = joinDetails(
    event.fromCarton && "Read from a carton label",
    event.passedOver && "Recorded by both parties, counted once",
  );
  const pill = event.condition ? conditionWords[event.condition] : undefined;

  return {
    key: event.id,
    at: event.confirmedAt,
    row: <MoveRow move={event} detail={detail} pill={pill} />,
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
