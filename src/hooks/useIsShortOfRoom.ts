import { useWindowDimensions } from "react-native";

const ROOMY_HEIGHT = 720;

/** True on a small phone, and on a larger one with large text. */
export function useIsShortOfRoom(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
