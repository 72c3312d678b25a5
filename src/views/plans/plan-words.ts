import { formatCount, nameSerials } from "@baton/domain";
import { countOfModel, joinSentences } from "../wording";
import type { Expected, PlanComparison } from "./compare-plan";

/** "25 HX-700A", "25 headsets", "HX-700A" or "headsets". */
export function describeExpected({ expectedCount, model }: Expected): string {
  if (expectedCount === null) return model ?? "headsets";
  return countOfModel({ count: expectedCount, model });
}

/** How the scans differ from their plan, in sentences. Empty when they don't. */
export function describeDifferences({ model }: Expected, comparison: PlanComparison): string {
  const { repeated, shortBy, overBy, notScanned, unexpected, otherModel } = comparison;

  return joinSentences(
    repeated.length > 0 && `Counted in an earlier handoff: ${nameSerials(repeated)}.`,
    // Those that are known by serial get a list of their own.
    shortBy > notScanned.length && `${formatCount(shortBy)} fewer than planned.`,
    overBy > 0 && `${formatCount(overBy)} more than planned.`,
    unexpected.length > 0 && `Not expected: ${nameSerials(unexpected)}.`,
    otherModel.length > 0 && `Another model than ${model}: ${nameSerials(otherModel)}.`,
  );
}
