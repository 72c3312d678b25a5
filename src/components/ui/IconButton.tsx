import type { ReactNode } from "react";
import { View } from "react-native";
import type { Action } from "../../hooks/useAction";
import type { IconName } from "../../theme/labels";
import { fixed, radius, space, themedStyles, TOUCH_TARGET } from "../../theme/theme";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

const inks = {
  raised: "text",
  bare: "text",
  quiet: "neutral",
  overlay: "onDark",
  lit: "onAction",
} as const;

type Props = {
  icon: IconName;
  label: string;
  onPress: Action;
  look?: keyof typeof inks;
  badge?: number;
};

export function IconButton({ icon, label, onPress, look = "raised", badge = 0 }: Props): ReactNode {
  const styles = useStyles();

  return (
    <Tap shrinks onPress={onPress} aria-label={label} style={styles.target}>
      <View style={[styles.circle, styles[look]]}>
        <Icon name={icon} ink={inks[look]} size={look === "bare" ? 24 : 20} />
      </View>

      {badge > 0 && (
        <Text variant="pill" maxFontSizeMultiplier={1.2} style={styles.badge}>
          {badge > 99 ? "99+" : badge}
        </Text>
      )}
    </Tap>
  );
}

const useStyles = themedStyles(palette => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: space.xs },
  circle: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.round },
  raised: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.cardOutline,
    boxShadow: `0 6px 18px ${palette.cardShadow}`,
  },
  bare: {},
  quiet: {},
  overlay: { backgroundColor: fixed.scrim },
  lit: { backgroundColor: palette.action },
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    overflow: "hidden",
    borderRadius: 9,
    textAlign: "center",
    color: palette.card,
    backgroundColor: palette.danger,
  },
}));
