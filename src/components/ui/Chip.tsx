import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { Action } from "../../hooks/useAction";
import { GUTTER, radius, space, themedStyles, TOUCH_TARGET } from "../../theme/theme";
import { Tap } from "./Tap";
import { Text } from "./Text";

type Props = { label: string; onPress: Action; selected?: boolean; disabled?: boolean };

export function Chip({ label, onPress, selected, disabled }: Props): ReactNode {
  const styles = useStyles();

  return (
    <Tap
      shrinks
      onPress={onPress}
      disabled={disabled}
      aria-selected={selected}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="strongLabel" style={selected && styles.selectedLabel}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

/** Chips on one line that scrolls sideways, from one edge of the screen to the other. */
export function ChipLine({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {children}
    </ScrollView>
  );
}

export function ChipCloud({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().cloud}>{children}</View>;
}

// Fits between the gutters of the narrowest phones, so a long name wraps within its chip.
const WIDEST_CHIP = 288;

const useStyles = themedStyles(palette => ({
  target: {
    maxWidth: WIDEST_CHIP,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingVertical: space.xs,
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radius.panel,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.accent, borderColor: palette.accent },
  selectedLabel: { color: palette.card },
  line: { flexGrow: 0, flexShrink: 0, marginBottom: space.xs },
  lineContent: { alignItems: "center", gap: space.sm, paddingHorizontal: GUTTER },
  cloud: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
}));
