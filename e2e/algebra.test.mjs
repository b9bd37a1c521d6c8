import assert from "node:assert/strict";
import { field, hear, radio, see } from "./support/find.mjs";
import { appTest, inBothLanguages } from "./support/tests.mjs";

const openAlgebra = async ({ open, t }, operation) => {
  const page = await open({ path: "/algebra" });
  await radio(page, t(`algebra.${operation}`)).click();
  const copyResult = async () => {
    await page.getByRole("button", { name: /^(equals|is) / }).click();
    return page.evaluate(() => navigator.clipboard.readText());
  };
  return {
    page,
    copyResult,
    first: field(page, t("algebra.fields.first")),
    second: field(page, t("algebra.fields.second")),
  };
};

inBothLanguages("x²+1 cannot be factored further", async (test) => {
  const { page, first, copyResult } = await openAlgebra(test, "factor");
  const irreducible = test.t("algebra.notes.irreducible");
  await first.fill("x²+1");
  await see(page, irreducible);
  await hear(page, irreducible);
  assert.equal(await copyResult(), "x^2+1");

  await first.fill("x⁴+4");
  assert.equal(await copyResult(), "(x^2-2x+2)(x^2+2x+2)");
  await page
    .locator("#root")
    .getByText(irreducible)
    .waitFor({ state: "detached" });
});

appTest("expanding follows the typing", async (test) => {
  const { page, first, copyResult } = await openAlgebra(test, "expand");
  await see(page, test.t("algebra.hints.expand"));
  await first.pressSequentially("(2x-3)^2");
  assert.equal(await copyResult(), "4x^2-12x+9");
  await first.fill("(x+y+z)^500");
  await see(page, test.t("maths.reasons.tooManyTerms"));
});

appTest("Compare has four answers", async (test) => {
  const { t } = test;
  const { page, first, second } = await openAlgebra(test, "compare");
  for (const [left, right, wanted] of [
    ["(x+3)²", "x²+6x+9", "verdicts.equal"],
    ["(x+3)²", "x²+9", "example"],
    ["(x²−1)/(x−1)", "x+1", "excluded"],
    ["x!", "x*(x-1)!", "cannot.compare"],
  ]) {
    await first.fill(left);
    await second.fill(right);
    await see(page, t(`algebra.${wanted}`));
  }
});

appTest("a long result wraps on a small phone", async (test) => {
  const { page, first } = await openAlgebra(test, "expand");
  await first.fill("(2x+3)^40");
  const result = page.getByRole("button", { name: /^equals / });
  const { x, width } = await result.boundingBox();
  assert.ok(x + width <= page.viewportSize().width);
  assert.ok(await result.evaluate((it) => it.scrollWidth <= it.clientWidth));
});
