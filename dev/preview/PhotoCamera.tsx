import { useImperativeHandle, useState, type ReactElement } from "react";

import type { PhotoCameraProps } from "../../src/device/device";
import { drawHeadset, PHOTO_SIZE } from "./draw-headset";
import { drawJpeg } from "./jpeg";
import { useCameraFailure } from "./useCameraFailure";

export function PhotoCamera({ ref, onReady, onFailure }: PhotoCameraProps): ReactElement {
  const [scene, setScene] = useState(newScene);

  useCameraFailure(onFailure);

  useImperativeHandle(ref, () => ({
    takePhoto: () => {
      setScene(newScene());
      return Promise.resolve(scene);
    },
  }));

  return <img className="preview-camera" src={scene} alt="" onLoad={onReady} />;
}

function newScene(): string {
  return drawJpeg(PHOTO_SIZE, drawHeadset);
}
