import { formatCount, type PackRequest, type Plan, type Serial } from "@baton/domain";
import { packParcelWork } from "../outbox/kinds/pack-parcel";
import { confirmationOf } from "../outbox/kinds/table";
import { rowToItem, type ParcelDraft } from "../storage/draft";
import { askToConfirm, showQuestion } from "../store/question";
import { REST_FOLLOWS, THAT_IS_ALL } from "../views/handoff/the-rest";
import type { FleetView } from "../views/headsets/fleet-view";
import { comparePlan } from "../views/plans/compare-plan";
import { describeDifferences } from "../views/plans/plan-words";
import type { ScanRules } from "../views/scanning/scan-rules";
import { useBatchQuestions } from "./useBatchQuestions";
import { useFleet } from "./useFleet";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

/** Says how the scans differ from the plan, if they do. Null is Cancel. */
async function askAboutPlan(
  plan: Plan,
  serials: Serial[],
  fleet: FleetView,
): Promise<Pick<PackRequest, "rest"> | null> {
  const comparison = comparePlan(plan, serials, fleet);
  const differences = describeDifferences(plan, comparison);
  if (!differences) return {};

  const question = { title: "Not as planned", cancelLabel: "Keep scanning" };
  if (comparison.shortBy === 0) {
    const isSure = await askToConfirm({
      ...question,
      message: differences,
      label: "Pack as scanned",
    });
    return isSure ? {} : null;
  }

  const answer = await showQuestion({
    ...question,
    message: `${differences} If the rest follows, the task stays open for the other ${formatCount(comparison.shortBy)}.`,
    choices: [THAT_IS_ALL, REST_FOLLOWS],
  });
  return answer && { rest: answer.choice.rest };
}

type Packing = { draft: ParcelDraft; destinationSiteId: string; rules: ScanRules; plan?: Plan };

export function useMarkPacked({
  draft,
  destinationSiteId,
  rules,
  plan,
}: Packing): () => Promise<void> {
  const { connection } = useServices();
  const { drafts, outbox, submit } = useWorkspace();
  const fleet = useFleet(draft.id);
  const askBatchQuestions = useBatchQuestions(draft, rules);

  return async () => {
    if (!(await askBatchQuestions())) return;

    const items = (await drafts.rowsOf(draft.id)).map(rowToItem);
    const serials = items.map(item => item.serial);
    const answer = plan ? await askAboutPlan(plan, serials, fleet) : {};
    if (!answer) return;

    const refused = outbox.find(draft.id);
    // ScanStep may have asked "then or now" since this was rendered.
    const { happenedNow } = await drafts.latest(draft);
    const original = refused && !happenedNow ? confirmationOf(refused.work) : null;
    const packedAt = original?.confirmedAt ?? connection.now();

    await submit(packParcelWork(draft, items, destinationSiteId, packedAt, answer.rest));
  };
}
