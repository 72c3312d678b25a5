import { isOtherModel, type Serial } from "@baton/domain";
import type { FleetView } from "../headsets/fleet-view";
import { goalOf, type Assessment, type ScanRules } from "../scanning/scan-rules";
import { joinDetails } from "../wording";
import type { Expected } from "./compare-plan";

/** The same rules, with a plan's count to reach and its warnings. A plan refuses nothing. */
export function withPlan(
  rules: ScanRules,
  plan: Expected | undefined,
  fleet: FleetView,
): ScanRules {
  if (!plan) return rules;

  const { expectedCount, expectedSerials = null, model: plannedModel } = plan;
  const goal = expectedCount === null ? undefined : goalOf({ expectedCount, expectedSerials }, []);
  const done = new Set(plan.doneSerials);

  function assess(serial: Serial): Assessment {
    const assessment = rules.assess(serial);
    const model = fleet.find(serial)?.model ?? null;
    const isDone = done.has(serial);
    const isUnexpected = !isDone && goal?.outstanding?.has(serial) === false;

    const warning = joinDetails(
      isUnexpected && "Unexpected",
      isDone && "Counted in an earlier handoff",
      isOtherModel(plannedModel, model) && `${model}, not ${plannedModel}`,
      assessment.warning,
    );
    return { ...assessment, warning, addsNothing: isDone, isUnexpected };
  }

  return { ...rules, assess, goal };
}
