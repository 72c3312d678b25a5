import type { Report } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDayAndTime } from "../../views/dates";
import { reportLink } from "../../views/links";
import { joinDetails, reportWords } from "../../views/wording";
import { DetailsLine } from "../ui/DetailsLine";
import { Thumbnail } from "../ui/Photo";
import { Row } from "../ui/Row";

type Props = {
  report: Report;
  /** In place of the serial, on a page that is about that headset anyway. */
  title?: string;
  /** Deciding the report then leads on to the next one from this shipment. */
  shipmentId?: string;
};

export function ReportRow({ report, title, shipmentId }: Props): ReactNode {
  const model = useFleet().find(report.serial)?.model;
  const today = useLocalDay();

  return (
    <Row
      mono={!title}
      lead={<Thumbnail photoUrl={report.photoUrls[0]} />}
      title={title ?? report.serial}
      subtitle={report.note}
      maxSubtitleLines={2}
      pill={reportWords(report)}
      onPress={() => router.navigate(reportLink(report.id, shipmentId))}
    >
      <DetailsLine
        text={joinDetails(
          !title && model,
          report.reportedByName,
          formatDayAndTime(report.createdAt, today),
        )}
      />
    </Row>
  );
}
