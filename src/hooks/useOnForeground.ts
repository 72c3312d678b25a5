import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Runs each time that the user comes back to the app, from Settings for example. */
export function useOnForeground(onForeground: () => void): void {
  const notify = useEffectEvent(onForeground);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", state => {
      if (state === "active") notify();
    });

    return () => subscription.remove();
  }, []);
}
