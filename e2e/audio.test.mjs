import assert from "node:assert/strict";
import { blankFunction, initialWork } from "../src/tools/graph/work.js";
import {
  button,
  field,
  hear,
  radio,
  see,
  tab,
  toggle,
} from "./support/find.mjs";
import { playedSound, recordSounds } from "./support/sound.mjs";
import { appTest, inBothLanguages } from "./support/tests.mjs";

const FEATURES = {
  en: [
    "Zero at x equals negative 2.",
    "Minimum at x equals 0, y equals negative 4.",
    "Zero at x equals 2.",
  ],
  nl: [
    "Nulpunt bij x is min 2.",
    "Minimum bij x is 0, y is min 4.",
    "Nulpunt bij x is 2.",
  ],
};

const openGraph = async (open, formula, prepare = recordSounds) => {
  const page = await open({ path: "/graph", prepare });
  await field(page, "f(x)").fill(formula);
  await page.keyboard.press("Enter");
  await field(page, "f(x)").blur();
  return page;
};

appTest(
  "the tone follows f(x), and then the zeros are announced",
  async ({ open, t, language }) => {
    const page = await openGraph(open, "x^2-4");
    await button(page, t("audio.play")).click();

    const sound = await playedSound(page);
    for (const x of [-3.5, -2.7, -1.3, 0.7, 1.4, 3]) {
      const wanted = 220 * 8 ** ((x * x - 4 + 10) / 20);
      const heard = sound.pitchAt((x + 10) / 4);
      assert.ok(Math.abs(heard / wanted - 1) < 0.03, `${heard} Hz at ${x}`);
    }

    assert.equal(await hear(page, "f. "), `f. ${FEATURES[language].join(" ")}`);
    const { startedAt, endedAt } = await page.evaluate(() => window.sounds[0]);
    assert.ok(endedAt > startedAt, "the sound had ended before the speech");
    for (const name of FEATURES[language]) await button(page, name).waitFor();
  },
);

inBothLanguages(
  "without sound the features are still spoken",
  async ({ open, t, language }) => {
    const page = await openGraph(open, "x^2-4", (blank) =>
      blank.addInitScript(() => {
        HTMLMediaElement.prototype.play = () => Promise.reject(new Error());
      }),
    );
    await button(page, t("audio.play")).click();
    await hear(
      page,
      `${t("audio.noSound")}. f. ${FEATURES[language].join(" ")}`,
    );
    await see(page, t("audio.noSound"));
  },
);

appTest("the keys alone explore a curve", async ({ open }) => {
  const page = await openGraph(open, "x^2-2");
  const pressAndHear = async (key, text) => {
    await page.keyboard.press(key);
    await hear(page, text);
  };

  await pressAndHear(
    "p",
    "Zero at x equals the square root of 2, approximately 1 point 4 1. Feature 3 of 3.",
  );
  await see(page, "Zero at x = √2 ≈ 1.41. Feature 3 of 3.");
  await page.getByTestId("audio-marker").waitFor();
  await pressAndHear("l", "x equals 2, y equals 2.");
  await pressAndHear(
    "d",
    "Decreasing: x is less than 0. Increasing: x is greater than 0.",
  );
  await page.keyboard.press("g");
  await field(page, "x").fill("1/2");
  await pressAndHear(
    "Enter",
    "x equals one half, y equals negative seven quarters.",
  );
  await pressAndHear("f", "The window now shows x from");
});

appTest(
  "Stop ends the sound and keeps the focus on Play",
  async ({ open, t }) => {
    const page = await openGraph(open, "x");
    await button(page, t("audio.play")).focus();
    await page.keyboard.press("Enter");
    await playedSound(page);
    await page.keyboard.press("s");
    await page.waitForFunction(() => window.sounds[0].element.paused);
    assert.equal(
      await page.evaluate(() => window.sounds[0].endedAt),
      undefined,
    );
    assert.equal(
      await page.locator(":focus").getAttribute("aria-label"),
      t("audio.play"),
    );
  },
);

