import assert from "node:assert/strict";
import { PHONE_SIDEWAYS } from "./support/app.mjs";
import { button, radio, see } from "./support/find.mjs";
import { appTest, inBothLanguages } from "./support/tests.mjs";

const CYLINDER_IN_WORDS = {
  en: "volume = base area × height",
  nl: "inhoud = oppervlakte grondvlak × hoogte",
};

inBothLanguages(
  "a letter is shown on the drawing, and formulas turn into words",
  async ({ open, t, language }) => {
    const page = await open({ path: "/formulas" });
    await button(page, t("formulas.shapes.cone")).click();
    await page.getByRole("math").first().waitFor();
    assert.equal(await page.getByRole("math").count(), 3);

    const highlightOf = async (letter, key) => {
      const wording = { letter, meaning: t(`formulas.meanings.${key}`) };
      await page
        .getByRole("checkbox", { name: t("formulas.letter", wording) })
        .click();
      await page.getByText(t("formulas.letter", wording)).waitFor();
      await see(page, t("formulas.highlighted", wording));
      const path = await page.getByTestId("highlight").getAttribute("d");
      const [fromX, , toX] = path.match(/[\d.]+/g);
      return fromX === toX ? "upright" : "sloping";
    };
    assert.equal(await highlightOf("h", "perpendicularHeight"), "upright");
    assert.equal(await highlightOf("l", "slantHeight"), "sloping");

    await button(page, t("formulas.allShapes")).click();
    await button(page, t("formulas.shapes.parallelogram")).click();
    assert.equal(await highlightOf("h", "perpendicularHeight"), "upright");

    await button(page, t("formulas.allShapes")).click();
    await button(page, t("formulas.shapes.cylinder")).click();
    await radio(page, t("formulas.inWords")).click();
    await see(page, CYLINDER_IN_WORDS[language]);
  },
);

inBothLanguages(
  "sideways, a letter and its drawing are in view together",
  async ({ open, t }) => {
    const page = await open({ path: "/formulas", viewport: PHONE_SIDEWAYS });
    await button(page, t("formulas.shapes.frustum")).click();
    for (const part of [
      page.getByRole("img", { name: t("formulas.drawings.frustum") }),
      page.getByRole("checkbox").last(),
    ]) {
      const { y, height } = await part.boundingBox();
      assert.ok(y >= 0 && y + height <= PHONE_SIDEWAYS.height);
    }
  },
);

appTest(
  "Back from a shape leads to the list, and then Home",
  async ({ open, t }) => {
    const page = await open({ path: "/" });
    await page.getByText("Formula sheet").click();
    for (const goBack of [
      () => button(page, t("frame.back")).click(),
      () => page.evaluate(() => history.back()),
    ]) {
      await button(page, t("formulas.shapes.cone")).click();
      await button(page, t("formulas.allShapes")).waitFor();
      await goBack();
      await see(page, t("formulas.flatShapes"));
    }
    assert.ok(page.url().endsWith("/formulas"));
    await button(page, t("frame.back")).click();
    await page.getByRole("navigation").waitFor();
  },
);
