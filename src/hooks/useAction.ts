import { useRef, useState } from "react";
import { showFailure } from "../store/toast";

export type Action = () => void | Promise<unknown>;

/** Runs what a control does. A second tap is ignored while it runs, and a failure is shown. */
export function useAction(action: Action): { run: () => void; isBusy: boolean } {
  const [isBusy, setIsBusy] = useState(false);
  // Two taps can land before the render that follows the first.
  const isRunning = useRef(false);

  function run(): void {
    if (isRunning.current) return;

    const work = action();
    if (!work) return;

    isRunning.current = true;
    setIsBusy(true);

    void work.catch(showFailure).finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  }

  return { run, isBusy };
}
