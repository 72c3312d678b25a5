import { conditionSchema, type Condition } from "@baton/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themedStyles, tint, usePalette } from "../../theme/theme";
import { conditionWords } from "../../views/wording";
import { Icon } from "../ui/Icon";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";

type Props = { chosen: Condition; onChoose: (condition: Condition) => void };

export function ConditionChoice({ chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();

  return (
    <View role="radiogroup" style={styles.choices}>
      {conditionSchema.options.map(condition => {
        const { label, tone, icon } = conditionWords[condition];
        const isChosen = condition === chosen;
        const chosenStyle = { borderColor: palette[tone], backgroundColor: tint(palette[tone]) };

        return (
          <Tap
            key={condition}
            shrinks
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(condition)}
            style={[styles.choice, isChosen && chosenStyle]}
          >
            <Icon name={isChosen ? "check-circle" : icon} ink={tone} />
            <Text
              variant="strongLabel"
              ink={isChosen ? tone : "text"}
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  choices: { flexDirection: "row", gap: space.sm },
  choice: {
    flex: 1,
    alignItems: "center",
    gap: 6,
    paddingVertical: 18,
    borderWidth: 2,
    borderColor: palette.cardOutline,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  label: { textAlign: "center" },
}));
