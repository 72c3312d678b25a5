import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Action } from "../../hooks/useAction";
import type { IconName } from "../../theme/labels";
import { dark, fixed, radius, space, TOUCH_TARGET } from "../../theme/theme";
import type { ScanOutcome } from "../../views/scanning/outcome";
import { splitDetails } from "../../views/wording";
import { Icon } from "../ui/Icon";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";

// A camera's picture is dark in either theme.
export const outcomeLooks: Record<ScanOutcome["kind"], { icon: IconName; color: string }> = {
  added: { icon: "check", color: dark.good },
  unexpected: { icon: "alert-triangle", color: dark.warning },
  duplicate: { icon: "copy", color: dark.info },
  invalid: { icon: "x", color: dark.danger },
};

type Props = { outcome: ScanOutcome | null; hint: string; onUndo?: Action };

export function OutcomeLine({ outcome, hint, onUndo }: Props): ReactNode {
  if (!outcome) {
    return (
      <View style={styles.line}>
        <Text variant="label" ink="onDarkQuiet" style={styles.words}>
          {hint}
        </Text>
      </View>
    );
  }

  const { icon, color } = outcomeLooks[outcome.kind];
  // An added row shows its whole warning, so this line may cut it short.
  const lines = outcome.serial ? 2 : undefined;

  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: color }]}>
        <Icon name={icon} ink="onAction" size={14} />
      </View>

      <Text variant="strongLabel" ink="onDark" numberOfLines={lines} style={styles.words}>
        {outcome.serial && (
          <Text mono variant="strongLabel" ink="onDark">
            {outcome.serial}{" "}
          </Text>
        )}
        {splitDetails(outcome.message).join(". ")}
      </Text>

      {onUndo && outcome.added.length > 0 && (
        <Tap onPress={onUndo} style={styles.undo}>
          <Text variant="rowTitle" ink="action">
            Undo
          </Text>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: 14,
    backgroundColor: fixed.scrim,
  },
  badge: { padding: space.xs, borderRadius: radius.round },
  words: { flex: 1, paddingVertical: space.xs, paddingRight: space.xs },
  undo: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingHorizontal: 14 },
});