appTest(
  "a curve that is hidden or faulty is named as such",
  async ({ open, t }) => {
    const page = await openGraph(open, "x^2-4");
    await toggle(page, t("graph.draw", { name: "f" })).press("Space");
    await page.keyboard.press("h");
    await hear(page, t("audio.leftOut.hidden", { name: "f" }));

    await page.keyboard.press("Space");
    await page.keyboard.press("a");
    await field(page, "g(x)").fill("x+");
    await page.keyboard.press("Alt+r");
    assert.match(
      await hear(page, t("audio.leftOut.faulty", { name: "g" })),
      /^f\. Zero /,
    );
  },
);

appTest(
  "a field's error does not cut off what was asked for",
  async ({ open }) => {
    const page = await openGraph(open, "x^2-4", (blank) =>
      blank.clock.install({ time: 0 }),
    );
    await page.keyboard.press("a");
    await page.clock.pauseAt(600_000);
    await field(page, "g(x)").fill("x+");
    await field(page, "g(x)").blur();
    await page.clock.runFor(500);
    await page.getByRole("note").waitFor();
    await page.keyboard.press("d");
    await page.clock.runFor(5000);
    assert.match(await hear(page, /./), /Window/);
  },
);

appTest(
  "with derivatives off, stored work gives none in sound or speech",
  async ({ open, t }) => {
    const page = await open({ path: "/assessment", prepare: recordSounds });
    await button(page, t("assessment.practise")).click();
    await page.waitForFunction(() => localStorage.sessions?.includes("active"));
    const functions = [
      { ...blankFunction([]), expr: "x^2-4", showD1: true, showD2: true },
      { ...blankFunction(["f"]), expr: "f'(x)" },
    ];
    await page.evaluate(
      (content) => {
        const [{ id }] = JSON.parse(localStorage.getItem("sessions"));
        const draft = { content, documentId: null, isChanged: true };
        localStorage.setItem(
          `session:${id}:draft:graph`,
          JSON.stringify(draft),
        );
      },
      { ...initialWork, functions },
    );
    await tab(page, t("tabs.home")).click();
    await page.getByText(t("tools.graph"), { exact: true }).click();
    await button(page, FEATURES.en[1]).waitFor();

    await page.keyboard.press("c");
    await hear(page, "Graph of f. f of x equals x squared minus 4.");
    await page.keyboard.press("d");
    assert.doesNotMatch(await hear(page, "Window"), /prime|slope|derivative/i);
    await page.keyboard.press("h");
    const heard = (await playedSound(page)).pitchAt((3 + 10) / 4);
    assert.ok(Math.abs(heard / (220 * 8 ** 0.75) - 1) < 0.03, `${heard} Hz`);
    assert.equal(
      await hear(page, "Zero"),
      `f. ${FEATURES.en.join(" ")} g is left out: its formula has an error.`,
    );
    assert.equal(await page.getByTestId("curve").count(), 1);
    assert.equal(await page.getByLabel(/prime of/).count(), 0);
  },
);

appTest(
  "an edit empties the live region, but a slider is heard",
  async ({ open, t }) => {
    const page = await openGraph(open, "x-a");
    await page.keyboard.press("r");
    await hear(page, "Zero at x equals 1.");
    await button(page, t("graph.increase", { name: "a" })).press("Enter");
    await hear(page, /a,? equals 1 point 1/);
    await page.keyboard.press("r");
    await hear(page, "Zero at x equals");
    await field(page, "f(x)").fill("x-3");
    assert.doesNotMatch(await page.textContent("#announcements"), /Zero/);
  },
);

appTest("in degrees, heights are spoken in degrees", async ({ open }) => {
  const page = await openGraph(open, "|x-9|+sin(x)");
  await page.keyboard.press("4");
  await radio(page, "Degrees").press("Space");
  await page.keyboard.press("n");
  await hear(page, "x equals 9, y equals sine of 9 degrees");
  await page.keyboard.press("l");
  await hear(page, /^x equals 10, y equals .*sine of 10 degrees/);
});
