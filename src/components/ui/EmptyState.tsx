import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import type { IconName } from "../../theme/labels";
import { space, type Tone } from "../../theme/theme";
import { splitDetails } from "../../views/wording";
import { Buttons } from "./Button";
import { Text } from "./Text";
import { Tile } from "./Tile";

type Props = { icon: IconName; tone?: Tone; title: string; message: string; children?: ReactNode };

export function EmptyState({ icon, tone = "accent", title, message, children }: Props): ReactNode {
  return (
    <Animated.View entering={FadeIn.duration(200)} style={styles.empty}>
      <Tile large icon={icon} tone={tone} />

      <View accessible aria-live="polite" style={styles.words}>
        <Text variant="heading" style={styles.centred}>
          {title}
        </Text>
        <Text ink="neutral" style={styles.centred}>
          {splitDetails(message).join("\n")}
        </Text>
      </View>

      {children && <Buttons>{children}</Buttons>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    padding: space.xxxl,
  },
  words: { gap: space.xs },
  centred: { textAlign: "center" },
});
