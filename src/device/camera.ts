import { Camera } from "expo-camera";
import type { Device } from "./device";
import { toPermission } from "./permission";
import { PhotoCamera } from "./PhotoCamera";
import { Scanner } from "./Scanner";

export const camera: Device["camera"] = {
  Scanner,
  PhotoCamera,
  permission: () => Camera.getCameraPermissionsAsync().then(toPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermission),
};
