import Constants from "expo-constants";
import { openSettings } from "expo-linking";
import { readApiUrl } from "./api-url";
import { call } from "./call";
import { Calendar } from "./Calendar";
import { camera } from "./camera";
import type { Device } from "./device";
import { files } from "./files";
import { gallery } from "./gallery";
import { keychain } from "./keychain";
import { location } from "./location";
import { network } from "./network";
import { notifications } from "./notifications";
import { photos } from "./photos";
import { sharePdf } from "./share-pdf";
import { playSound } from "./sounds";

export const phone: Device = {
  apiUrl: readApiUrl(),
  appVersion: Constants.expoConfig?.version ?? "unknown",
  camera,
  gallery,
  photos,
  files,
  location,
  keychain,
  network,
  notifications,
  Calendar,
  playSound,
  sharePdf,
  call,
  openSettings,
};
