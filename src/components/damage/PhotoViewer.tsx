import type { Serial } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import { Gallery } from "react-native-zoom-toolkit";
import { fixed } from "../../theme/theme";
import { ActionBar } from "../ui/ActionBar";
import { Header } from "../ui/Header";
import { Photo, type PhotoSource } from "../ui/Photo";
import { Screen } from "../ui/Screen";

type Props = {
  serial: Serial;
  sources: PhotoSource[];
  first?: number;
  onBack: () => void;
  /** Buttons for the action bar. */
  children?: ReactNode;
};

/** Whole photos on the whole screen. */
export function PhotoViewer({ serial, sources, first = 0, onBack, children }: Props): ReactNode {
  const [shown, setShown] = useState(first);
  const [stage, setStage] = useState<LayoutRectangle | null>(null);
  const title = sources.length > 1 ? `Photo ${shown + 1} of ${sources.length}` : "Photo";

  return (
    <Screen>
      <Header title={title} subtitle={serial} mono="subtitle" onBack={onBack} />

      <View style={styles.stage} onLayout={event => setStage(event.nativeEvent.layout)}>
        {stage && (
          <Gallery
            data={sources}
            keyExtractor={source => source.uri}
            initialIndex={first}
            onIndexChange={setShown}
            renderItem={source => (
              <Photo
                source={source}
                label={`Damage to ${serial}`}
                contentFit="contain"
                style={{ width: stage.width, height: stage.height }}
              />
            )}
          />
        )}
      </View>

      <ActionBar hint="Pinch or double-tap to zoom.">{children}</ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden", backgroundColor: fixed.camera },
});
