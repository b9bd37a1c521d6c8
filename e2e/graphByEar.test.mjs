// A pupil without sight: only names, keys and the live region.
import { field, hear } from "./support/find.mjs";
import { inBothLanguages } from "./support/tests.mjs";

const HEARD = {
  en: {
    fitted: "The window now shows",
    maximum: "Maximum at x equals 60, y equals 1000.",
    limit: "Horizontal asymptote y equals 100, on the right.",
    steepest: /Inflection point at x [^.]*2 point 1 9 7[^.]*, y equals 50\./,
    tangent:
      /^Tangent to f at x equals 3: y equals 6 x minus 9\. Slope equals 6\.$/,
    area: /Between f and g, from x equals 0 to x equals 2\. Area equals four thirds\./,
  },
  nl: {
    fitted: "Het venster toont nu",
    maximum: "Maximum bij x is 60, y is 1000.",
    limit: "Horizontale asymptoot y is 100, rechts.",
    steepest: /Buigpunt bij x [^.]*2 komma 1 9 7[^.]*, y is 50\./,
    tangent: /^Raaklijn aan f bij x is 3: y is 6 x min 9\. Helling is 6\.$/,
    area: /Tussen f en g, van x is 0 tot x is 2\. Oppervlakte is vier derde\./,
  },
};

inBothLanguages(
  "a profit's maximum, and a logistic curve's limit and steepest point",
  async ({ open, language }) => {
    const heard = HEARD[language];
    const page = await open({ path: "/graph" });
    await field(page, "f(x)").fill("-0.5x^2+60x-800");
    await hear(page, heard.fitted);
    await page.keyboard.press("Alt+r");
    await hear(page, heard.maximum);

    await field(page, "f(x)").fill("100/(1+9e^(-x))");
    await page.keyboard.press("Alt+d");
    await hear(page, heard.limit);
    await hear(page, heard.steepest);
  },
);

inBothLanguages("a tangent and an area", async ({ open, t, language }) => {
  const heard = HEARD[language];
  const page = await open({ path: "/graph" });
  await field(page, "f(x)").fill("x^2");
  await page.keyboard.press("Alt+Shift+T");
  await field(page, "x").fill("3");
  await page.keyboard.press("Enter");
  await hear(page, heard.tangent);

  await page.keyboard.press("Alt+a");
  await field(page, "g(x)").fill("2x");
  await page.keyboard.press("Alt+n");
  await hear(page, t("audio.position", { number: 1, count: 2 }));
  await page.keyboard.press("Alt+Shift+I");
  await field(page, t("audio.from", { xAxis: "x" })).waitFor();
  await page.keyboard.press("Alt+Shift+U");
  await field(page, t("audio.to", { xAxis: "x" })).press("Enter");
  await hear(page, heard.area);
});
