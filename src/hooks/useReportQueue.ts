import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { reportsQuery } from "../api/damage";
import { reportLink } from "../views/links";
import { closeScreen } from "./close-screen";
import { useUser, useWorkspace } from "./useWorkspace";

type ReportQueue = {
  /** "1 of 4", while the report is among the open ones. */
  position: string | null;
  goToNext: () => void;
};

/** Where a report stands among those that a manager has yet to decide. */
export function useReportQueue(reportId: string, shipmentId?: string): ReportQueue {
  const query = reportsQuery(useWorkspace().api, "open", shipmentId);
  const enabled = useUser().role === "manager";
  const { data, hasNextPage } = useInfiniteQuery({ ...query, enabled });

  const ids = data?.pages.flatMap(page => page.reports.map(report => report.id)) ?? [];
  const index = ids.indexOf(reportId);
  const nextId = ids[index + 1] ?? ids.find(id => id !== reportId);

  return {
    position: index < 0 ? null : `${index + 1} of ${ids.length}${hasNextPage ? "+" : ""}`,
    goToNext: () => (nextId ? router.replace(reportLink(nextId, shipmentId)) : closeScreen()),
  };
}
