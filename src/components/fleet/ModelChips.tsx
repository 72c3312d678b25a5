import { formatCount } from "@baton/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFleet } from "../../hooks/useFleet";
import { GUTTER, space } from "../../theme/theme";
import { modelLines } from "../../views/fleet/fleet-lines";
import { Chip, ChipLine } from "../ui/Chip";

type Props = { model: string | null; onChoose: (model: string | null) => void };

export function ModelChips({ model, onChoose }: Props): ReactNode {
  const models = modelLines(useFleet()).filter(each => each.count > 0 || each.title === model);
  if (models.length < 2 && model === null) return null;

  return (
    <View style={styles.edgeToEdge}>
      <ChipLine>
        <Chip label="All models" selected={model === null} onPress={() => onChoose(null)} />
        {models.map(({ title, count }) => (
          <Chip
            key={title}
            label={`${title} (${formatCount(count)})`}
            selected={title === model}
            onPress={() => onChoose(title)}
          />
        ))}
      </ChipLine>
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -GUTTER, marginTop: -space.xs, marginBottom: -space.sm },
});
