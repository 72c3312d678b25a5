import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "../../theme/theme";

type Share = { count: number; color: string };

/** Shares of a whole, on the panel. The same numbers stand beside it, so screen readers skip it. */
export function PanelBar({ shares }: { shares: Share[] }): ReactNode {
  return (
    <View aria-hidden style={styles.bar}>
      {shares.map(
        ({ count, color }, index) =>
          count > 0 && (
            <View key={index} style={[styles.share, { flexGrow: count, backgroundColor: color }]} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: 2,
    marginHorizontal: space.sm,
    marginBottom: 2,
    overflow: "hidden",
    borderRadius: radius.round,
  },
  share: { minWidth: space.xs, height: 10 },
});
