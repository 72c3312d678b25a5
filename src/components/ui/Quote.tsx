import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/theme";
import { DetailsLine } from "./DetailsLine";
import { Text } from "./Text";

/** Someone's own words and who said them, as a row of a card. */
export function Quote({ text, source }: { text: string; source: string }): ReactNode {
  return (
    <View accessible style={styles.quote}>
      <Text variant="rowTitle" selectable>
        {text}
      </Text>
      <DetailsLine text={source} />
    </View>
  );
}

const styles = StyleSheet.create({ quote: { gap: space.xs, padding: space.lg } });
