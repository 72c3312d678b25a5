import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "com.baton.custody";
const PETROL = "#0B4755";
const DARK_PETROL = "#12343D";

/** Both stores want a higher number with each upload. */
const BUILD_NUMBER = 2;

const reasons = {
  camera: "Baton uses the camera to scan headset serials and to photograph damage.",
  photos: "Baton adds only the photos that you choose to a damage report.",
  location:
    "Baton records where you are when you confirm a receipt, a handoff, a parcel or a count, so that colleagues know where each headset is. It never follows you in the background.",
  // Apple refuses an upload without this sentence, because expo-location holds motion code.
  motion: "Baton does not use motion data. Its location library can, but is never asked to.",
};

const plugins: ExpoConfig["plugins"] = [
  // Of two plugins that edit one file, the earlier has the last word, so ours come first.
  "./plugins/with-hardware-scanners.ts",
  "./plugins/with-storage-cap.ts",
  "./plugins/without-ios-backup.ts",
  "./plugins/without-unused-capabilities.ts",
  "./plugins/without-unused-permissions.ts",

  "expo-router",
  "expo-background-task",
  [
    "expo-audio",
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  // Built with Xcode 27, an app without scenes crashes at launch on iOS 27.
  ["expo-build-properties", { ios: { enableSceneSupport: true } }],
  [
    "expo-camera",
    { cameraPermission: reasons.camera, microphonePermission: false, recordAudioAndroid: false },
  ],
  ["expo-image-picker", { photosPermission: reasons.photos, microphonePermission: false }],
  [
    "expo-location",
    {
      locationWhenInUsePermission: reasons.location,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: reasons.motion,
    },
  ],
  ["expo-notifications", { icon: "./assets/notification-icon.png", color: PETROL }],
  ["expo-secure-store", { faceIDPermission: false }],
  [
    "expo-splash-screen",
    {
      image: "./assets/splash.png",
      imageWidth: 128,
      backgroundColor: PETROL,
      dark: { backgroundColor: DARK_PETROL },
    },
  ],
];

// A function, because Expo loads this file once before it has read .env.
export default function appConfig(): ExpoConfig {
  const apiUrl = process.env.API_URL ?? "";
  const hasSecureServer = apiUrl.startsWith("https://");

  if (process.env.NODE_ENV === "production" && !hasSecureServer) {
    throw new Error("Set API_URL to the server's https:// address to make a release build.");
  }

  return {
    name: "Baton",
    slug: "baton",
    scheme: "baton",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    experiments: { reactCompiler: true },
    extra: { apiUrl },
    plugins,

    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Unlike Android, iOS would allow plain HTTP on the local network in a release too.
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !hasSecureServer,
        },
      },
    },

    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      // A restored backup would bring an old outbox back.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/monochrome-icon.png",
        backgroundColor: PETROL,
      },
    },
  };
}
