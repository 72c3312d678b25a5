import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StatusLabel } from "../../theme/labels";
import { radius, space, tint, usePalette } from "../../theme/theme";
import { Text } from "./Text";

export function Pill({ label, tone }: StatusLabel): ReactNode {
  const backgroundColor = tint(usePalette()[tone]);

  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="pill" ink={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.round },
});
