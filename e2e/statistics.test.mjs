import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { initialWork } from "../src/tools/statistics/work.js";
import { axeFaults, layoutFaults } from "./support/audit.mjs";
import { button, field, hear, see } from "./support/find.mjs";
import { awaitStored } from "./support/stored.mjs";
import {
  cellField,
  chooseChart,
  importFile,
  largeTable,
  pickFile,
  takeTable,
} from "./support/tables.mjs";
import { appTest, inBothLanguages } from "./support/tests.mjs";
import { tap, tapKeys } from "./support/touch.mjs";

const path = "/statistics";

const withTable = (table, choices) => ({
  path,
  drafts: {
    statistics: {
      ...initialWork,
      ...choices,
      columns: Object.entries(table).map(([name, values]) => ({
        name,
        values,
      })),
    },
  },
});

const cell = (page, t, name, row, text) =>
  button(page, `${t("statistics.cell", { name, row })}: ${text}`);

const copyFigure = async (page, t, name) => {
  await page.evaluate(() => navigator.clipboard.writeText(""));
  const label = new RegExp(`^${t(`statistics.figures.${name}`)} `);
  await page.getByRole("button", { name: label }).click();
  return page.evaluate(() => navigator.clipboard.readText());
};

const fromMenu = async (page, t, label) => {
  await button(page, t("statistics.tableMenu")).click();
  await button(page, label).click();
};

const restart = async (page) => {
  await awaitStored(page);
  await page.reload();
};

inBothLanguages(
  "typed data is still there after a restart",
  async ({ open, t, language }) => {
    const page = await open({ path });
    const name = t("statistics.columnNumber", { number: 1 });
    const half = language === "nl" ? "2,5" : "2.5";
    await cellField(page, t, name, 1).click();
    await page.keyboard.type(`${half}\n4\n11.5\n`);

    await restart(page);
    await cell(page, t, name, 1, half).waitFor();
    assert.equal(await copyFigure(page, t, "count"), "3");
    assert.equal(await copyFigure(page, t, "mean"), "6");
  },
);

inBothLanguages(
  "a file with one text cell imports and reports that cell",
  async ({ open, t, language }) => {
    const page = await open({ path });
    await pickFile(
      page,
      t,
      language === "nl"
        ? "a;b\r\n1;6,5\r\n2;ziek\r\n3;7,5\r\n"
        : "a,b\r\n1,6.5\r\n2,ill\r\n3,7.5\r\n",
    );
    await see(page, t("statistics.skippedCells", { count: 1 }));
    await see(
      page,
      `${t("statistics.cell", { name: "b", row: 2 })}: ${language === "nl" ? "‘ziek’" : "“ill”"}`,
    );
    await takeTable(page, t);
    await cell(page, t, "b", 2, t("statistics.emptyCell")).waitFor();
    await cell(page, t, "a", 3, "3").waitFor();
  },
);

inBothLanguages(
  "an ambiguous file is asked about, and the import can be undone",
  async ({ open, t, language }) => {
    const page = await open(withTable({ old: [7] }));
    const [text, reading] =
      language === "nl" ? ["1.250", "decimalComma"] : ["1,250", "point"];
    await pickFile(page, t, `a;b\n1;${text}\n`);
    await see(page, t("statistics.questions.decimalSign", { text }));
    await button(
      page,
      t(`statistics.readings.${reading}`, { example: "1250" }),
    ).click();
    await takeTable(page, t);
    await cell(page, t, "b", 1, "1250").waitFor();

    await button(page, t("frame.undo")).click();
    assert.equal(await cellField(page, t, "old", 1).inputValue(), "7");
  },
);

appTest(
  "the rows and columns to import can be chosen first",
  async ({ open, t }) => {
    const page = await open(withTable({ old: [7] }));
    await pickFile(
      page,
      t,
      "Naam;1;2\nA;7,5;1\nB;6,5;2\nC;4;4\nD;8;9\n;;\nMidden;7;3",
    );
    await tap(button(page, "Names: Naam | 1 | 2"));
    await see(page, "Line 7 comes after an empty line");
    await tap(button(page, "Stop after line 5"));
    await hear(page, "4 rows and 3 columns; 4 cells skipped");
    await see(page, "7.5, 6.5, 4, 8");
    assert.deepEqual(
      [...(await axeFaults(page, {})), ...(await layoutFaults(page))],
      [],
    );
    await tap(page.getByRole("switch", { name: "Naam" }));
    await field(page, t("statistics.lines.firstRow")).fill("3");
    await see(page, "3 rows and 2 columns");
    await takeTable(page, t);
    await cell(page, t, "1", 1, "6.5").waitFor();
  },
);

appTest(
  "a column can hold frequencies, and box plots share an axis",
  async ({ open, t }) => {
    const page = await open(
      withTable({
        a: [0, 1, 2, 3, 4],
        n: [6, 11, 8, 3, 2],
        b: [5, 6, 7, 8, 9],
      }),
    );
    await tap(button(page, "Frequencies: None"));
    await page.getByRole("radio", { name: "n", exact: true }).click();
    await see(page, "30 values");
    assert.equal(await copyFigure(page, t, "mean"), "22/15");
    await chooseChart(page, t, "boxPlot");
    await button(page, "Compare with: None").click();
    await page.getByRole("switch", { name: "b" }).click();
    await button(page, t("controls.close")).click();
    await see(page, "maximum 4. Box plot of b: minimum 5, lower quartile 6");
  },
);

