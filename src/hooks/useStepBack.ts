import { useIsFocused, useNavigation } from "expo-router";
import { useEffect } from "react";
import { useAndroidBack } from "./useAndroidBack";

/** While a flow has an earlier step, the system's ways back must not leave the whole flow. */
export function useStepBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const hasEarlierStep = onBack !== undefined;

  useAndroidBack(useIsFocused() && hasEarlierStep, () => onBack?.());

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasEarlierStep });
  }, [navigation, hasEarlierStep]);
}
