import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { PhotoCameraProps } from "./device";
import { useReadyDeadline } from "./useReadyDeadline";

// On Android a capture that starts while the camera is opening never ends.
const CAPTURE_TIMEOUT_MS = 10_000;

function capture(view: CameraView): Promise<string> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new Error("The camera took no photo. Try again."));
    const deadline = setTimeout(giveUp, CAPTURE_TIMEOUT_MS);

    void view
      .takePictureAsync()
      .then(photo => resolve(photo.uri))
      .catch(reject)
      .finally(() => clearTimeout(deadline));
  });
}

export function PhotoCamera({ ref, onReady, onFailure }: PhotoCameraProps): ReactNode {
  const view = useRef<CameraView>(null);
  const markReady = useReadyDeadline(onFailure);

  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      view.current ? capture(view.current) : Promise.reject(new Error("The camera is closed.")),
  }));

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => {
        markReady();
        onReady();
      }}
      onMountError={onFailure}
    />
  );
}
