import { limits } from "@baton/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { PhotoEditing } from "../../hooks/useReportPhotos";
import { useServices } from "../../hooks/useServices";
import { radius, space } from "../../theme/theme";
import { Button, Buttons } from "../ui/Button";
import { Heading } from "../ui/Heading";
import { IconButton } from "../ui/IconButton";
import { Photo } from "../ui/Photo";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";

type Props = {
  ids: string[];
  photos: PhotoEditing;
  onCamera: (replacedId?: string) => void;
  onOpen: (id: string) => void;
};

export function PhotoPicker({ ids, photos, onCamera, onOpen }: Props): ReactNode {
  const { uriOf } = useServices().device.photos;

  return (
    <>
      <Heading title="Photos" aside={`${ids.length} of ${limits.photosPerReport}`} />
      <Buttons>
        <Button icon="camera" label="Camera" disabled={photos.isFull} onPress={() => onCamera()} />
        <Button
          icon="image"
          label="Gallery"
          disabled={photos.isFull}
          onPress={photos.addFromGallery}
        />
      </Buttons>

      {ids.length > 0 && (
        <View style={styles.photos}>
          {ids.map((id, index) => {
            const isMissing = photos.missingIds.includes(id);

            return (
              <View key={id}>
                <Tap
                  aria-label={`${isMissing ? "Retake missing" : "View"} photo ${index + 1}`}
                  onPress={() => (isMissing ? onCamera(id) : onOpen(id))}
                >
                  <Photo source={{ uri: uriOf(id) }} style={styles.photo} />
                  {isMissing && (
                    <Text variant="pill" ink="action" style={styles.missing}>
                      Missing · Retake
                    </Text>
                  )}
                </Tap>

                <View style={styles.remove}>
                  <IconButton
                    look="overlay"
                    icon="x"
                    label={`Remove photo ${index + 1}`}
                    onPress={() => photos.remove(id)}
                  />
                </View>
              </View>
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  photo: { width: 104, height: 104, borderRadius: radius.button },
  missing: { position: "absolute", left: 0, right: 0, bottom: space.sm, textAlign: "center" },
  remove: { position: "absolute", top: 0, right: 0 },
});
