import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

// Android's default of 6 MB is shared by drafts, unsent work and the cache.
const CAP_MB = 200;

const withStorageCap: ConfigPlugin = config =>
  withGradleProperties(config, gradle => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(CAP_MB),
    );
    return gradle;
  });

export default withStorageCap;
