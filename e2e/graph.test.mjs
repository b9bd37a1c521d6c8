import assert from "node:assert/strict";
import { fromNeutral } from "../src/engine/index.js";
import { PHONE, PHONE_SIDEWAYS, TABLET } from "./support/app.mjs";
import { button, field, hear, see, tab, toggle } from "./support/find.mjs";
import { tap } from "./support/touch.mjs";
import { appTest, inBothLanguages } from "./support/tests.mjs";

const curves = (page) => page.getByTestId("curve");
const openCircles = (page) => page.getByTestId("open-mark");

const waitForCount = async (locator, count) => {
  if (count > 0) await locator.nth(count - 1).waitFor({ state: "attached" });
  await locator.nth(count).waitFor({ state: "detached" });
};

const choose = async (page, t, name, item) => {
  await button(page, t("graph.options", { name })).click();
  await button(page, t(item)).click();
};

const addFunction = async (page, t, name, text) => {
  await button(page, t("graph.addFunction")).click();
  await field(page, `${name}(x)`).fill(text);
};

const edgesOf = async (page, t) => {
  await tab(page, t("graph.tabs.window")).click();
  const texts = ["Lowest x", "Highest x", "Lowest y", "Highest y"].map((name) =>
    field(page, name).inputValue(),
  );
  return (await Promise.all(texts)).join(" ");
};

appTest(
  "the derivative of |x−2| is a step with open circles, and has no value at 2",
  async ({ open, t }) => {
    const page = await open({ path: "/graph" });
    await field(page, "f(x)").fill("|x−2|");
    await choose(page, t, "f", "graph.showD1.draw");
    await waitForCount(openCircles(page), 2);

    const { width, height } = await page
      .locator("svg", { has: curves(page) })
      .boundingBox();
    const places = await openCircles(page).evaluateAll((circles) =>
      circles.map(({ cx, cy }) => [cx.baseVal.value, cy.baseVal.value]),
    );
    assert.deepEqual(
      places.map(([px, py]) =>
        [(20 * px) / width - 10, 10 - (20 * py) / height].map(Math.round),
      ),
      [
        [2, -1],
        [2, 1],
      ],
    );
    const step = await curves(page).nth(1).getAttribute("d");
    assert.equal(step.match(/M/g).length, 2);

    await addFunction(page, t, "g", "f′(2)");
    await see(page, t("maths.errors.doesNotExist"));
    await waitForCount(curves(page), 2);
  },
);

appTest(
  "the derivative of √(x+|x|) is also drawn where the curve is flat",
  async ({ open, t }) => {
    const page = await open({ path: "/graph" });
    await field(page, "f(x)").fill("√(x+|x|)");
    await choose(page, t, "f", "graph.showD1.draw");
    await page.waitForFunction(() => {
      const lines = [...document.querySelectorAll("[data-testid=curve]")];
      const reachesLeftEdge = (line) => line.getBBox().x < 1;
      return lines.filter(reachesLeftEdge).length === 2;
    });
  },
);

appTest(
  "a hole is an open circle and an undefined row of the table",
  async ({ open, t }) => {
    const page = await open({ path: "/graph" });
    await field(page, "f(x)").fill("y=(x²−1)/(x−1)");
    await waitForCount(openCircles(page), 1);
    await tab(page, t("graph.tabs.table")).click();
    const row = page.getByRole("row").filter({ hasText: t("graph.undefined") });
    assert.equal(await row.getByRole("cell").first().textContent(), "1");
  },
);

appTest("the table marks a rounded value as rounded", async ({ open, t }) => {
  const page = await open({ path: "/graph" });
  await field(page, "f(x)").fill("sin(x)+0.5");
  await tab(page, t("graph.tabs.table")).click();
  const valueIn = (row) =>
    page.getByRole("row").nth(row).getByRole("cell").last().textContent();
  assert.equal(await valueIn(3), "0.5");
  assert.match(await valueIn(4), /^≈\s*1\.341470985$/);
});

inBothLanguages(
  "a slider steps exactly and moves a point",
  async ({ open, t, language }) => {
    const page = await open({ path: "/graph" });
    await field(page, "f(x)").fill("x²+a");
    for (let press = 0; press < 7; press++)
      await button(page, t("graph.decrease", { name: "a" })).click();
    await see(page, fromNeutral("a = 0.3", language));

    await tab(page, t("graph.tabs.points")).click();
    await button(page, t("graph.addPoint")).click();
    await field(page, t("graph.coordinate", { axis: "x", name: "A" })).fill(
      "1",
    );
    await field(page, t("graph.coordinate", { axis: "y", name: "A" })).fill(
      "f(1)",
    );
    await waitForCount(page.getByTestId("mark"), 1);
    await hear(
      page,
      t("audio.marked.point", { name: "A", x: "x", y: "" }).split(",")[0],
    );
    await see(page, fromNeutral("1.3", language));
  },
);

