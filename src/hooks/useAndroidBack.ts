import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Takes over Android's back button while `isActive`. The last to become active gets the press. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return;

    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });

    return () => subscription.remove();
  }, [isActive]);
}
