import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/theme";
import { Text } from "./Text";

/** Someone's own words and who said them, as a row of a card. */
export function Quote({ text, source }: { text: string; source: string }): ReactNode {
  return (
    <View accessible style={styles.quote}>
      <Text variant="rowTitle" selectable>
        {text}
      </Text>
      <Text variant="label" ink="neutral">
        {source}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { gap: space.xs, padding: space.lg } });
