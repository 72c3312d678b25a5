import { NO_PLACE, type Confirmation, type Place } from "@baton/domain";
import { useEffect, useRef, useState } from "react";
import type { FixResult } from "../device/device";
import { confirmationOf } from "../outbox/kinds/table";
import type { Work } from "../outbox/work";
import { askToConfirm } from "../store/question";
import { startLocationSearch, type LocationSearch } from "./location-search";
import { useOnForeground } from "./useOnForeground";
import { useServices } from "./useServices";

// Someone may open a confirmation in one place and press Confirm in another.
const FIX_KEEPS_FOR_MS = 120_000;

const WITHOUT_FIX = {
  title: "Location unavailable",
  message: "You can confirm without it. A manager will see that this record has no location.",
  label: "Confirm without it",
};

export type ConfirmationFlow = {
  /** Refused work that is being corrected keeps the time and place at which it really happened. */
  original: Confirmation | null;
  /** Null while searching. */
  result: FixResult | null;
  /** Confirm has been pressed and waits for the search. What is typed now would not be sent. */
  isStamping: boolean;
  retry: () => void;
  openSettings: () => Promise<void>;
  /** The time and place to record, after waiting for the search. Null when the user backs out. */
  stamp: () => Promise<Confirmation | null>;
};

/** Looks for the phone's position from the moment that a confirmation is on screen. */
export function useConfirmation(clientId: string, corrected?: Work): ConfirmationFlow {
  const { device, connection } = useServices();
  const [original] = useState(() => (corrected ? confirmationOf(corrected) : null));
  const [isStamping, setIsStamping] = useState(false);
  const [result, setResult] = useState<FixResult | null>(null);
  const search = useRef<LocationSearch>(null);
  const isInSettings = useRef(false);

  useEffect(() => {
    if (!original) search.current = startLocationSearch(device, setResult);
    return () => search.current?.stop.abort();
  }, [device, original]);

  function searchAgain(): LocationSearch {
    search.current?.stop.abort();
    search.current = startLocationSearch(device, setResult);
    setResult(null);

    return search.current;
  }

  // Closing the system's permission prompt also counts as a return, and must not restart the search.
  useOnForeground(() => {
    const wasSwitchedOff =
      result !== null && "failure" in result && result.failure === "switched_off";

    if (isInSettings.current || wasSwitchedOff) searchAgain();
    isInSettings.current = false;
  });

  function openSettings(): Promise<void> {
    isInSettings.current = true;
    return device.openSettings();
  }

  async function findPlace(): Promise<Place | null> {
    // The screen has already said that no location will be recorded.
    if (result && "failure" in result) return NO_PLACE;

    const last = search.current;
    const current = last && Date.now() - last.startedAt < FIX_KEEPS_FOR_MS ? last : searchAgain();

    const found = await current.result;
    if (current.stop.signal.aborted) return null;
    if ("fix" in found) return found.fix;

    return (await askToConfirm(WITHOUT_FIX)) ? NO_PLACE : null;
  }

  async function stamp(): Promise<Confirmation | null> {
    if (original) return original;

    setIsStamping(true);
    const place = await findPlace();
    setIsStamping(false);

    return place && { clientId, confirmedAt: connection.now(), ...place };
  }

  return { original, result, isStamping, retry: () => void searchAgain(), openSettings, stamp };
}
