import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { firstField as line, goToSaved, row } from "./support/documents.mjs";
import { button, field, hear, see, tab } from "./support/find.mjs";
import { saveAs } from "./support/screens.mjs";
import { fillStore, readStored } from "./support/stored.mjs";
import { appTest } from "./support/tests.mjs";

const LONG_SUM = "1+1+".repeat(30) + "1";

/** Resolves to whether the browser asked before leaving. */
const reloadAsks = async (page) => {
  let hasAsked = false;
  const accept = (dialog) => {
    hasAsked = true;
    dialog.accept();
  };
  page.on("dialog", accept);
  await page.reload();
  page.off("dialog", accept);
  return hasAsked;
};

const withRefusedSum = async (page, t) => {
  await line(page).click();
  await fillStore(page);
  await line(page).fill(LONG_SUM);
  await see(page, t("saved.notStored"));
};

appTest(
  "a full store says so, keeps what was there, and can be emptied",
  async ({ open, t }) => {
    const page = await open({ path: "/calculator" });
    await line(page).fill(LONG_SUM + LONG_SUM);
    await saveAs(page, t, "Old");
    await see(page, "Saved as “Old”");
    await line(page).fill("1+1");
    await saveAs(page, t, "Kept");
    await see(page, "Saved as “Kept”");
    await withRefusedSum(page, t);
    await hear(page, t("saved.notStored"));
    await saveAs(page, t, "Kept");
    await see(page, t("saved.notSaved"));
    await page.keyboard.press("Escape");

    await goToSaved(page, t);
    await button(page, "Options for Old").click();
    await button(page, "Delete").click();
    const bar = page.getByRole("region", { name: "Storage" });
    await button(bar, "Empty Recently deleted").click();
    await button(page, "Delete for good").click();
    await bar.waitFor({ state: "detached" });

    const stored = await readStored(page);
    const [kept, old] = ["Kept", "Old"].map((title) =>
      Object.values(stored).find((record) => record.title === title),
    );
    assert.deepEqual([old.deleted, old.contentKey], [true, null]);
    assert.equal(stored[kept.contentKey].text, "1+1");
    assert.equal(stored["draft:calculator"].content.text, LONG_SUM);
  },
);

appTest(
  "closing asks first only if work is not stored",
  async ({ open, t }) => {
    const page = await open({ path: "/calculator" });
    await line(page).click();
    await line(page).fill("7*6");
    assert.equal(await reloadAsks(page), false);
    assert.equal(await line(page).inputValue(), "7*6");
    await withRefusedSum(page, t);
    assert.equal(await reloadAsks(page), true);
  },
);

appTest("the browser is asked for lasting storage", async ({ open }) => {
  const page = await open({
    prepare: (blank) =>
      blank.addInitScript(() => {
        navigator.storage.persist = async () => (window.isAsked = true);
      }),
  });
  assert.equal(await page.evaluate(() => window.isAsked), true);
});

appTest(
  "unstored work moves to a second tab, and back with its changes",
  async ({ open, t }) => {
    const first = await open({ path: "/calculator" });
    await withRefusedSum(first, t);
    const second = await first.context().newPage();
    await second.goto("/calculator");
    assert.equal(await line(second).inputValue(), LONG_SUM);
    await see(first, t("frame.elsewhere"));
    assert.equal(await line(first).count(), 0);
    await line(second).fill(`${LONG_SUM}+5`);

    const reloaded = first.waitForEvent("load");
    await first.evaluate(() => window.dispatchEvent(new Event("focus")));
    await reloaded;
    assert.equal(await line(first).inputValue(), `${LONG_SUM}+5`);
    await first.evaluate(() => localStorage.removeItem("filler0"));
    await first
      .getByText(t("saved.notStored"))
      .first()
      .waitFor({ state: "hidden" });
  },
);

appTest(
  "a table of 8,000 × 20 long numbers from format 1 is edited and saved",
  async ({ open, t }) => {
    const columns = Array.from({ length: 20 }, (_, column) => ({
      name: `C${column}`,
      values: Array.from({ length: 8000 }, (_, at) => 123456789012345 + at),
    }));
    const content = {
      columns,
      chart: "boxPlot",
      x: 0,
      y: 1,
      classStart: "",
      classWidth: "",
    };
    const text = JSON.stringify({ content, documentId: null, isChanged: true });
    const page = await open({
      path: "/statistics",
      prepare: (blank) =>
        blank.evaluate((draft) => {
          const parts = draft.match(/.{1,500000}/g);
          localStorage["draft:statistics"] = `parts old ${parts.length}`;
          for (const [index, part] of parts.entries())
            localStorage[`draft:statistics#old:${index}`] = part;
        }, text),
    });
    for (const value of ["7", "8"]) {
      await line(page).fill(value);
      await line(page).press("Enter");
      await saveAs(page, t, "Large");
      await page.getByRole("dialog").waitFor({ state: "detached" });
    }
    await page.reload();
    const stored = await readStored(page);
    const { contentKey } = Object.values(stored).find(
      (it) => it.deleted === false,
    );
    columns[0].values.splice(0, 2, 7, 8);
    for (const work of [stored[contentKey], stored["draft:statistics"].content])
      assert.ok(
        work.columns.every(
          ({ values }, at) => `${values}` === `${columns[at].values}`,
        ),
      );
    assert.ok(
      await page.evaluate(() => JSON.stringify(localStorage).length < 9999),
    );
  },
);

// Runs in the page.
const storeSalt = (salt) =>
  new Promise((resolve) => {
    const opening = indexedDB.open("secrets");
    opening.onupgradeneeded = () =>
      opening.result.createObjectStore("secrets").put(salt, "salt");
    opening.onsuccess = () => resolve();
  });

appTest(
  "what format 1 stored opens, in the middle of its assessment",
  async ({ open, t }) => {
    const sample = new URL("../test/format1.json", import.meta.url);
    const { secrets, values } = JSON.parse(readFileSync(sample));
    const page = await open({
      path: "/assessment",
      stored: values,
      prepare: (blank) => blank.evaluate(storeSalt, secrets.salt),
    });
    await see(page, "Toets: Hoofdstuk 3");
    await page.getByLabel(t("assessment.code")).fill("4821");
    await button(page, t("assessment.end")).click();
    await see(page, t("assessment.endedWithWork"));
    await tab(page, t("tabs.saved")).click();
    await row(page, "Grafiek").click();
    assert.equal(await field(page, "f(x)").inputValue(), "a(x^2-2)/(x-1)");

    const stored = await readStored(page);
    assert.equal(stored.format, 2);
    const untouched = Object.keys(values).filter((key) =>
      /^(doc:|content:|roll|profiles|draft:(?!graph))/.test(key),
    );
    for (const key of untouched) assert.deepEqual(stored[key], values[key]);
  },
  "nl",
);
