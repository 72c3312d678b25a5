import { useState, type ReactNode } from "react";
import { radius, space, themedStyles, tint, TOUCH_TARGET } from "../../theme/theme";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";

/** The note on a planned handoff or parcel. A long one shows two lines until it is tapped. */
export function PlanNote({ note }: { note: string }): ReactNode {
  const styles = useStyles();
  const [isWhole, setIsWhole] = useState(false);

  return (
    <Tap aria-label={`Note: ${note}`} onPress={() => setIsWhole(!isWhole)} style={styles.note}>
      <Text variant="label" numberOfLines={isWhole ? undefined : 2}>
        {note}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles(palette => ({
  note: {
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.input,
    backgroundColor: tint(palette.info),
  },
}));
