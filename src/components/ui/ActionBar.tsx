import type { ReactNode } from "react";
import { View } from "react-native";
import { useBottomInset } from "../../hooks/useBottomInset";
import { GUTTER, space, themedStyles } from "../../theme/theme";
import { Buttons } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = {
  /** What will happen, or why the button is off. */
  hint?: string;
  children: ReactNode;
  secondLine?: ReactNode;
};

export function ActionBar({ hint, children, secondLine }: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + space.md;

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {hint ? (
        <View style={styles.hint}>
          <Icon name="info" ink="neutral" size={16} />
          <Text variant="label" ink="neutral" aria-live="polite" style={styles.hintText}>
            {hint}
          </Text>
        </View>
      ) : null}

      <Buttons>{children}</Buttons>
      {secondLine && <Buttons>{secondLine}</Buttons>}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.bar,
  },
  hint: { flexDirection: "row", alignItems: "center", gap: space.sm },
  hintText: { flex: 1 },
}));