appTest(
  "the arrows keep the key pad, and an unfinished cell is reported",
  async ({ open, t }) => {
    const page = await open(withTable({ x: [7, 8] }));
    await tap(cellField(page, t, "x", 1));
    await tapKeys(page, t, "3 minus");
    await tap(button(page, t("statistics.nextRow")));
    await see(page, "x, row 1: “3−” was not kept");
    await tapKeys(page, t, "5");
    await cell(page, t, "x", 2, "5").waitFor();
    await cell(page, t, "x", 1, "7").waitFor();
  },
);

appTest("the last allowed row takes one number", async ({ open, t }) => {
  const page = await open(withTable({ x: Array(9_999).fill(1) }));
  await fromMenu(page, t, t("statistics.goToRow"));
  await page.keyboard.type("10000\n");
  await cellField(page, t, "x", 10_000).click();
  await page.keyboard.type("51\n62\n");
  await see(page, t("statistics.problems.tooManyRows"));
  assert.equal(await cellField(page, t, "x", 10_000).inputValue(), "51");
});

appTest("a file that cannot be used changes nothing", async ({ open, t }) => {
  const page = await open(withTable({ old: [7] }));
  for (const [content, message] of [
    ["PK\x03\x04\0\0\0", "Could not read file"],
    ["1\n".repeat(10_001), "at most 10,000 rows"],
  ]) {
    await pickFile(page, t, content);
    await see(page, message);
    await button(page, t("controls.close")).click();
  }
  await cell(page, t, "old", 1, "7").waitFor();
});

appTest(
  "a pasted list is summarised exactly, described and played",
  async ({ open, t }) => {
    const page = await open({ path });
    await button(page, t("statistics.paste")).click();
    await field(page, t("statistics.pastedText")).fill("2,4,4,5,7,9,11");
    await button(page, t("statistics.import")).click();
    await takeTable(page, t);
    await see(
      page,
      "Dot plot of Column 1: 7 values from 2 to 11. 2 once. 4, 2 times.",
    );
    assert.equal(await copyFigure(page, t, "populationDeviation"), "2√105/7");

    await chooseChart(page, t, "boxPlot");
    await button(page, t("audio.playValues")).click();
    await hear(
      page,
      "minimum 2, lower quartile 4, median 5, upper quartile 9, maximum 11",
    );
  },
);

appTest("the histogram takes a start and a width", async ({ open, t }) => {
  const page = await open(
    withTable({ x: [0.1, 0.2, 0.3, 0.3, 0.7] }, { chart: "histogram" }),
  );
  await field(page, t("statistics.classStart")).fill("0");
  await field(page, t("statistics.classWidth")).fill("0.1");
  await see(page, "8 classes");
  const classes = await page.getByRole("listitem").allTextContents();
  assert.deepEqual(
    classes.map((text) => text.at(-1)).join(),
    "0,1,1,2,0,0,0,1",
  );
});

appTest(
  "a level line has no correlation, and swapped it is no line",
  async ({ open, t }) => {
    const page = await open(
      withTable({ p: [1, 2, 3], q: [5, 5, 5] }, { chart: "scatter" }),
    );
    await see(page, t("statistics.problems.constantY"));
    await button(page, "y equals 5").waitFor();
    await button(page, `${t("statistics.xColumn")}: p`).click();
    await page.getByRole("radio", { name: "q" }).click();
    await see(page, t("statistics.problems.constantX"));
  },
);

appTest(
  "a cell keeps its value while its text is refused",
  async ({ open, t }) => {
    const page = await open(withTable({ x: [7, 8] }));
    await cell(page, t, "x", 2, "8").click();
    await page.keyboard.type("0.12345678901234567891\n");
    await see(page, t("statistics.problems.tooManyDigits"));
    await cell(page, t, "x", 2, "8").waitFor();
  },
);

inBothLanguages(
  "an export holds no formula and reads back the same",
  async ({ open, t }) => {
    const page = await open(
      withTable({ "=1+1": [1.125, null, -3e-9], "é, 2": [2, 1250] }),
    );
    const exported = async (from) => {
      const download = from.waitForEvent("download");
      await fromMenu(from, t, t("statistics.export"));
      return readFile(await (await download).path(), "utf8");
    };
    const csv = await exported(page);
    assert.ok(csv.startsWith(`\ufeff"'=1+1"`));

    const other = await open({ path });
    await importFile(other, t, csv);
    await cell(other, t, "=1+1", 2, t("statistics.emptyCell")).waitFor();
    assert.equal(await exported(other), csv);
  },
);

appTest(
  "a long table greys out the figures of older data while typing",
  async ({ open, t }) => {
    const page = await open(withTable({ x: Array(1000).fill(1) }));
    const mean = page.getByRole("button", {
      name: t("statistics.figures.mean"),
    });
    await mean.waitFor();
    await cellField(page, t, "x", 1).click();
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(60_000);
    await page.keyboard.type("1001");
    const pending = page.locator('[aria-busy="true"]', { has: mean });
    assert.equal(await pending.count(), 1);
    await page.clock.resume();
    await pending.waitFor({ state: "detached" });
    assert.equal(await copyFigure(page, t, "mean"), "2");
  },
);

appTest(
  "10,000 rows of 10 columns scroll, chart and survive a restart",
  async ({ open, t }) => {
    const page = await open({ path });
    const csv = largeTable(10_000);
    await importFile(page, t, csv);
    await see(page, "10000 values");
    await chooseChart(page, t, "scatter");
    await see(page, "10000 points");

    await restart(page);
    await see(page, "10000 points");
    await fromMenu(page, t, t("statistics.goToRow"));
    await field(page, t("statistics.rowNumber")).fill("10000");
    await button(page, t("statistics.go")).click();
    await button(page, t("statistics.nextColumn")).click({ clickCount: 9 });
    await cell(page, t, "c10", 10_000, csv.split(",").at(-1)).waitFor();
    assert.ok((await page.getByRole("button").count()) < 250);
  },
);
