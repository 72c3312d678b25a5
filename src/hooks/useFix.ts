import { NO_PLACE, type Place } from "@baton/domain";
import { useEffect, useRef, useState } from "react";
import type { Device, FixResult } from "../device/device";
import { privacy } from "../lib/privacy";
import { agrees } from "../store/question";
import { useOnForeground } from "./useOnForeground";
import { useServices } from "./useServices";

// Someone may open a confirmation in one place and press Confirm in another.
const FIX_KEEPS_FOR_MS = 120_000;

export type FixSearch = {
  /** Null while searching. */
  result: FixResult | null;
  retry: () => void;
  /** The place to record, after waiting for the search. Null when the user backs out. */
  settle: () => Promise<Place | null>;
};

type Search = { result: Promise<FixResult>; startedAt: number; stop: AbortController };

async function explainThenFind({ location }: Device, signal: AbortSignal): Promise<FixResult> {
  const isFirstTime = (await location.permission().catch(() => "denied")) === "undetermined";

  if (isFirstTime && !(await agrees({ ...privacy, label: "Continue", cancelLabel: "Not now" }))) {
    return { failure: "denied" };
  }
  return location.findFix(signal);
}

function startSearch(device: Device, onResult: (result: FixResult) => void): Search {
  const stop = new AbortController();
  const result = explainThenFind(device, stop.signal);

  void result.then(found => {
    if (!stop.signal.aborted) onResult(found);
  });
  return { result, startedAt: Date.now(), stop };
}

/** Looks for the phone's position from the moment that a confirmation is on screen. */
export function useFix(): FixSearch {
  const { device } = useServices();
  const [result, setResult] = useState<FixResult | null>(null);
  const search = useRef<Search>(null);

  useEffect(() => {
    search.current = startSearch(device, setResult);
    return () => search.current?.stop.abort();
  }, [device]);

  function searchAgain(): Search {
    search.current?.stop.abort();
    search.current = startSearch(device, setResult);
    setResult(null);

    return search.current;
  }

  // Android's own prompt also ends in a return to the app, so only a granted permission retries.
  useOnForeground(() => {
    if (!result || "fix" in result || result.failure === "approximate") return;

    void device.location.permission().then(permission => {
      if (permission === "granted") searchAgain();
    });
  });

  async function settle(): Promise<Place | null> {
    // The screen has already said that no location will be recorded.
    if (result && "failure" in result) return NO_PLACE;

    const last = search.current;
    const current = last && Date.now() - last.startedAt < FIX_KEEPS_FOR_MS ? last : searchAgain();

    const found = await current.result;
    if (current.stop.signal.aborted) return null;
    if ("fix" in found) return found.fix;

    const goesOn = await agrees({
      title: "Location unavailable",
      message: "You can confirm without it. A manager will see that this record has no location.",
      label: "Confirm without it",
    });
    return goesOn ? NO_PLACE : null;
  }

  return { result, retry: () => void searchAgain(), settle };
}
