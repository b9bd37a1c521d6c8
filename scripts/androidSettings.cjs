const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withDangerousMod,
  withGradleProperties,
} = require("expo/config-plugins");

const STORAGE_MB = 64;
const INTERNET = "android.permission.INTERNET";
const DEVELOPMENT_BUILDS = ["debug", "debugOptimized"];

const withoutInternet = (config) =>
  withAndroidManifest(config, (changed) => {
    AndroidConfig.Manifest.ensureToolsAvailable(changed.modResults);
    AndroidConfig.Permissions.addBlockedPermissions(changed.modResults, [
      INTERNET,
    ]);
    return changed;
  });

const allowInternet = async (file) => {
  const stored = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  const others = (stored.manifest["uses-permission"] ?? []).filter(
    ({ $ }) => $["android:name"] !== INTERNET,
  );
  stored.manifest["uses-permission"] = [
    ...others,
    { $: { "android:name": INTERNET, "tools:node": "replace" } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(file, stored);
};

// Development builds must reach Metro. Their own manifests outrank the main one.
const withInternetInDevelopment = (config) =>
  withDangerousMod(config, [
    "android",
    async (changed) => {
      const sources = path.join(
        changed.modRequest.platformProjectRoot,
        "app/src",
      );
      for (const build of DEVELOPMENT_BUILDS)
        await allowInternet(path.join(sources, build, "AndroidManifest.xml"));
      return changed;
    },
  ]);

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

const TEXT_STYLE = { name: "AppText", parent: "Widget.AppCompat.TextView" };

// From Android 15 a text breaks its lines by the glyphs' ink, while React Native
// measures their advances, so that the last word can wrap out of sight.
const withTextAsMeasured = (config) =>
  withAndroidStyles(config, (changed) => {
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
    const byAdvances = { name: "android:useBoundsForWidth", value: "false" };
    for (const item of [
      { parent: getAppThemeGroup(), ...byAdvances },
      { parent: TEXT_STYLE, ...byAdvances },
      {
        parent: getAppThemeGroup(),
        name: "android:textViewStyle",
        value: `@style/${TEXT_STYLE.name}`,
      },
    ])
      changed.modResults = assignStylesValue(changed.modResults, {
        add: true,
        ...item,
      });
    return changed;
  });

module.exports = (config) =>
  withTextAsMeasured(
    withMoreStorage(withInternetInDevelopment(withoutInternet(config))),
  );
