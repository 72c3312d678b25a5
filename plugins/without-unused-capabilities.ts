import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

/** expo-notifications always asks for push, and Baton's notifications are all local. */
const withoutPush: ConfigPlugin = config =>
  withEntitlementsPlist(config, entitlements => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

/** expo-task-manager always asks for background fetch, and the flush is a processing task. */
const withoutBackgroundFetch: ConfigPlugin = config =>
  withInfoPlist(config, plist => {
    const modes = plist.modResults.UIBackgroundModes;
    if (Array.isArray(modes))
      plist.modResults.UIBackgroundModes = modes.filter(mode => mode !== "fetch");
    return plist;
  });

const withoutUnusedCapabilities: ConfigPlugin = config =>
  withoutPush(withoutBackgroundFetch(config));

export default withoutUnusedCapabilities;
