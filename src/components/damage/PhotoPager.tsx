import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { fixed, radius, space } from "../../theme/theme";
import { Photo, type PhotoSource } from "../ui/Photo";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";

type Props = { sources: PhotoSource[]; onOpen?: (index: number) => void };

/** A report's photos, one at a time, to swipe through. */
export function PhotoPager({ sources, onOpen }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);

  return (
    <View style={styles.pager} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={event => setShown(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {sources.map((source, index) => (
          <Tap
            key={source.uri}
            aria-label={`Photo ${index + 1} of ${sources.length}`}
            disabled={!onOpen}
            onPress={() => onOpen?.(index)}
          >
            <Photo
              source={source}
              contentFit={onOpen ? "cover" : "contain"}
              style={[styles.photo, { width }]}
            />
          </Tap>
        ))}
      </ScrollView>

      <Text variant="pill" ink="onDark" aria-hidden style={styles.counter}>
        {shown + 1} / {sources.length}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { aspectRatio: 3 / 2, overflow: "hidden", borderRadius: radius.button },
  photo: { aspectRatio: 3 / 2 },
  counter: {
    position: "absolute",
    right: 10,
    bottom: 10,
    overflow: "hidden",
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.input,
    backgroundColor: fixed.scrim,
  },
});
