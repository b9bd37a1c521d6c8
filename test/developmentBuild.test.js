import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import withAndroidSettings from "../scripts/androidSettings.cjs";

test("Android's development builds may reach Metro", async () => {
  const folder = mkdtempSync(join(tmpdir(), "template-"));
  const template = require.resolve("expo/template.tgz");
  execFileSync("tar", ["-xzf", template, "-C", folder]);
  const platformProjectRoot = join(folder, "package/android");
  const config = withAndroidSettings({});
  await config.mods.android.dangerous({
    ...config,
    modRequest: { platformProjectRoot },
  });
  const manifests = ["debug", "debugOptimized"].map((build) =>
    readFileSync(
      join(platformProjectRoot, "app/src", build, "AndroidManifest.xml"),
      "utf8",
    ),
  );
  rmSync(folder, { recursive: true });
  for (const manifest of manifests)
    expect(manifest).toMatch(/permission\.INTERNET" tools:node="replace"/);
});
