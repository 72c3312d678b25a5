import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { splitDetails } from "../../views/wording";
import { Text } from "./Text";

type Props = Omit<ComponentProps<typeof Text>, "children" | "style"> & {
  /** What `joinDetails` gave. */
  text: string;
};

/** A line of details that wraps between them, with no middle dot where it wraps. */
export function DetailsLine({ text, numberOfLines, ...rest }: Props): ReactNode {
  const look = { variant: "label", ink: "neutral", ...rest } as const;
  const details = splitDetails(text);

  if (details.length === 1 || numberOfLines === 1) {
    return (
      <Text {...look} numberOfLines={numberOfLines}>
        {text}
      </Text>
    );
  }

  const linesEach = numberOfLines && Math.ceil(numberOfLines / details.length);

  return (
    <View testID="details" style={styles.line}>
      {details.map((detail, index) => (
        <View key={index} style={styles.detail}>
          {index > 0 && (
            <Text {...look} aria-hidden style={styles.dot}>
              ·
            </Text>
          )}
          <Text {...look} numberOfLines={linesEach}>
            {detail}
          </Text>
        </View>
      ))}
    </View>
  );
}

const GAP = 10;

// A dot sits in the gap before its detail. At the start of a line that is outside, and cut off.
const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: GAP, overflow: "hidden" },
  detail: { maxWidth: "100%" },
  dot: { position: "absolute", left: -GAP, width: GAP, textAlign: "center" },
});
