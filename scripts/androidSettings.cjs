const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
} = require("expo/config-plugins");

const STORAGE_MB = 64;

// Development builds need the network to reach Metro. Their own manifest asks
// for it, and outranks the main one.
const withoutInternet = (config) =>
  withAndroidManifest(config, (changed) => {
    AndroidConfig.Manifest.ensureToolsAvailable(changed.modResults);
    AndroidConfig.Permissions.addBlockedPermissions(changed.modResults, [
      "android.permission.INTERNET",
    ]);
    return changed;
  });

// AsyncStorage holds 6 MB unless told otherwise.
const withMoreStorage = (config) =>
  withGradleProperties(config, (changed) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      changed.modResults,
      "AsyncStorage_db_size_in_MB",
      `${STORAGE_MB}`,
    );
    return changed;
  });

module.exports = (config) => withMoreStorage(withoutInternet(config));
