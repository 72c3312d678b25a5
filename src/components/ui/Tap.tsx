import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useAction, type Action } from "../../hooks/useAction";
import { createDoubleTapDetector } from "../../lib/double-tap";

type Props = Omit<PressableProps, "onPress" | "style"> & {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
  /** Buttons shrink under the finger. Rows only dim. */
  shrinks?: boolean;
};

// All controls share one, since the second tap lands on whatever has replaced the first control.
const isSecondTap = createDoubleTapDetector();

/** Anything that can be tapped. */
export function Tap({ onPress, style, shrinks, ...rest }: Props): ReactNode {
  const { run } = useAction(onPress);
  const isStill = useReducedMotion();
  const pressedStyle = shrinks && !isStill ? styles.shrunk : styles.dimmed;

  function press({ nativeEvent, timeStamp }: GestureResponderEvent): void {
    if (!isSecondTap({ x: nativeEvent.pageX, y: nativeEvent.pageY, at: timeStamp })) run();
  }

  return (
    <Pressable
      role="button"
      {...rest}
      onPress={press}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.6 },
  shrunk: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