appTest(
  "a dragged slider moves the curve and its values while it is held",
  async ({ open, t }) => {
    const page = await open({ path: "/graph", viewport: TABLET });
    await field(page, "f(x)").fill("x²+a");
    await addFunction(page, t, "g", "f(10)");
    const before = await curves(page).getAttribute("d");
    const { x, y, width, height } = await page
      .getByRole("slider", { name: "a", exact: true })
      .boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 1, y + height / 2, { steps: 5 });
    await see(page, "equals 95");
    assert.notEqual(await curves(page).getAttribute("d"), before);

    await page.mouse.move(x + width - 1, y + height / 2);
    await page.mouse.up();
    await see(page, "equals 105");
  },
);

appTest(
  "the features are those of the place where a held thumb rests",
  async ({ open }) => {
    const page = await open({ path: "/graph", viewport: TABLET });
    await field(page, "f(x)").fill("x−a");
    await button(page, "Zero at x equals 1.").waitFor();
    const { x, y, width, height } = await page
      .getByRole("slider")
      .boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 1, y + height / 2, { steps: 20 });
    await button(page, "Zero at x equals negative 5.").waitFor();
  },
);

appTest(
  "a function is investigated, hidden, deleted and brought back",
  async ({ open, t }) => {
    const page = await open({ path: "/graph" });
    await field(page, "f(x)").fill("x³−3x");
    await choose(page, t, "f", "graph.investigate");
    await hear(page, /Zero at x equals the square root of 3/);
    await see(page, "Increasing: x < −1, and where x > 1.");
    const last = await page.getByText("Minimum").first().boundingBox();
    assert.ok(last.y < PHONE.height, "the features are scrolled into view");

    await addFunction(page, t, "g", "f(x)+1");
    await toggle(page, t("graph.draw", { name: "f" })).click();
    await waitForCount(curves(page), 1);
    await choose(page, t, "f", "graph.delete");
    await see(page, "There is no function f");
    await button(page, t("frame.undo")).click();
    assert.equal(await field(page, "f(x)").inputValue(), "x³−3x");
    await waitForCount(curves(page), 1);
  },
);

appTest(
  "the window follows keys, buttons, a drag and typing",
  async ({ open, t }) => {
    const page = await open({ path: "/graph", viewport: PHONE_SIDEWAYS });
    const plot = await page.getByRole("img").first().boundingBox();
    for (const key of ["ArrowRight", "x"]) await page.keyboard.press(key);
    await hear(page, "x from negative 3 to 7");
    assert.equal(await edgesOf(page, t), "-3 7 -10 10");

    await button(page, t("graph.zoomOutY")).click();
    await page.mouse.move(plot.x + 20, plot.y + 100);
    await page.mouse.down();
    await page.mouse.move(plot.x + 20 + plot.width / 2, plot.y + 100, {
      steps: 4,
    });
    await page.mouse.up();
    // A mouse moves by whole pixels.
    const dragged = (await edgesOf(page, t)).split(" ");
    assert.deepEqual(
      dragged.map((edge) => Math.round(edge * 10) / 10),
      [-8, 2, -20, 20],
    );

    await field(page, "Lowest x").fill("5");
    await see(page, t("graph.errors.reversed"));
    await field(page, "Highest x").fill("2π");
    await see(page, /x from 5 to/);
  },
);

appTest("a pinch along the x-axis zooms x only", async ({ open, t }) => {
  const page = await open({ path: "/graph", hasTouch: true });
  const { x, y, width } = await page.getByRole("img").first().boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...offsets) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: x + width / 2 + offset,
        y: y + 80,
      })),
    });
  await touch("touchStart", -40, 40);
  await touch("touchMove", -60, 60);
  await touch("touchMove", -80, 80);
  await touch("touchEnd");
  assert.equal(await edgesOf(page, t), "-5 5 -10 10");
});

