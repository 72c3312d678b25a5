import { NOT_A_SERIAL, readLabel, type Serial } from "@baton/domain";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { isFailure } from "../api/failure";
import { headsetQuery } from "../api/headsets";
import { askToConfirm } from "../store/question";
import { rejection, type ScanOutcome } from "../views/scanning/outcome";
import { useFleet } from "./useFleet";
import { useScanFeedback } from "./useScanFeedback";
import { useWorkspace } from "./useWorkspace";

type Finding = { outcome: ScanOutcome | null; find: (text: string) => void };

const LOOKING_UP: ScanOutcome = { kind: "unexpected", message: "Asking the server…", added: [] };

/** Opens a scanned headset's page. When there is no such headset, the user stays to scan again. */
export function useFindHeadset(): Finding {
  const { api } = useWorkspace();
  const cache = useQueryClient();
  const fleet = useFleet();
  const { outcome, announce } = useScanFeedback();

  // A mutation calls back only for the latest scan, and only while the screen is open.
  const lookUp = useMutation({
    mutationFn: (serial: Serial) => cache.fetchQuery(headsetQuery(api, serial)),
    networkMode: "always",
    gcTime: 0,
  });

  const isKnown = (serial: Serial): boolean => fleet.find(serial) !== undefined;

  function open(serial: Serial): void {
    announce({ kind: "added", serial, message: "read", added: [] });
    router.replace(`/headset/${serial}?scanned=true`);
  }

  async function sayNotFound(error: Error, serial: Serial, suggestion?: Serial): Promise<void> {
    const message = isFailure(error, "refused")
      ? `No headset has the serial ${serial}.`
      : `This phone doesn't know ${serial}, and can't reach the server to ask.`;

    announce(rejection(message));
    if (!suggestion) return;

    const question = { title: `Is it ${suggestion}?`, message, label: "Open it" };
    if (await askToConfirm(question)) open(suggestion);
  }

  function find(text: string): void {
    const reading = readLabel(text, { listed: null, isKnown });
    lookUp.reset();

    if (reading.kind === "invalid") return announce(rejection(NOT_A_SERIAL));
    if (reading.kind === "carton") {
      return announce(rejection("That is a carton's label. Scan one headset."));
    }

    const { serial, doubt } = reading;
    if (isKnown(serial)) return open(serial);

    // The phone's copy may be older than the headset.
    lookUp.mutate(serial, {
      onSuccess: () => open(serial),
      onError: error => void sayNotFound(error, serial, doubt?.suggestion),
    });
  }

  return { outcome: lookUp.isPending ? LOOKING_UP : outcome, find };
}
