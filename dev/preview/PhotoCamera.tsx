import { useImperativeHandle, type ReactElement } from "react";

import type { PhotoCameraProps } from "../../src/device/device";
import { headsetSvg } from "../server/demo/headset-drawing";
import { useCameraFailure } from "./useCameraFailure";

const SCENE = `data:image/svg+xml;base64,${btoa(headsetSvg("cracked_lens"))}`;

export function PhotoCamera({ ref, onReady, onFailure }: PhotoCameraProps): ReactElement {
  useCameraFailure(onFailure);
  useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(SCENE) }));

  return <img className="preview-camera" src={SCENE} alt="" onLoad={onReady} />;
}
