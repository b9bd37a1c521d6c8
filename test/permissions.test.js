import { execSync } from "node:child_process";

const { android, ios } = JSON.parse(
  execSync("npx expo config --type introspect --json", {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  }),
)._internal.modResults;

const { manifest } = android.manifest;

test("Android asks for nothing but audio settings", () => {
  const asked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]);
  expect(asked).toEqual(["android.permission.MODIFY_AUDIO_SETTINGS"]);
});

test("Android makes no cloud backup", () =>
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false"));

test("Android's storage limit is raised", () =>
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: "AsyncStorage_db_size_in_MB", value: "64" }),
  ));

test("Android breaks lines as React Native measures them", () => {
  const itemsOf = (name) =>
    Object.fromEntries(
      android.styles.resources.style
        .find(({ $ }) => $.name === name)
        .item.map(({ $, _ }) => [$.name, _]),
    );
  const byAdvances = { "android:useBoundsForWidth": "false" };
  expect(itemsOf("AppTheme")).toMatchObject({
    ...byAdvances,
    "android:textViewStyle": "@style/AppText",
  });
  expect(itemsOf("AppText")).toEqual(byAdvances);
});

test("iOS asks for no permission and has no entitlement", () => {
  const asking = /UsageDescription$|^UIBackgroundModes$/;
  expect(Object.keys(ios.infoPlist).filter((key) => asking.test(key))).toEqual(
    [],
  );
  expect(ios.entitlements).toEqual({});
});
