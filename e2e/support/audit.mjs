import axe from "axe-core";
import { TARGET } from "../../src/theme.js";
import { missedTaps } from "./hits.mjs";

// Runs in the page.
const findLayoutFaults = (target) => {
  const faults = [];
  const layer = [...document.querySelectorAll("[role=dialog], #root")].at(-1);
  const describe = (element) =>
    `"${(element.ariaLabel || element.textContent).slice(0, 40)}"`;
  const scrolls = (element, axis) =>
    /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const isInScroller = ({ parentElement: parent }, axis) =>
    parent !== null && (scrolls(parent, axis) || isInScroller(parent, axis));
  const brokenWordsOf = (text) =>
    // A longer one is no word, and may break.
    [...text.data.matchAll(/(?<!\p{L})\p{L}{2,24}(?!\p{L})/gu)].filter(
      ({ 0: word, index }) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        return (
          new Set([...range.getClientRects()].map(({ top }) => top)).size > 1
        );
      },
    );
  const UNTRANSLATED = /\b[a-z]{3,}\.[a-z]{4,}|\{\{|\[object |\bNaN\b/;
  const CONTROLS =
    "button, input, textarea, [role=radio], [role=switch], [role=tab], [role=checkbox], [role=slider]";

  for (const element of layer.querySelectorAll("*:not(svg *)")) {
    const box = element.getBoundingClientRect();
    if (!element.checkVisibility() || box.width <= 1 || box.height <= 1)
      continue;
    const isControl = element.matches(CONTROLS);
    if (isControl && Math.min(box.width, box.height) < target - 0.5)
      faults.push(
        `small target ${describe(element)}: ${box.width}×${box.height}`,
      );

    const texts = [...element.childNodes].filter(
      (child) => child.nodeType === Node.TEXT_NODE,
    );
    const hasText = texts.length > 0;
    // At twice its size, a Dutch word can be wider than the screen.
    const mayBreak = window.fontScale > 1 && element.role !== "heading";
    for (const [word] of mayBreak ? [] : texts.flatMap(brokenWordsOf))
      faults.push(`broken in mid-word: "${word}"`);
    for (const words of [element.ariaLabel, ...texts.map(({ data }) => data)])
      if (UNTRANSLATED.test(words)) faults.push(`not translated: "${words}"`);
    // A phone throws on text that is not in a Text; a browser just shows it.
    if (hasText && !element.closest("[dir], textarea"))
      faults.push(`bare text in ${describe(element)}`);
    if (!isControl && !hasText) continue;
    if (
      (box.left < -1 || box.right > innerWidth + 1) &&
      !isInScroller(element, "X")
    )
      faults.push(`off the side: ${describe(element)}`);
    if (box.bottom > innerHeight + 1 && !isInScroller(element, "Y"))
      faults.push(`off the bottom: ${describe(element)}`);
    const isSpilling =
      element.scrollWidth > element.clientWidth + 2 ||
      element.scrollHeight > element.clientHeight + 6;
    const isText =
      element.matches("input, textarea, span") || !element.clientWidth;
    if (isSpilling && !isText) faults.push(`cut off: ${describe(element)}`);
  }
  if (document.documentElement.scrollWidth > innerWidth)
    faults.push("the page scrolls sideways");
  return faults;
};

// Runs in the page. Scales text as a phone does; icons and maths size themselves.
const scaleText = (scale) => {
  const scaleOf = (element) => {
    const { fontFamily } = getComputedStyle(element);
    if (!element.className || fontFamily.includes("material")) return 1;
    const most = element.closest("[data-max-scale]")?.dataset.maxScale;
    return Math.min(scale, most ?? scale);
  };
  const SIZES = ["fontSize", "lineHeight"];
  const changes = [
    ...document.querySelectorAll("[dir], [dir] span, input, textarea"),
  ].flatMap((element) =>
    SIZES.map((name) => ({
      style: element.style,
      name,
      before: element.style[name],
      size: parseFloat(getComputedStyle(element)[name]) * scaleOf(element),
    })),
  );
  for (const { style, name, size } of changes)
    if (size) style[name] = `${size}px`;
  window.restoreText = () => {
    for (const { style, name, before } of changes) style[name] = before;
  };
};

/** Before the page loads: lets tests set the font scale, which is fixed at 1 on the web. */
export const allowLargeText = (page) =>
  page.route("**/entry-*.js", async (route) => {
    const code = await (await route.fetch()).text();
    await route.fulfill({
      contentType: "text/javascript",
      body: code.replaceAll(
        /fontScale: ?1\b/g,
        "fontScale:window.fontScale??1",
      ),
    });
  });

const setFontScale = async (page, scale) => {
  await page.evaluate((fontScale) => {
    window.fontScale = fontScale;
    visualViewport.dispatchEvent(new Event("resize"));
  }, scale);
  await settle(page);
};

/** Lets layout, and the rendering that follows from it, finish. */
export const settle = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++)
      await new Promise(requestAnimationFrame);
  });

export const withLargeText = async (page, look) => {
  await setFontScale(page, 2);
  await page.evaluate(scaleText, 2);
  await settle(page);
  const found = await look();
  await page.evaluate(() => window.restoreText());
  await setFontScale(page, 1);
  return found;
};

/** A pending result is greyed out for a moment, and is judged once it is back. */
export const awaitResults = async (page) => {
  await page.waitForFunction(() => !document.querySelector("[aria-busy=true]"));
  await settle(page);
};

export const layoutFaults = async (page) => {
  const look = async () => [
    ...(await page.evaluate(findLayoutFaults, TARGET)),
    ...(await missedTaps(page)),
  ];
  const faults = await look();
  const large = await withLargeText(page, look);
  return [...faults, ...large.map((fault) => `at 200%, ${fault}`)];
};

/** With `isEnhanced`, text must reach a contrast of 7:1. */
export const axeFaults = async (page, { isEnhanced }) => {
  if (!(await page.evaluate(() => "axe" in window)))
    await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (enabled) =>
      window.axe.run({
        resultTypes: ["violations"],
        rules: { "color-contrast-enhanced": { enabled } },
      }),
    isEnhanced,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .slice(0, 3)
      .map(
        ({ html }) =>
          `axe ${id}: ${html.replace(/ (class|style)=".*?"/g, "").slice(0, 160)}`,
      ),
  );
};
