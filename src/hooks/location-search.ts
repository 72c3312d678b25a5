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

  if (
    isFirstTime &&
    !(await askToConfirm({ ...privacy, label: "Continue", cancelLabel: "Not now" }))
  ) {
    return { failure: "denied" };
  }
  return location.findFix(signal);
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
