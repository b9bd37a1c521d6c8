import assert from "node:assert/strict";
import { after, test } from "node:test";
import { LANGUAGES, translator } from "../../src/language/i18n.js";
import { openApp, stopApps } from "./app.mjs";

after(stopApps);

/**
 * `body` gets `{ open, t, language }`; `open(options)` is openApp and resolves
 * to the page. The test also fails on any error in the browser's console.
 */
export const appTest = (name, body, language = "en") =>
  test(name, async (context) => {
    const apps = [];
    context.after(() => Promise.all(apps.map(({ close }) => close())));
    const open = async (options) => {
      const app = await openApp({ language, ...options });
      apps.push(app);
      return app.page;
    };
    await body({ open, t: translator(language), language });
    assert.deepEqual(
      apps.flatMap(({ errors }) => errors),
      [],
    );
  });

export const inBothLanguages = (name, body) => {
  for (const language of LANGUAGES)
    appTest(`${name} (${language})`, body, language);
};
