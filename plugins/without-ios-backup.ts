import { CodeGenerator, withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

const EXCLUDE_DOCUMENTS = `    var documents = URL.documentsDirectory
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`;

/**
 * Unsent photos and the fleet are in Documents, because iOS may empty the cache. iOS backs that
 * folder up unless it is marked, and expo-file-system can't mark it, so the app does at launch.
 */
const withoutIosBackup: ConfigPlugin = config =>
  withAppDelegate(config, appDelegate => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegate.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: "without-ios-backup",
      comment: "//",
    }).contents;
    return appDelegate;
  });

export default withoutIosBackup;
