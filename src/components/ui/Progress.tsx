import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themedStyles, tint } from "../../theme/theme";

/** Always stands beside the same numbers in text, so screen readers skip it. */
export function Progress({ done, total }: { done: number; total: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.min(100, (100 * done) / Math.max(1, total));

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: { marginTop: space.xs, borderRadius: radius.round, backgroundColor: tint(palette.accent) },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: palette.accent },
}));
