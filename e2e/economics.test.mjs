import assert from "node:assert/strict";
import { fromNeutral } from "../src/engine/index.js";
import { button, field, hear, radio, see } from "./support/find.mjs";
import { appTest, inBothLanguages } from "./support/tests.mjs";

const fillIn = async (page, t, topic, texts) => {
  await radio(page, t(`economics.topics.${topic}`))
    .first()
    .click();
  for (const [key, text] of Object.entries(texts))
    await field(page, t(`economics.fields.${key}`)).fill(text);
};

const seeResult = (page, t, key, value) =>
  page
    .getByRole("button", {
      name: new RegExp(`^${t(`economics.results.${key}`)} \\D+ ${value}$`),
    })
    .first()
    .waitFor();

inBothLanguages(
  "a shift in demand is worked out, heard, and kept over a restart",
  async ({ open, t }) => {
    const page = await open({ path: "/economics" });
    await fillIn(page, t, "market", {
      demandSlope: "-2",
      demandBase: "100",
      supplySlope: "3",
      supplyBase: "-25",
      demandShift: "10",
    });
    await seeResult(page, t, "price", 25);
    await seeResult(page, t, "quantity", 50);
    await see(page, t("economics.lines.newDemand"));

    await button(page, t("audio.play")).click();
    assert.match(
      await hear(page, t("economics.lines.supply")),
      /Q \D+ 50, P \D+ 25/,
    );

    await page.reload();
    await seeResult(page, t, "price", 27);
    await seeResult(page, t, "quantity", 56);

    await fillIn(page, t, "market", { demandBase: "10", supplyBase: "-30" });
    await see(
      page,
      t("economics.verdicts.negativeQuantity", { price: "8", quantity: "−6" }),
    );
  },
);

inBothLanguages(
  "a dearer good turns the budget line",
  async ({ open, t, language }) => {
    const page = await open({ path: "/economics" });
    await fillIn(page, t, "budget", {
      income: "60",
      priceA: "4",
      priceB: fromNeutral("2.50", language),
      newPriceA: "5",
    });
    await seeResult(page, t, "mostA", 15);
    await seeResult(page, t, "mostB", 24);
    await seeResult(page, t, "mostA", 12);

    await fillIn(page, t, "budget", { priceA: "0" });
    await see(page, t("economics.errors.notPositive"));
  },
);

inBothLanguages(
  "costs and revenue give break-even and the greatest profit",
  async ({ open, t }) => {
    const page = await open({ path: "/economics" });
    await fillIn(page, t, "costs", { revenue: "−2q²+40q", cost: "4q+90" });
    await seeResult(page, t, "breakEvenAt", 3);
    await seeResult(page, t, "breakEvenAt", 15);
    await seeResult(page, t, "profitAmount", 72);
    await seeResult(page, t, "atQuantity", 9);

    await fillIn(page, t, "costs", { revenue: "5q", cost: "6q+200" });
    await see(page, t("economics.verdicts.alwaysLoss"));
  },
);

inBothLanguages(
  "an upright line is said to be missing from the features",
  async ({ open, t }) => {
    const page = await open({ path: "/economics" });
    await fillIn(page, t, "market", { supplySlope: "0", supplyBase: "40" });
    await seeResult(page, t, "price", 40);
    await page.keyboard.press("Alt+r");
    const name = t("economics.lines.supply");
    await hear(page, t("audio.leftOut.upright", { name }));
  },
);

appTest(
  "decimals lead, a percentage is asked about, and 3/ is named",
  async ({ open, t }) => {
    const page = await open({ path: "/economics" });
    await fillIn(page, t, "budget", {
      income: "123.456",
      priceA: "3.75",
      newPriceA: "",
      newIncome: "10%",
    });
    await see(page, t("economics.errors.moreOrLess"));
    await page.getByText("+10%", { exact: true }).click();
    await see(page, /^Most of A equals 32 point 9 2 1 6/);
    await see(page, /^Most of A equals 36 point 2 1 3 7 6/);

    await field(page, "Price of B").fill("3/");
    await field(page, "Income").click();
    await see(page, "Price of B: ");
  },
);
