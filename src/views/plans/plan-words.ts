import { countOf, formatCount, nameSerials } from "@baton/domain";
import type { Expected, PlanComparison } from "./compare-plan";

/** "25 HX-700A", "25 headsets", "HX-700A" or "headsets". */
export function describeExpected({ expectedCount, model }: Expected): string {
  if (expectedCount === null) return model ?? "headsets";
  return model ? `${formatCount(expectedCount)} ${model}` : countOf(expectedCount, "headset");
}

/** How the scans differ from their plan, in sentences. Empty when they don't. */
export function describeDifferences({ model }: Expected, comparison: PlanComparison): string {
  const { shortBy, overBy, notScanned, unexpected, otherModel } = comparison;

  const sentences = [
    // Those that are known by serial get a list of their own.
    shortBy > notScanned.length && `${formatCount(shortBy)} fewer than planned.`,
    overBy > 0 && `${formatCount(overBy)} more than planned.`,
    unexpected.length > 0 && `Not expected: ${nameSerials(unexpected)}.`,
    otherModel.length > 0 && `Another model than ${model}: ${nameSerials(otherModel)}.`,
  ];
  return sentences.filter(Boolean).join(" ");
}
