import assert from "node:assert/strict";
import { PHONE, PHONE_SIDEWAYS, safeAreaOf } from "./support/app.mjs";
import { settle } from "./support/audit.mjs";
import { storedDocuments } from "./support/documents.mjs";
import { button, field, see } from "./support/find.mjs";
import { appTest } from "./support/tests.mjs";
import { doubleTap, middleOf, tap } from "./support/touch.mjs";

const DIGITS = "1234567890";

const tapDigits = async (page) => {
  for (const digit of DIGITS) await tap(button(page, digit));
};

for (const viewport of [PHONE, PHONE_SIDEWAYS])
  appTest(
    `every digit lands, under a message too, ${viewport.width} wide`,
    async ({ open, t }) => {
      const page = await open({ path: "/calculator", viewport });
      const typed = () => field(page, t("calculator.expression")).inputValue();
      const back = await button(page, t("frame.back")).boundingBox();
      const { top, left } = safeAreaOf(viewport);
      assert.ok(back.y >= top && back.x >= left, "there are safe areas");

      await tapDigits(page);
      assert.equal(await typed(), DIGITS);
      await page.keyboard.press("Alt+K");
      await see(page, t("controls.copied"));
      await tapDigits(page);
      assert.equal(await typed(), DIGITS + DIGITS);

      const seven = await middleOf(button(page, "7"));
      await tap(button(page, t("frame.more")));
      await tap(button(page, t("frame.startAfresh")));
      await button(page, t("frame.undo")).waitFor();
      assert.deepEqual(await middleOf(button(page, "7")), seven);
      await tapDigits(page);
      assert.equal(await typed(), DIGITS);
    },
  );

appTest("a double tap on a menu's item is one tap", async ({ open, t }) => {
  const page = await open({ path: "/saved", stored: storedDocuments(14) });
  await tap(button(page, t("saved.options", { title: "Document 13" })));
  const spot = await middleOf(button(page, t("saved.delete")));
  await doubleTap(page, spot);
  await button(page, t("frame.undo")).waitFor();
  await settle(page);
  assert.equal(new URL(page.url()).pathname, "/saved");
});
