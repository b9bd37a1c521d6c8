import assert from "node:assert/strict";
import { button, field, radio, see } from "./support/find.mjs";
import { appTest, inBothLanguages } from "./support/tests.mjs";

const path = "/counting";

const result = (page, label) =>
  page.getByRole("button", { name: new RegExp(`^${label} `) });

const copy = async (page, label) => {
  await result(page, label).click();
  return page.evaluate(() => navigator.clipboard.readText());
};

inBothLanguages(
  "two draws without replacement, built from nothing",
  async ({ open, t }) => {
    const page = await open({ path });
    const press = (key, values) =>
      button(page, t(`counting.${key}`, values)).click();
    const setProbabilities = async (red, blue) => {
      await field(page, t("counting.probabilityOf", { name: "R" })).fill(red);
      await field(page, t("counting.probabilityOf", { name: "B" })).fill(blue);
    };
    await press("treeMenu");
    await press("clear");
    await press("addBranch");
    await press("addBranch");
    await field(page, t("counting.nameOf", { number: 1 })).fill("R");

    await setProbabilities("1/2", "1/3");
    await see(
      page,
      t("counting.wrongSum", { point: t("counting.fromStart"), sum: "5/6" }),
    );
    await setProbabilities("3/5", "2/5");
    await press("repeatLevel");
    await button(page, t("controls.close")).click();
    await press("open", { name: "R" });
    await setProbabilities("1/2", "1/2");
    await press("back");
    await press("open", { name: "B" });
    await setProbabilities("3/4", "1/4");

    await page.getByRole("checkbox", { name: "1. R, R" }).click();
    await page.getByRole("checkbox", { name: "4. B, B" }).click();
    assert.equal(await copy(page, t("counting.chosenSum")), "2/5");
    assert.equal(await copy(page, t("counting.pathCount")), "4");
  },
);

appTest(
  "a tree past 500 paths is refused and stays as it was",
  async ({ open, t }) => {
    const page = await open({ path });
    for (let level = 3; level <= 9; level++) {
      await button(page, t("counting.repeatLevel")).click();
    }
    await see(page, t("counting.problems.tooManyPaths"));
    assert.equal(await copy(page, t("counting.pathCount")), "256");
  },
);

appTest(
  "a Venn diagram finds what follows, or says why it cannot",
  async ({ open, t }) => {
    const page = await open({ path });
    await radio(page, t("counting.topics.venn")).click();
    await field(page, "In A and B").fill("");
    await see(page, t("counting.tooFew"));
    await field(page, "In no set").fill("4");
    await see(page, "In A and B equals 7");

    await field(page, "In A").fill("31");
    await see(page, "In A: These counts cannot all be true");
    await result(page, t("counting.union")).waitFor({ state: "detached" });
    assert.equal(await field(page, "In B").inputValue(), "15");
  },
);
