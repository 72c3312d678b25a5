import type { Device, FixResult } from "../device/device";
import { askToConfirm } from "../store/question";
import { privacy } from "../views/privacy";

export type LocationSearch = {
  result: Promise<FixResult>;
  startedAt: number;
  stop: AbortController;
};

async function explainThenFind({ location }: Device, signal: AbortSignal): Promise<FixResult> {
  const isFirstTime = (await location.permission().catch(() => "denied")) === "undetermined";

  // Apple rejects an explanation that offers a way around the system's prompt (guideline 5.1.1).
  if (isFirstTime) await askToConfirm({ ...privacy, label: "Continue", hidesCancel: true });

  return signal.aborted ? { failure: "no_fix" } : location.findFix(signal);
}

export function startLocationSearch(
  device: Device,
  onResult: (result: FixResult) => void,
): LocationSearch {
  const stop = new AbortController();
  const result = explainThenFind(device, stop.signal);

  void result.then(found => {
    if (!stop.signal.aborted) onResult(found);
  });
  return { result, startedAt: Date.now(), stop };
}
