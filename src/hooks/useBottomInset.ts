import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardShown } from "./useKeyboardShown";

/** The room to leave for the home bar. An open keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardShown() ? 0 : bottom;
}
