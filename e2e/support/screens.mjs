import { button, field } from "./find.mjs";
import { importFile } from "./tables.mjs";

/** The router waits 100 ms for the browser's history; a later step undoes a newer one. */
export const awaitBack = async (page) => {
  await page.getByRole("navigation").waitFor();
  await page.waitForFunction(() => !window.isGoingBack);
};

export const goBack = async (page, t) => {
  await button(page, t("frame.back")).click();
  await awaitBack(page);
};

const fillFirst = (page, text) =>
  page.getByRole("main").getByRole("textbox").first().fill(text);

const TYPED = {
  calculator: async (page) => {
    await page.getByRole("textbox").waitFor();
    await page.keyboard.type("1/0\n2^200\n(1+sqrt(5))/2\n6/2(1+2)");
  },
  graph: (page) => field(page, "f(x)").fill("a(x^2-2)/(x-1)"),
  equations: (page) => fillFirst(page, "2x^2-4x-3=0"),
  statistics: (page, t) =>
    importFile(page, t, "Height;Mass\n150;41\n162;?\n171;63\n171;70\n188;82"),
  matrices: (page) => fillFirst(page, "12/7"),
  algebra: (page) => fillFirst(page, "(2x-3)^7"),
};

/** Gives a tool that opens empty some work to show. */
export const putWorkIn = (page, t, toolId) => TYPED[toolId]?.(page, t);

export const saveAs = async (page, t, title) => {
  await button(page, t("frame.save")).click();
  await field(page, t("saved.title")).fill(title);
  await page.keyboard.press("Enter");
};
