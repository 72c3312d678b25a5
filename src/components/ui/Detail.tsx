import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/theme";
import { Text } from "./Text";

type Props = { label: string; value: string; mono?: boolean };

/** A label and its value, as a row of a card. */
export function Detail({ label, value, mono }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text ink="neutral">{label}</Text>
      <Text variant="rowTitle" mono={mono} selectable style={styles.value}>
        {value}
      </Text>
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
