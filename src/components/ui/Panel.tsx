import { formatCount } from "@baton/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { fixed, radius, space, themedStyles } from "../../theme/theme";
import { DetailsLine } from "./DetailsLine";
import { Tap } from "./Tap";
import { Text } from "./Text";

type Box = {
  label: string;
  /** Null when it isn't known. */
  count: number | null;
  onPress?: () => void;
  selected?: boolean;
};

type Props = {
  caption: string;
  count: number;
  unit: string;
  onPress?: () => void;
  boxes?: Box[];
  /** Goes under the large number, such as a bar. */
  children?: ReactNode;
};

/** The screen's one summary: a large number over a line of smaller ones. */
export function Panel({ caption, count, unit, onPress, boxes = [], children }: Props): ReactNode {
  const styles = useStyles();

  return (
    <Animated.View entering={FadeIn.duration(200)} style={styles.panel}>
      <Part look="head" spoken={`${caption}: ${formatCount(count)} ${unit}`} onPress={onPress}>
        <DetailsLine text={caption} ink="onDarkQuiet" />
        <View style={styles.bigNumber}>
          <Text variant="bigNumber" ink="onDark">
            {formatCount(count)}
          </Text>
          <Text variant="input" ink="onDarkQuiet">
            {unit}
          </Text>
        </View>
      </Part>

      {children}

      {boxes.length > 0 && (
        <View style={styles.boxes}>
          {boxes.map(box => (
            <Part
              key={box.label}
              look={boxes.length === 4 ? "half" : "third"}
              spoken={`${box.label}: ${box.count === null ? "not known" : formatCount(box.count)}`}
              onPress={box.onPress}
              selected={box.selected}
            >
              <Text variant="label" ink="onDark">
                {box.label}
              </Text>
              <Text variant="mediumNumber" ink="onDark">
                {box.count === null ? "?" : formatCount(box.count)}
              </Text>
            </Part>
          ))}
        </View>
      )}
    </Animated.View>
  );
}

type PartProps = Pick<Box, "onPress" | "selected"> & {
  look: "head" | "half" | "third";
  spoken: string;
  children: ReactNode;
};

function Part({ look, spoken, onPress, selected, children }: PartProps): ReactNode {
  const styles = useStyles();
  const style = [look !== "head" && styles.box, styles[look], selected && styles.selected];

  return onPress ? (
    <Tap shrinks onPress={onPress} aria-label={spoken} aria-selected={selected} style={style}>
      {children}
    </Tap>
  ) : (
    <View accessible aria-label={spoken} style={style}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  panel: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.panel,
    borderCurve: "continuous",
    backgroundColor: palette.panel,
  },
  head: { paddingHorizontal: space.sm, paddingTop: space.xs },
  bigNumber: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: space.sm,
  },
  boxes: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  box: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radius.button,
    backgroundColor: fixed.panelBox,
  },
  half: { minWidth: "45%" },
  third: { minWidth: "30%" },
  selected: { borderColor: palette.action },
}));
