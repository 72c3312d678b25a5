import { useEffect, type ReactNode } from "react";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { hideToast, toasts } from "../../store/toast";
import { fixed, GUTTER, radius, space, themedStyles } from "../../theme/theme";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

const SHOWN_FOR_MS = { good: 2_500, danger: 8_000 };

export function Toast(): ReactNode {
  const styles = useStyles();
  const { toast } = useStore(toasts);
  const top = useSafeAreaInsets().top + space.sm;

  useEffect(() => {
    if (!toast) return;

    const timer = setTimeout(hideToast, SHOWN_FOR_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  return (
    <Animated.View entering={FadeInUp.duration(200)} style={[styles.layer, { top }]}>
      <Tap onPress={hideToast} role="alert" style={styles.toast}>
        <Icon name={toast.tone === "good" ? "check-circle" : "alert-circle"} ink={toast.tone} />
        <Text variant="rowTitle" style={styles.message}>
          {toast.message}
        </Text>
      </Tap>
    </Animated.View>
  );
}

const useStyles = themedStyles(palette => ({
  layer: { position: "absolute", left: GUTTER, right: GUTTER },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radius.button,
    backgroundColor: palette.card,
    boxShadow: `0 8px 24px -8px ${fixed.backdrop}`,
  },
  message: { flex: 1 },
}));
