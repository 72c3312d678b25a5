import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/**
 * A Bluetooth scanner that wakes or sleeps changes Android's `navigation` configuration. Android
 * restarts the screen for every change that the manifest doesn't list.
 */
const withHardwareScanners: ConfigPlugin = config =>
  withAndroidManifest(config, manifest => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const changes = new Set(activity["android:configChanges"]?.split("|")).add("navigation");

    activity["android:configChanges"] = [...changes].join("|");
    return manifest;
  });

export default withHardwareScanners;