appTest(
  "with derivatives off, no menu, key or typing gives one",
  async ({ open, t }) => {
    const page = await open({ path: "/assessment" });
    await button(page, t("assessment.practise")).click();
    await tab(page, t("tabs.home")).click();
    await page.getByText(t("tools.graph"), { exact: true }).click();
    await field(page, "f(x)").fill("x³");
    await addFunction(page, t, "g", "f'(x)");
    await see(page, t("maths.errors.notAllowed"));
    await waitForCount(curves(page), 1);

    await button(page, t("graph.options", { name: "f" })).click();
    await button(page, t("graph.investigate")).waitFor();
    assert.equal(await button(page, t("graph.showD1.draw")).count(), 0);

    await button(page, t("graph.investigate")).click();
    const said = await hear(page, t("audio.parts.range"));
    assert.doesNotMatch(said, /inflection|concav/i);
    await tab(page, t("audio.explore")).click();
    for (const key of ["T", "I"]) await page.keyboard.press(key);
    await button(page, t("audio.describe")).click();
    for (const command of ["audio.tangent", "audio.area"])
      assert.equal(await page.getByText(t(command)).count(), 0);
  },
);

appTest(
  "typing fits the window until the pupil sets one, and no button covers it",
  async ({ open, t }) => {
    const page = await open({ path: "/graph" });
    const line = page.getByRole("textbox").first();
    await line.fill("x^2+a");
    await hear(
      page,
      /^f of x equals x squared plus a,?\. Slider added: a,? equals 1\.$/,
    );
    await line.fill("y=20t-5t^2");
    await hear(page, /The window now shows t from/);
    await button(page, "Maximum at t equals 2, y equals 20.").waitFor();
    await line.fill("x^2-4");
    await hear(page, /x from negative 10 to 10, y from negative 10 to 10/);

    const plot = await page.getByRole("img").first().boundingBox();
    const zoom = await button(page, t("graph.zoomIn")).boundingBox();
    assert.ok(zoom.x >= plot.x + plot.width);
    await tap(button(page, t("graph.zoomIn")));
    await line.fill("x-60");
    await hear(page, /^f of x equals x minus 60\.$/);
    await page.keyboard.press("Alt+r");
    await hear(page, /No features in view.* Zero to the right, at x equals 60/);
    await page.keyboard.press("Alt+n");
    await hear(
      page,
      "Zero at x equals 60. The window now shows x from 55 to 65",
    );
    await tap(button(page, "Fit window"));
    await hear(page, /^The window now shows/);
  },
);

appTest("a tap moves the cursor that the keys use", async ({ open }) => {
  const page = await open({ path: "/graph", viewport: TABLET });
  await field(page, "f(x)").fill("x^2/4-4");
  await page.keyboard.press("Enter");
  await button(page, "Zero at x equals 4.").waitFor();
  const plot = page.getByRole("img").first();
  const { x, y, width, height } = await plot.boundingBox();
  await page.touchscreen.tap(x + width * 0.7 + 6, y + height / 2 + 6);
  await plot.getByText("(4, 0)").last().waitFor();
  await page.keyboard.press("Alt+l");
  await plot.getByText("(5, 9/4)").last().waitFor();
});

appTest(
  "on a small phone, a tangent's equation scrolls into view",
  async ({ open, t }) => {
    const viewport = { width: 320, height: 568 };
    const page = await open({ path: "/graph", viewport });
    await field(page, "f(x)").fill("x^2-4");
    await page.keyboard.press("Enter");
    await tap(tab(page, t("audio.explore")));
    await tap(button(page, t("audio.nextFeature")));
    await see(page, "Feature 1 of 3");
    await tap(button(page, t("audio.tangent")));
    await hear(page, "Slope equals negative 4");
    const { y, height } = await page.getByText("y = −4x−8").boundingBox();
    assert.ok(y + height <= viewport.height);
  },
);

appTest(
  "an inequality, an upright line and a chance are drawn and spoken",
  async ({ open, t }) => {
    const page = await open({ path: "/graph" });
    await field(page, "f(x)").fill("x^2<4");
    await hear(page, /x is greater than negative 2 and less than 2/);
    await see(page, "−2 < x < 2");
    await waitForCount(page.getByTestId("solution"), 1);

    await field(page, "f(x)").fill("binompdf(10,0.5,x)");
    await addFunction(page, t, "g", "x=3");
    await page.keyboard.press("Alt+d");
    assert.match(
      await hear(page, "Dots at whole numbers"),
      /g is the upright line x equals 3\..* Highest in view at x equals 5/,
    );
  },
);
