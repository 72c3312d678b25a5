import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/theme";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

type Props = { label: string; value: string; mono?: boolean; onPress?: () => void };

/** A label and its value, as a row of a card. A value that doesn't fit goes under the label. */
export function Detail({ label, value, mono, onPress }: Props): ReactNode {
  const words = (
    <View style={styles.words}>
      <Text ink="neutral">{label}</Text>
      <Text variant="rowTitle" mono={mono} selectable={!onPress} style={styles.value}>
        {value}
      </Text>
    </View>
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
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.lg,
  },
  value: { flexGrow: 1, maxWidth: "100%", textAlign: "right" },
});
