import assert from "node:assert/strict";
import { SMALL_PHONE } from "./support/app.mjs";
import { button, field, radio, see } from "./support/find.mjs";
import { matricesWith } from "./support/matrices.mjs";
import { appTest, inBothLanguages } from "./support/tests.mjs";
import { tap } from "./support/touch.mjs";

const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

const openMatrices = async ({ open, t }, work, viewport) => {
  const page = await open({ ...matricesWith(work), viewport });
  const row = (number, cells) =>
    button(page, `${t("matrices.row", { row: number })}: ${cells}`).waitFor();
  const choose = (group, name) =>
    radio(
      page.getByRole("radiogroup", { name: t(group), exact: true }),
      name,
    ).click();
  const cell = (name, i, j) =>
    field(page, t("matrices.cell", { name, row: i, col: j }));
  return {
    page,
    row,
    choose,
    cell,
    apply: () => button(page, t("matrices.apply")).click(),
  };
};

inBothLanguages(
  "swapping two rows and undoing restores the matrix",
  async (test) => {
    const { page, row, cell, apply } = await openMatrices(test, {
      A: "9 9; 9 9",
    });
    await cell("A", 1, 1).click();
    await page.keyboard.type("1\n2\n3\n4\n");
    await apply();
    await row(1, "3; 4");
    await row(2, "1; 2");
    await see(page, "R₁ ↔\ufe0e R₂");
    await button(page, test.t("matrices.undo")).click();
    await row(1, "1; 2");
    await row(2, "3; 4");
    await page.getByRole("listitem").first().waitFor({ state: "detached" });
  },
);

inBothLanguages(
  "scaling by 0 gets its reason and changes nothing",
  async (test) => {
    const { t } = test;
    const { page, row, choose, apply } = await openMatrices(test, {
      A: "2 1 5; 1 4 1",
    });
    await choose("matrices.rowOperation", t("matrices.kinds.scale"));
    await field(page, t("matrices.fields.scale.factor")).fill("0");
    await apply();
    await see(page, t("matrices.refusals.scaleByZero"));
    await row(1, "2; 1; 5");
  },
);

inBothLanguages(
  "the inverse follows the cells and copies on a tap",
  async (test) => {
    const { t } = test;
    const { page, choose, cell } = await openMatrices(test, { A: "2 1; 5 4" });
    await choose("matrices.operation", t("matrices.operations.inverse"));
    await page.getByRole("button", { name: /^(Row|Rij) 1:/ }).click();
    await see(page, t("controls.copied"));
    assert.equal(await clipboard(page), "4/3\t-1/3\n-5/3\t2/3");
    await cell("A", 2, 2).fill(test.language === "nl" ? "2,5" : "2.5");
    await see(page, t("matrices.refusals.singular"));
    await cell("A", 2, 2).fill("√2");
    await see(page, t("maths.reasons.notRational"));
  },
);

appTest("sizes that do not fit are refused with the reason", async (test) => {
  const both = "1 2 3; 4 5 6";
  const { page } = await openMatrices(test, {
    operation: "multiply",
    A: both,
    B: both,
  });
  await see(
    page,
    "A needs as many columns as B has rows. It has 3, against 2.",
  );
});

appTest("a 6 × 6 matrix fits a small phone", async (test) => {
  const A = Array(6).fill("-1/2 2 3 4 5 6").join("; ");
  const { page, cell } = await openMatrices(test, { A }, SMALL_PHONE);
  const box = await cell("A", 6, 6).boundingBox();
  assert.ok(box.width >= 44 && box.x + box.width <= 360);
  assert.ok(
    await cell("A", 6, 1).evaluate(
      (node) => node.scrollWidth <= node.clientWidth,
    ),
  );
  assert.equal(await page.evaluate(() => document.body.scrollWidth), 360);
});

appTest("an unfinished cell says so once it is left", async (test) => {
  const { page, cell } = await openMatrices(test, {
    operation: "determinant",
    A: "1 2; 3 4",
  });
  await cell("A", 2, 2).fill("4/");
  assert.equal(await page.getByRole("note").count(), 0);
  await page.keyboard.press("Enter");
  await see(page, "A, row 2, column 2: Something is missing at the end");
});

appTest("Enter applies a step and uncovers its result", async (test) => {
  const { page, row, choose } = await openMatrices(test, { A: "1 2; 3 4" });
  await choose("matrices.rowOperation", "Scale");
  await field(page, "By").fill("5");
  await page.keyboard.press("Enter");
  await row(1, "5; 10");
  await page
    .getByRole("group", { name: "Key pad" })
    .waitFor({ state: "detached" });
});

const waitAbovePad = async (page, t, control) =>
  page.waitForFunction(
    ([element, pad]) =>
      element.getBoundingClientRect().bottom <= pad.getBoundingClientRect().top,
    await Promise.all(
      [control, page.getByRole("group", { name: t("field.pad") })].map((it) =>
        it.elementHandle(),
      ),
    ),
  );

appTest(
  "the key pad leaves Apply step and the matrix in view",
  async (test) => {
    const { t } = test;
    const { page, choose } = await openMatrices(test, {
      A: "1 2 3; 4 5 6; 7 8 0.5",
    });
    await choose("matrices.rowOperation", t("matrices.kinds.add"));
    await tap(field(page, t("matrices.fields.add.factor")));
    await waitAbovePad(page, t, button(page, "Row 3: 7; 8; 0 point 5"));
  },
);

appTest(
  "a faulty cell's message shows above the pad, and a long cell has a sign",
  async (test) => {
    const { t } = test;
    const ones = Array(6).fill("1 1 1 1 1 1").join("; ");
    const { page, cell } = await openMatrices(test, {
      operation: "add",
      A: `1234567${ones}`,
      B: ones,
    });
    await page.getByText("…", { exact: true }).waitFor();
    await tap(cell("B", 3, 1));
    await page.keyboard.type("1/0");
    await waitAbovePad(page, t, page.getByRole("note"));
  },
);
