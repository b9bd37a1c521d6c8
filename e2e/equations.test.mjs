import assert from "node:assert/strict";
import { button, field, hear, radio, see } from "./support/find.mjs";
import { appTest, inBothLanguages } from "./support/tests.mjs";

const openEquations = async ({ open, t, language }, equations) => {
  const drafts = equations && { equations: { equations, angle: "rad" } };
  const page = await open({ path: "/equations", drafts });
  const equals = language === "nl" ? "is" : "equals";
  return {
    page,
    line: (number) => field(page, t("equations.equation", { number })),
    value: (name, spoken) => button(page, `${name} ${equals} ${spoken}`),
  };
};

inBothLanguages("x+y=3 and x−y=1 give x=2 and y=1", async (test) => {
  const { t } = test;
  const { page, line, value } = await openEquations(test);
  await see(page, t("equations.hint"));
  await line(1).fill("x+y=3");
  await button(page, t("equations.add")).click();
  await page.keyboard.type("x-y=1");
  await value("x", "2").waitFor();
  await value("y", "1").click();
  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), "1");
  await hear(page, t("equations.verdicts.some", { count: 1 }));
});

appTest(
  "none, infinitely many and not found are three answers",
  async (test) => {
    const { t } = test;
    const { page, line } = await openEquations(test, ["x+2y=3", "2x+4y=6"]);
    await see(page, t("equations.verdicts.many"));
    await see(page, t("equations.free", { names: "y", count: 1 }));
    await line(2).fill("2x+4y=7");
    await see(page, t("equations.verdicts.none"));
    await line(2).fill("cos(x)=x");
    await see(page, t("equations.verdicts.unsolved"));
  },
);

inBothLanguages("decimals follow the language", async (test) => {
  const { page, line } = await openEquations(test);
  const mark = test.language === "nl" ? "," : ".";
  await line(1).fill(`2x=0${mark}5`);
  await see(page, `0${mark}25`);
  await line(1).fill(`3x=0${mark}5`);
  await see(page, /^x is (approximately 0 point|ongeveer 0 komma) 1 6/);
});

appTest("the angle mode appears when it matters", async (test) => {
  const { page, line, value } = await openEquations(test, ["x=1"]);
  await value("x", "1").waitFor();
  assert.equal(await radio(page, "Degrees").count(), 0);
  await line(1).fill("asin(x)=90");
  await see(page, "No real solutions (in radians)");
  await radio(page, "Degrees").click();
  await value("x", "1").waitFor();
});

appTest("an error shows at its own line, and no result", async (test) => {
  const { page, line } = await openEquations(test, ["x=1", "y=1/2x"]);
  await see(page, "Where does the denominator end?");
  assert.equal(await line(2).getAttribute("aria-invalid"), "true");
  assert.equal(await page.getByText("solution").count(), 0);
});

appTest("a removed equation comes back beside newer typing", async (test) => {
  const { page, line, value } = await openEquations(test, ["x+y=3", "x=2"]);
  await button(page, "Remove equation 1").click();
  assert.equal(await line(1).inputValue(), "x=2");
  await line(1).fill("x=1");
  await button(page, "Undo").click();
  assert.equal(await line(2).inputValue(), "x=1");
  await value("y", "2").waitFor();
});

appTest("the cosine rule asks for a unit, and ends in 78.46°", async (test) => {
  const { page, line } = await openEquations(test);
  await line(1).fill("49=25+36-60cos(a)");
  await see(page, test.t("equations.chooseUnit"));
  await radio(page, "Degrees").click();
  await field(page, "List solutions from").fill("0");
  await field(page, "Up to and including").fill("180");
  await see(page, "1 solution for a from 0 to 180 (in degrees)");
  await see(page, /approximately 78 point 4 6 3 0 4 0 9 7 degrees/);
});

appTest("roundings, an inequality and a chosen letter", async (test) => {
  const { page, line } = await openEquations(test, ["x^3=x+1"]);
  await see(page, "No exact solution found");
  await button(page, "x is approximately 1 point 3 2 4 7 2").waitFor();
  await line(1).fill("x^2+6x+2<9");
  await button(page, "x is greater than negative 7 and less than 1").waitFor();
  await line(1).fill("T=2π√(l/g)");
  await radio(page, "l").click();
  await see(page, "Solved for l");
  await page.getByRole("note", { name: "if T is at least 0" }).waitFor();
});
