import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { reportQuery } from "../../api/damage";
import { closeScreen } from "../../hooks/close-screen";
import { useReportQueue } from "../../hooks/useReportQueue";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { joinDetails, reportWords } from "../../views/wording";
import { Header } from "../ui/Header";
import { NotLoadedScreen, StaleDataWarning } from "../ui/Loaded";
import { Body, Screen } from "../ui/Screen";
import { DecisionBar } from "./DecisionBar";
import { Evidence } from "./Evidence";
import { PhotoPager } from "./PhotoPager";
import { PhotoViewer } from "./PhotoViewer";

export function ReportScreen({ id, shipmentId }: { id: string; shipmentId?: string }): ReactNode {
  const { api } = useWorkspace();
  const isManager = useUser().role === "manager";
  const query = useQuery(reportQuery(api, id));
  const queue = useReportQueue(id, shipmentId);
  const [enlarged, setEnlarged] = useState<number | null>(null);

  const report = query.data;
  if (!report) return <NotLoadedScreen title="Damage report" query={query} />;

  const sources = report.photoUrls.map(api.imageSource);

  if (enlarged !== null) {
    return (
      <PhotoViewer
        serial={report.serial}
        sources={sources}
        first={enlarged}
        onBack={() => setEnlarged(null)}
      />
    );
  }

  return (
    <Screen>
      <Header
        title={report.serial}
        mono="title"
        subtitle={joinDetails("Damage report", queue.position)}
        pill={reportWords(report)}
      />
      <StaleDataWarning query={query} />

      <Body>
        <PhotoPager sources={sources} onOpen={setEnlarged} />
        <Evidence report={report} />
      </Body>

      {isManager && (
        <DecisionBar
          report={report}
          onDecided={report.status === "open" ? queue.goToNext : closeScreen}
        />
      )}
    </Screen>
  );
}
