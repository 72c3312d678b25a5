import { useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useStore } from "zustand";
import { hideToast, toasts } from "../../store/toast";
import { fixed, GUTTER, radius, space, themedStyles } from "../../theme/theme";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

const SHOWN_FOR_MS = { good: 2_500, danger: 8_000 };

/** Takes no room, and floats over what follows it. Placed after a header, it never covers that. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const { toast } = useStore(toasts);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!toast) return;

    const timer = setTimeout(hideToast, SHOWN_FOR_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || !isFocused) return null;

  return (
    <View style={styles.anchor}>
      <Animated.View entering={FadeIn.duration(200)} style={styles.layer}>
        <Tap onPress={hideToast} role="alert" style={[styles.toast, styles[toast.tone]]}>
          <Icon name={toast.tone === "good" ? "check-circle" : "alert-circle"} ink={toast.tone} />
          <Text variant="rowTitle" style={styles.message}>
            {toast.message}
          </Text>
        </Tap>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  anchor: { zIndex: 1 },
  layer: { position: "absolute", top: 0, left: GUTTER, right: GUTTER },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius.button,
    backgroundColor: palette.card,
    boxShadow: `0 8px 24px -8px ${fixed.backdrop}`,
  },
  good: { borderColor: palette.good },
  danger: { borderColor: palette.danger },
  message: { flex: 1 },
}));
