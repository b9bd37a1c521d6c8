import { TOOL_IDS } from "../../src/catalogue.js";
import { button, tab } from "./find.mjs";
import { goBack } from "./screens.mjs";

/** From a tool. */
export const goToSaved = async (page, t) => {
  await goBack(page, t);
  await tab(page, t("tabs.saved")).click();
};

export const row = (page, title) =>
  page.getByRole("button", { name: new RegExp(`^${title}, `) });

export const firstField = (page) =>
  page.getByRole("main").getByRole("textbox").first();

export const startAfresh = async (page, t) => {
  await button(page, t("frame.more")).click();
  await button(page, t("frame.startAfresh")).click();
};

/** `count` documents as stored records, a day apart and spread over the tools. */
export const storedDocuments = (count, content = {}) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      [
        `doc:${index}`,
        {
          id: `${index}`,
          toolId: TOOL_IDS[index % TOOL_IDS.length],
          title: `Document ${index}`,
          isDraft: false,
          updatedAt: new Date(2027, 0, index).toISOString(),
          editId: `${index}`,
          deleted: false,
          syncVersion: 1,
          pushedVersion: 0,
          contentKey: `content:${index}`,
        },
      ],
      [`content:${index}`, content],
    ]).flat(),
  );
