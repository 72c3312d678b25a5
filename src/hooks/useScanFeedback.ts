import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { useState } from "react";
import { AccessibilityInfo, Vibration } from "react-native";
import { ignore } from "../lib/errors";
import type { ScanOutcome } from "../views/scanning/outcome";
import { useServices } from "./useServices";

const haptics = {
  added: () => impactAsync(ImpactFeedbackStyle.Light),
  unexpected: () => notificationAsync(NotificationFeedbackType.Warning),
  invalid: () => notificationAsync(NotificationFeedbackType.Error),
};

const DUPLICATE_BUZZ_MS = 300;

export type ScanFeedback = {
  outcome: ScanOutcome | null;
  announce: (outcome: ScanOutcome) => void;
};

/** Tells the user how a scan went, so that their eyes can stay on the boxes. */
export function useScanFeedback(): ScanFeedback {
  const { device, preferences } = useServices();
  const [outcome, setOutcome] = useState<ScanOutcome | null>(null);

  function announce(next: ScanOutcome): void {
    setOutcome(next);
    AccessibilityInfo.announceForAccessibility(`${next.serial ?? ""} ${next.message}`);

    if (next.kind === "duplicate") Vibration.vibrate(DUPLICATE_BUZZ_MS);
    else haptics[next.kind]().catch(ignore);

    // A duplicate has a sound too, because an iPhone may not vibrate while its camera is on.
    if (preferences.state.getState().scanSound) device.playSound(next.kind);
  }

  return { outcome, announce };
}
