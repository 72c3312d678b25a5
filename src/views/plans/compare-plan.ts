import { isOtherModel, without, type Plan, type Serial } from "@baton/domain";
import type { FleetView } from "../headsets/fleet-view";

/** What a planned handoff or parcel still asks for. */
export type Expected = Pick<Plan, "expectedCount" | "model"> & {
  /** A collection knows which headsets it expects. */
  expectedSerials?: Serial[];
  /** Handed over under this plan already. */
  doneSerials?: Serial[];
};

export type PlanComparison = {
  /** Those that an earlier handoff under this plan has recorded. They add nothing. */
  repeated: Serial[];
  shortBy: number;
  overBy: number;
  notScanned: Serial[];
  unexpected: Serial[];
  otherModel: Serial[];
};

export function comparePlan(plan: Expected, scanned: Serial[], fleet: FleetView): PlanComparison {
  const { expectedCount, expectedSerials, doneSerials = [] } = plan;
  const added = without(scanned, doneSerials);
  const repeated = without(scanned, added);
  const otherModel = added.filter(serial =>
    isOtherModel(plan.model, fleet.find(serial)?.model ?? null),
  );

  if (expectedSerials) {
    const notScanned = without(expectedSerials, scanned);
    const unexpected = without(added, expectedSerials);
    return { repeated, shortBy: notScanned.length, overBy: 0, notScanned, unexpected, otherModel };
  }

  const wanted = expectedCount ?? added.length;
  const shortBy = Math.max(wanted - added.length, 0);
  const overBy = Math.max(added.length - wanted, 0);
  return { repeated, shortBy, overBy, notScanned: [], unexpected: [], otherModel };
}
