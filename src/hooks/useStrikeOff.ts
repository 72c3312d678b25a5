import { countOf, nameSerials, reasonSchema, type Serial } from "@baton/domain";
import { correctHeadsets } from "../api/corrections";
import { shipmentQuery } from "../api/shipments";
import { showQuestion } from "../store/question";
import { showSuccess } from "../store/toast";
import { useWorkspace } from "./useWorkspace";

const CONSEQUENCE =
  "A scan that is struck off is retired as not a headset, and leaves this shipment's figures and claim.";

/** Gives the function that strikes scans off a shipment after asking why, and says whether it did. */
export function useStrikeOff(shipmentId: string): (serials: Serial[]) => Promise<boolean> {
  const { api, queryClient } = useWorkspace();

  async function send(serials: Serial[], reason: string): Promise<void> {
    const { queryKey } = shipmentQuery(api, shipmentId);

    await correctHeadsets(api, { kind: "not_a_headset", serials, reason }).finally(() =>
      queryClient.invalidateQueries({ queryKey }),
    );
    showSuccess(`${countOf(serials.length, "scan")} struck off`);
  }

  return async serials => {
    const answer = await showQuestion({
      title: `Strike off ${countOf(serials.length, "scan")}?`,
      message: `${nameSerials(serials)}. ${CONSEQUENCE}`,
      field: { label: "Reason", schema: reasonSchema },
      choices: [{ label: "Strike off", isDestructive: true }],
      send: (_choice, reason) => send(serials, reason),
    });

    return answer !== null;
  };
}
