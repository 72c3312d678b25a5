import type { FleetReport } from "@baton/domain";
import type { FleetCopy } from "../api/fleet-copy";
import type { ScanRow } from "../storage/draft";
import { viewFleet } from "../views/headsets/fleet-view";
import { useUser, useWorkspace } from "./useWorkspace";

/**
 * Gives the function that finds which of these rows' reports the user can withdraw. It reads the
 * fleet when called, because `useFleet` would redraw every scanned row after each refresh.
 */
export function useOwnOpenReports(): (rows: ScanRow[]) => FleetReport[] {
  const { queryClient, copies, outbox } = useWorkspace();
  const userId = useUser().id;

  return rows => {
    const fleet = viewFleet({
      copy: queryClient.getQueryData<FleetCopy>(copies.fleet.queryKey),
      directory: undefined,
      userId,
      // Refused work is included: a refused report can be withdrawn too.
      pendingWork: outbox.items().map(item => item.work),
    });

    return rows
      .flatMap(row => fleet.reportsOn(row.serial).filter(({ id }) => id === row.damageReportId))
      .filter(report => report.status === "open" && report.reportedBy === userId);
  };
}
