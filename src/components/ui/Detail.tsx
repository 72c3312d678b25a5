import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/theme";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

type Props = { label: string; value: string; mono?: boolean; onPress?: () => void };

/** A label and its value, as a row of a card. */
export function Detail({ label, value, mono, onPress }: Props): ReactNode {
  const words = (
    <>
      <Text ink="neutral">{label}</Text>
      <Text variant="rowTitle" mono={mono} selectable={!onPress} style={styles.value}>
        {value}
      </Text>
    </>
  );

  return onPress ? (
    <Tap onPress={onPress} style={styles.row}>
      {words}
      <Icon name="chevron-right" ink="neutral" />
    </Tap>
  ) : (
    <View accessible style={styles.row}>
      {words}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  value: { flex: 1, textAlign: "right" },
});
