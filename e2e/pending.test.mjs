import assert from "node:assert/strict";
import { initialWork as solids } from "../src/tools/solids/work.js";
import { field, see } from "./support/find.mjs";
import { matricesWith } from "./support/matrices.mjs";
import { appTest } from "./support/tests.mjs";

// Runs in the page. Records every state in which `input` has changed and `old` is still there.
const watchOldResult = (input, old) => {
  const typed = input.value;
  window.sightings = [];
  new MutationObserver(() => {
    const result = document.querySelector(`[aria-label="${old}"]`);
    if (result && input.value !== typed)
      window.sightings.push(
        result.closest("[aria-busy=true]") ? "pending" : "current",
      );
  }).observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
};

const draft = (toolId, work) => ({
  path: `/${toolId}`,
  drafts: { [toolId]: { ...work, angle: "rad" } },
});

for (const [options, label, old, next] of [
  [
    draft("equations", { equations: ["2x=6"] }),
    "Equation 1",
    "x equals 3",
    "x equals 30",
  ],
  [
    draft("algebra", { operation: "expand", first: "x*2", second: "" }),
    "Expression",
    "equals 2 x",
    "equals 20 x",
  ],
  [
    matricesWith({ operation: "determinant", A: "1 0; 0 3" }),
    "A, row 2, column 2",
    "Determinant of A equals 3",
    "Determinant of A equals 30",
  ],
  [
    matricesWith({ A: "1 0; 0 3" }),
    "A, row 2, column 2",
    "Row 2: 0; 3",
    "Row 2: 0; 30",
  ],
  [
    draft("solids", {
      ...solids,
      topic: "section",
      size: ["1+√2", "4", "2"],
      points: [
        ["0", "0", "0"],
        ["1", "0", "0"],
        ["0", "0", "1"],
      ],
    }),
    "Along z",
    "Area equals 2 plus 2 times the square root of 2, approximately 4 point 8 2 8 4 2 7 1 2 5",
    "Area equals 20 plus 20 times the square root of 2",
  ],
])
  appTest(
    `"${old}" is marked as pending from the next key on`,
    async ({ open }) => {
      const page = await open(options);
      const input = field(page, label);
      await see(page, old);
      await input.press("End");
      await input.evaluate(watchOldResult, old);
      await page.keyboard.type("0");
      await see(page, next);
      const sightings = await page.evaluate(() => window.sightings);
      assert.deepEqual([...new Set(sightings)], ["pending"]);
      await page
        .locator("[aria-busy=true]")
        .first()
        .waitFor({ state: "detached" });
    },
  );
