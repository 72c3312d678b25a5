import { countOf, formatCount, type Report, type ReportDetail } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDayAndTime, formatDay } from "../../views/dates";
import { joinDetails, statusWords } from "../../views/wording";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";
import { Quote } from "../ui/Quote";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";
import { DecisionRow } from "./DecisionRow";
import { ReportRow } from "./ReportRow";
import { WithdrawalCard } from "./WithdrawalCard";

function describeDuring({ during }: ReportDetail): string | null {
  if (!during) return null;
  if (during.kind === "shipment") return `while receiving ${during.name ?? "a shipment"}`;

  const when = during.kind === "handoff" ? "during a handoff" : "while packing a parcel";
  return during.name ? `${when} (${during.name})` : when;
}

function OtherReports({ title, reports }: { title: string; reports: Report[] }): ReactNode {
  if (reports.length === 0) return null;

  return (
    <>
      <Heading title={title} aside={formatCount(reports.length)} />
      <Card>
        {reports.map(report => (
          <ReportRow key={report.id} report={report} />
        ))}
      </Card>
    </>
  );
}

/** What a manager needs to know beside the photos. */
export function Evidence({ report }: { report: ReportDetail }): ReactNode {
  const today = useLocalDay();
  const { headset, lastGood, earlierReports } = report;
  const earlier = earlierReports.length;

  return (
    <>
      <Card>
        <Quote
          text={report.note}
          source={joinDetails(
            `Reported by ${report.reportedByName}`,
            formatDayAndTime(report.createdAt, today),
            describeDuring(report),
          )}
        />
        {report.decisions.map(decision => (
          <DecisionRow key={decision.kind} decision={decision} />
        ))}
      </Card>

      <WithdrawalCard report={report} />

      {headset ? (
        <Card>
          <Row
            lead={<Tile {...statusWords[headset.status]} />}
            title={`Now held by ${headset.holder.name}`}
            subtitle={joinDetails(
              statusWords[headset.status].label,
              `since ${formatDayAndTime(headset.statusSince, today)}`,
            )}
          />
          <Row
            lead={<Tile icon="thumbs-up" tone="info" />}
            title={
              lastGood ? `Last checked Good ${formatDay(lastGood.at, today)}` : "Never checked Good"
            }
            subtitle={
              lastGood
                ? joinDetails(
                    `By ${lastGood.checkedByName}`,
                    `held since by ${lastGood.holderNames.join(", then ")}`,
                  )
                : "No earlier check found it sound"
            }
          />
          <Row
            chevron
            lead={<Tile icon="clock" tone="neutral" />}
            title="Full history"
            subtitle={joinDetails(
              countOf(report.eventCount, "event"),
              earlier > 0 ? countOf(earlier, "earlier report") : "no earlier damage",
            )}
            onPress={() => router.navigate(`/headset/${report.serial}`)}
          />
        </Card>
      ) : (
        <Card>
          <Row
            lead={<Tile icon="download" tone="warning" />}
            title="Not received yet"
            subtitle="The headset's record begins when its shipment is confirmed."
          />
        </Card>
      )}

      <OtherReports title="Later reports" reports={report.laterReports} />
      <OtherReports title="Earlier reports" reports={earlierReports} />
    </>
  );
}
