import type { DecisionKind } from "@baton/domain";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { reportsQuery } from "../api/damage";
import { reportLink } from "../views/links";
import { closeScreen } from "./close-screen";
import { useUser, useWorkspace } from "./useWorkspace";

type ReportQueue = {
  /** "1 of 4", while the report is among the open ones. */
  position: string | null;
  goToNext: (afterDecision: DecisionKind) => void;
};

/** Where a report stands among those that a manager has yet to decide. */
export function useReportQueue(reportId: string, shipmentId?: string): ReportQueue {
  const query = reportsQuery(useWorkspace().api, "open", shipmentId);
  const enabled = useUser().role === "manager";
  const { data, hasNextPage } = useInfiniteQuery({ ...query, enabled });

  const reports = data?.pages.flatMap(page => page.reports) ?? [];
  const index = reports.findIndex(report => report.id === reportId);

  function goToNext(afterDecision: DecisionKind): void {
    // A write-off has also closed the headset's other reports.
    const writtenOff = afterDecision === "write_off" ? reports[index]?.serial : undefined;
    const fromHereOn = [...reports.slice(index + 1), ...reports];
    const next = fromHereOn.find(({ id, serial }) => id !== reportId && serial !== writtenOff);

    if (next) router.replace(reportLink(next.id, shipmentId));
    else closeScreen();
  }

  return {
    position: index < 0 ? null : `${index + 1} of ${reports.length}${hasNextPage ? "+" : ""}`,
    goToNext,
  };
}
