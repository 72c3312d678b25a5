import type { ReactNode } from "react";
import { View } from "react-native";
import { GUTTER, radius, space, themedStyles } from "../../theme/theme";
import { Card } from "./Card";
import { ROW_HEIGHT } from "./Row";

const TITLE_WIDTHS = ["55%", "70%", "45%", "60%"] as const;

export function Skeleton(): ReactNode {
  const styles = useStyles();

  return (
    <View accessible aria-label="Loading" aria-busy style={styles.skeleton}>
      <Card>
        {TITLE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  skeleton: { flex: 1, paddingHorizontal: GUTTER },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    height: ROW_HEIGHT,
    paddingHorizontal: space.lg,
  },
  tile: { width: 40, height: 40, borderRadius: radius.input, backgroundColor: palette.divider },
  lines: { flex: 1, gap: space.sm },
  line: { width: "35%", height: 10, borderRadius: radius.round, backgroundColor: palette.divider },
}));
