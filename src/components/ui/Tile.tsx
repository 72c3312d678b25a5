import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../../theme/labels";
import { radius, tint, usePalette, type Tone } from "../../theme/theme";
import { Icon } from "./Icon";

type Props = { icon: IconName; tone: Tone; large?: boolean };

export function Tile({ icon, tone, large }: Props): ReactNode {
  const backgroundColor = tint(usePalette()[tone]);

  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor }]}>
      <Icon name={icon} ink={tone} size={large ? 28 : 19} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.input,
  },
  large: { width: 64, height: 64, borderRadius: radius.card },
});
