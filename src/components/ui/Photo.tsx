import { thumbnailUrl } from "@baton/domain";
import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useWorkspace } from "../../hooks/useWorkspace";
import { fixed, radius } from "../../theme/theme";
import { Icon } from "./Icon";

export type PhotoSource = { uri: string; headers?: Record<string, string> };

type Props = Pick<ImageProps, "contentFit"> & {
  source: PhotoSource;
  label?: string;
  style: StyleProp<ViewStyle>;
};

/** A damage photo, over an icon that shows while it loads or when it can't. */
export function Photo({ source, label, style, contentFit }: Props): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image" ink="onDarkQuiet" />
      <Image
        source={source}
        recyclingKey={source.uri}
        contentFit={contentFit}
        accessible={label !== undefined}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** A photo from the server, in the place of a row's tile. */
export function Thumbnail({ photoUrl = "" }: { photoUrl: string | undefined }): ReactNode {
  const { api } = useWorkspace();
  return <Photo source={api.imageSource(thumbnailUrl(photoUrl))} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: fixed.camera,
  },
  thumbnail: { width: 40, height: 40, borderRadius: radius.input },
});
