import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useAction, type Action } from "../../hooks/useAction";

type Props = Omit<PressableProps, "onPress" | "style"> & {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
  /** Buttons shrink under the finger. Rows only dim. */
  shrinks?: boolean;
};

/** Anything that can be tapped. */
export function Tap({ onPress, style, shrinks, ...rest }: Props): ReactNode {
  const { run } = useAction(onPress);
  const isStill = useReducedMotion();
  const pressedStyle = shrinks && !isStill ? styles.shrunk : styles.dimmed;

  return (
    <Pressable
      role="button"
      {...rest}
      onPress={run}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.6 },
  shrunk: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
