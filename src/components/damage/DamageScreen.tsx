import type { ReportStage } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { reportsQuery } from "../../api/damage";
import { useWorkspace } from "../../hooks/useWorkspace";
import { Chip, ChipLine } from "../ui/Chip";
import { EmptyState } from "../ui/EmptyState";
import { Header, TabHeader } from "../ui/Header";
import { PagedList } from "../ui/PagedList";
import { Screen } from "../ui/Screen";
import { ReportRow } from "./ReportRow";

const STAGES: ReportStage[] = ["open", "in_repair", "closed"];

const words: Record<ReportStage, { label: string; title: string; message: string }> = {
  open: { label: "Open", title: "No open reports", message: "Every report has been decided." },
  in_repair: {
    label: "In repair",
    title: "Nothing in repair",
    message: "Headsets marked repairable wait here.",
  },
  closed: {
    label: "Closed",
    title: "No closed reports",
    message: "Decided reports are kept here.",
  },
};

/** Every report, as a tab, or those of one shipment, above the tabs. */
export function DamageScreen({ shipmentId }: { shipmentId?: string }): ReactNode {
  const { api } = useWorkspace();
  const [stage, setStage] = useState<ReportStage>("open");

  return (
    <Screen>
      {shipmentId ? (
        <Header title="Damage in this shipment" />
      ) : (
        <TabHeader title="Damage review" />
      )}

      <ChipLine>
        {STAGES.map(each => (
          <Chip
            key={each}
            label={words[each].label}
            selected={each === stage}
            onPress={() => setStage(each)}
          />
        ))}
      </ChipLine>

      <PagedList
        key={stage}
        query={reportsQuery(api, stage, shipmentId)}
        itemsOf={page => page.reports}
        renderRow={report => <ReportRow report={report} shipmentId={shipmentId} />}
        empty={<EmptyState icon="tool" title={words[stage].title} message={words[stage].message} />}
      />
    </Screen>
  );
}
