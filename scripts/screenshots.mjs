// Takes the README's screenshots from the web build in dist/.
import sharp from "sharp";
import { openApp, stopApps } from "../e2e/support/app.mjs";
import { field, radio, see } from "../e2e/support/find.mjs";

const SHOTS = {
  home: { path: "/" },
  calculator: {
    path: "/calculator",
    act: async ({ page, t }) => {
      await field(page, t("calculator.expression")).waitFor();
      await page.keyboard.type("1/3+1/6\ncos(30)\n√50+√18\n6/(√5−√2)");
    },
  },
  graph: {
    path: "/graph",
    act: async ({ page }) => {
      await field(page, "f(x)").fill("x³−3x");
      await page.keyboard.press("Enter");
      await see(page, "Maximum");
    },
  },
  solids: {
    path: "/solids",
    language: "nl",
    theme: "dark",
    act: async ({ page, t }) => {
      await radio(page, t("solids.topics.section")).click();
      await page
        .locator("main svg")
        .first()
        .evaluate((drawing) => drawing.scrollIntoView());
    },
  },
};

for (const [name, { act, ...options }] of Object.entries(SHOTS)) {
  const app = await openApp({
    viewport: { width: 360, height: 720 },
    deviceScaleFactor: 2,
    reducedMotion: "reduce",
    ...options,
  });
  await act?.(app);
  await app.page.waitForLoadState("networkidle");
  await sharp(await app.page.screenshot())
    .png({ palette: true })
    .toFile(`docs/screenshots/${name}.png`);
}
await stopApps();
