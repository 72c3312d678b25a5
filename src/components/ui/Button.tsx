import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { useAction, type Action } from "../../hooks/useAction";
import type { IconName } from "../../theme/labels";
import { radius, space, themedStyles, tint, TOUCH_TARGET } from "../../theme/theme";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text, useInk } from "./Text";

const inks = { main: "onAction", plain: "text", danger: "danger", link: "accent" } as const;

type Props = {
  label: string;
  onPress: Action;
  /** A screen has at most one `main`. */
  look?: keyof typeof inks;
  icon?: IconName;
  disabled?: boolean;
  /** For work that something else started, such as the keyboard's Enter. */
  busy?: boolean;
  /** Disables it without dimming it. */
  ignoresTaps?: boolean;
  small?: boolean;
  /** Puts the icon above the label, so that three fit on a line. */
  stacked?: boolean;
  /** What a screen reader says, when the label alone doesn't tell one row's button from another's. */
  spokenLabel?: string;
};

export function Button(props: Props): ReactNode {
  const { label, onPress, look = "plain", icon, disabled, busy, small, spokenLabel } = props;
  const styles = useStyles();
  const action = useAction(onPress);
  const ink = inks[look];
  const color = useInk(ink);
  const isBusy = busy === true || action.isBusy;

  return (
    <Tap
      shrinks
      onPress={action.run}
      disabled={disabled || props.ignoresTaps}
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[look],
        small && styles.small,
        props.stacked && styles.stacked,
        disabled && styles.off,
      ]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && icon && <Icon name={icon} ink={ink} />}
      <Text
        variant={look === "main" ? "button" : "rowTitle"}
        ink={ink}
        numberOfLines={3}
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
}

/** Buttons side by side, which wrap when their labels don't fit. */
export function Buttons({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().buttons}>{children}</View>;
}

const useStyles = themedStyles(palette => ({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderCurve: "continuous",
  },
  main: { backgroundColor: palette.action },
  plain: { backgroundColor: palette.button, borderWidth: 1, borderColor: palette.divider },
  danger: { backgroundColor: tint(palette.danger) },
  link: { flexGrow: 0, flexShrink: 0, minHeight: TOUCH_TARGET, paddingHorizontal: space.sm },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md, borderRadius: radius.input },
  stacked: { flexDirection: "column", gap: space.xs, paddingHorizontal: space.xs },
  off: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: "center" },
}));
