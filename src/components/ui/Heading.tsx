import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/theme";
import { Text } from "./Text";

export function Heading({ title, aside }: { title: string; aside?: string }): ReactNode {
  return (
    <View accessible role="heading" style={styles.heading}>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      {aside ? <Text ink="neutral">{aside}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
    marginBottom: -space.xs,
  },
  title: { flexShrink: 1 },
});
