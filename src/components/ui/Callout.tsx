import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { radius, space, tint, usePalette, type Tone } from "../../theme/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Callout({ tone, message }: { tone: Tone; message: string }): ReactNode {
  const palette = usePalette();
  const backgroundColor = tone === "warning" ? palette.banner : tint(palette[tone]);

  useEffect(() => {
    if (tone === "danger") AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);

  return (
    <View accessible role="alert" style={[styles.callout, { backgroundColor }]}>
      <Icon name={tone === "danger" ? "alert-circle" : "info"} ink={tone} size={16} />
      <Text variant="strongLabel" ink={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.input,
  },
  message: { flex: 1 },
});
