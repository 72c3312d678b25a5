import type { Device, FixResult } from "../device/device";
import { agrees } from "../store/question";
import { privacy } from "./privacy";

export type FixSearch = { result: Promise<FixResult>; startedAt: number; stop: AbortController };

async function explainThenFind({ location }: Device, signal: AbortSignal): Promise<FixResult> {
  const isFirstTime = (await location.permission().catch(() => "denied")) === "undetermined";

  if (isFirstTime && !(await agrees({ ...privacy, label: "Continue", cancelLabel: "Not now" }))) {
    return { failure: "denied" };
  }
  return location.findFix(signal);
}

export function startFixSearch(device: Device, onResult: (result: FixResult) => void): FixSearch {
  const stop = new AbortController();
  const result = explainThenFind(device, stop.signal);

  void result.then(found => {
    if (!stop.signal.aborted) onResult(found);
  });
  return { result, startedAt: Date.now(), stop };
}
