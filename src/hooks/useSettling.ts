import {
  allowedSettlements,
  countOf,
  noteSchema,
  usualSettlement,
  type Difference,
  type SettleRequest,
  type Settlement,
} from "@baton/domain";
import { settleDifferences, shipmentQuery } from "../api/shipments";
import { showQuestion } from "../store/question";
import {
  explainDifference,
  settlementHint,
  differenceTitle,
} from "../views/shipments/difference-words";
import { useWorkspace } from "./useWorkspace";

const labels: Record<Settlement, string> = {
  not_delivered: "Not delivered",
  kept: "Keep in stock",
  scanned_in_error: "Scanned in error",
  stays_retired: "Leave it retired",
};

const field = { label: "Note (optional)", schema: noteSchema };

type Settling = {
  settleOne: (difference: Difference) => Promise<void>;
  settleRest: (open: Difference[]) => Promise<void>;
};

export function useSettling(shipmentId: string): Settling {
  const { api, queryClient } = useWorkspace();

  async function settle(settlements: SettleRequest["settlements"], note: string): Promise<void> {
    const { queryKey } = shipmentQuery(api, shipmentId);

    await settleDifferences(api, shipmentId, { settlements, note: note || undefined }).finally(() =>
      queryClient.invalidateQueries({ queryKey }),
    );
  }

  async function settleOne(difference: Difference): Promise<void> {
    const allowed = allowedSettlements(difference);
    const warning = allowed.includes("scanned_in_error")
      ? " Scanned in error retires its record."
      : "";

    await showQuestion({
      title: differenceTitle(difference),
      message: `${explainDifference(difference)}.${warning}`,
      field,
      choices: allowed.reverse().map(outcome => ({
        outcome,
        label: labels[outcome],
        isDestructive: outcome === "scanned_in_error",
      })),
      send: ({ outcome }, note) => settle([{ differenceId: difference.id, outcome }], note),
    });
  }

  async function settleRest(open: Difference[]): Promise<void> {
    const settlements = open.map(({ id, kind }) => ({
      differenceId: id,
      outcome: usualSettlement[kind],
    }));

    await showQuestion({
      title: `Settle ${countOf(open.length, "difference")}?`,
      message: settlementHint(open),
      field,
      choices: [{ label: "Settle" }],
      send: (_choice, note) => settle(settlements, note),
    });
  }

  return { settleOne, settleRest };
}
