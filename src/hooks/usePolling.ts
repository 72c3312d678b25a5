import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useWorkspace } from "./useWorkspace";

// Together 30 seconds: by then a screen has either newer figures, or a line that gives their age.
const POLL_EVERY_MS = 20_000;
const OVERDUE_AFTER_MS = 10_000;

/** Refreshes the phone's copies and every query in use, except while the app is in the background. */
export function usePolling(): void {
  const { refreshWithin } = useWorkspace();
  const [appState, setAppState] = useState(AppState.currentState);
  const isInBackground = appState === "background";

  useEffect(() => {
    const subscription = AppState.addEventListener("change", setAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isInBackground) return;

    const timer = setInterval(() => void refreshWithin(OVERDUE_AFTER_MS), POLL_EVERY_MS);
    return () => clearInterval(timer);
  }, [isInBackground, refreshWithin]);
}
