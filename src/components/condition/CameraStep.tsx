import type { Serial } from "@baton/domain";
import { useIsFocused } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Shutter } from "../../device/device";
import { useCameraPermission } from "../../hooks/useCameraPermission";
import { useServices } from "../../hooks/useServices";
import { fixed, GUTTER, radius, space } from "../../theme/theme";
import { CameraError } from "../scanning/CameraError";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Header } from "../ui/Header";
import { Screen } from "../ui/Screen";

type Props = { serial: Serial; onPhoto: (uri: string) => Promise<void>; onBack: () => void };

export function CameraStep({ serial, onPhoto, onBack }: Props): ReactNode {
  const { PhotoCamera } = useServices().device.camera;
  const camera = useCameraPermission();
  const shutter = useRef<Shutter>(null);
  const [isReady, setIsReady] = useState(false);
  const isLive = useIsFocused() && camera.status === "usable";

  async function takePhoto(): Promise<void> {
    if (shutter.current) await onPhoto(await shutter.current.takePhoto());
  }

  return (
    <Screen>
      <Header title="Photograph the damage" subtitle={serial} mono="subtitle" onBack={onBack} />

      <View style={styles.stage}>
        <View style={styles.picture}>
          <View style={StyleSheet.absoluteFill}>
            {isLive && (
              <PhotoCamera
                ref={shutter}
                onReady={() => setIsReady(true)}
                onFailure={camera.reportFailure}
              />
            )}
          </View>
          <CameraError camera={camera} instead="You can go back and use the gallery." />
        </View>
      </View>

      <ActionBar>
        <Button
          look="main"
          icon="camera"
          label="Take photo"
          disabled={!isLive || !isReady}
          onPress={takePhoto}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "center", paddingHorizontal: GUTTER, paddingBottom: space.md },
  // iOS crops the photo to the preview's shape and Android doesn't. At 3:4 they agree.
  picture: {
    width: "100%",
    maxHeight: "100%",
    aspectRatio: 3 / 4,
    alignSelf: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: fixed.camera,
  },
});
