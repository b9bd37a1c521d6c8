import assert from "node:assert/strict";
import { PHONE_SIDEWAYS } from "./support/app.mjs";
import { button, field, hear, radio, see } from "./support/find.mjs";
import { inBothLanguages } from "./support/tests.mjs";

const openTopic = async ({ open, t }, topic) => {
  const page = await open({ path: "/solids" });
  await radio(page, t(`solids.topics.${topic}`)).click();
  return page;
};

const placePoint = async (page, t, name, position) => {
  for (const [i, axis] of ["x", "y", "z"].entries())
    await field(page, t("solids.coordinate", { name, axis })).fill(
      String(position[i]),
    );
};

/** Waits for the result with this label, and checks what it shows. */
const seeResult = (page, label, text) =>
  page.getByRole("button", { name: label }).filter({ hasText: text }).waitFor();

inBothLanguages(
  "a cube building is built and seen from four sides",
  async (app) => {
    const { t } = app;
    const page = await openTopic(app, "building");
    const cubes = (count) => t("solids.cubes", { count });
    const tap = (row, column, count) =>
      button(
        page,
        t("solids.stack", { row, column, cubes: cubes(count) }),
      ).click();

    await button(page, t("solids.clear")).click();
    for (const [row, column, height] of [
      [1, 1, 1],
      [1, 3, 3],
      [2, 1, 3],
      [2, 2, 1],
    ])
      for (let count = 0; count < height; count++)
        await tap(row, column, count);
    await radio(page, t("solids.remove")).click();
    await tap(1, 3, 3);

    await page.getByRole("heading", { name: cubes(7) }).waitFor();
    for (const [side, heights] of Object.entries({
      front: "3, 1, 2",
      right: "3, 2",
      left: "2, 3",
    }))
      await see(
        page,
        `${t(`solids.views.${side}`)}: ${t("solids.heights", { heights })}`,
      );
    await see(
      page,
      `${t("solids.views.top")}: ${t("solids.squares", { count: 4 })}`,
    );
  },
);

inBothLanguages(
  "a section follows its three points, and turns by a key",
  async (app) => {
    const { t } = app;
    const page = await openTopic(app, "section");
    const place = (name, position) => placePoint(page, t, name, position);
    await see(page, `${t("solids.shapes.regularHexagon")} PQRSTU`);
    await seeResult(page, t("solids.area"), /20[.,]78460969/);
    await seeResult(page, "PQ = QR = RS = ST = TU = UP", /2[.,]828427125/);
    for (const corner of [/0. 2. 4/, /2. 0. 4/, /4. 0. 2/])
      await see(page, corner);

    await place("P", [4, "1/3", 0]);
    await place("Q", [2.5, 4, 0]);
    await see(page, /^P\(4[,;] 1\/3[,;] 0\)$/);
    await see(page, /^Q\(2[.,]5[,;] 4[,;] 0\)$/);

    await place("P", [4, 0, 0]);
    await place("Q", [4, 2, 0]);
    await place("R", [4, 4, 0]);
    await see(page, t("solids.problems.collinear"));

    await place("Q", [0, 4, 0]);
    await place("R", [0, 0, 4]);
    await see(page, `${t("solids.shapes.equilateralTriangle")} PQR`);
    await seeResult(page, t("solids.area"), /13[.,]85640646/);
    await seeResult(page, "PQ = QR = RP", /5[.,]656854249/);

    const drawing = page.getByRole("img", {
      name: t("solids.shapes.equilateralTriangle"),
    });
    const before = await drawing.innerHTML();
    await button(page, t("wireframe.turnLeft")).press("Enter");
    await hear(page, t("wireframe.fromAbove", { turn: 45, tilt: 20 }));
    assert.notEqual(await drawing.innerHTML(), before);
  },
);

inBothLanguages(
  "a plane without a section says why, above the drawing",
  async (app) => {
    const { t } = app;
    const page = await openTopic(app, "section");
    for (const [problem, ...points] of [
      ["samePoint", [1, 1, 1], [1, 1, 1], [2, 3, 1]],
      ["touchesEdge", [0, 0, 0], [0, 0, 4], [1, -1, 0]],
      ["touchesVertex", [12, 0, 0], [0, 12, 0], [0, 0, 12]],
      ["misses", [0, 0, 5], [1, 0, 5], [0, 1, 5]],
    ]) {
      for (const [i, name] of ["P", "Q", "R"].entries())
        await placePoint(page, t, name, points[i]);
      const message = await page
        .getByRole("main")
        .getByText(t(`solids.problems.${problem}`))
        .boundingBox();
      const drawing = await page
        .getByRole("img", { name: t("solids.cuboidDrawing") })
        .boundingBox();
      assert.ok(message.y < drawing.y, problem);
    }

    await field(page, t("solids.along", { axis: "y" })).fill("-1");
    await see(page, t("solids.problems.notPositive"));
    await see(page, t("solids.problems.incomplete"));
  },
);

inBothLanguages(
  "a long exact form is left out only after typed decimals",
  async (app) => {
    const { t } = app;
    const page = await openTopic(app, "section");
    const exactArea = page
      .getByRole("button", { name: t("solids.area") })
      .filter({ hasText: /\+/ });
    await placePoint(page, t, "P", [4, "√3", 0]);
    await placePoint(page, t, "Q", ["21/10", 4, 0]);
    await exactArea.waitFor();

    await placePoint(page, t, "Q", [2.1, 4, 0]);
    await seeResult(page, t("solids.area"), /≈\s\d+[.,]\d+$/);
    await exactArea.waitFor({ state: "detached" });
  },
);

inBothLanguages(
  "sideways, the building stands beside its floor plan",
  async ({ open, t }) => {
    const page = await open({ path: "/solids", viewport: PHONE_SIDEWAYS });
    const plan = await page
      .getByRole("group", { name: t("solids.plan") })
      .boundingBox();
    const drawing = await page
      .getByRole("img", { name: t("solids.cubes", { count: 11 }) })
      .boundingBox();
    assert.ok(drawing.x >= plan.x + plan.width);
  },
);

inBothLanguages(
  "a cone unfolds, and a length of zero is refused",
  async (app) => {
    const { t } = app;
    const page = await openTopic(app, "net");
    await radio(page, t("solids.nets.cone.name")).click();
    await seeResult(page, t("solids.measures.angle"), "216");
    await seeResult(page, t("solids.surfaceArea"), "24π");

    await field(page, t("solids.nets.cone.r")).fill("0.9");
    await seeResult(page, t("solids.measures.l"), /l=\s4[.,]1=/);

    const radius = field(page, t("solids.nets.cone.r"));
    await radius.fill("2+");
    assert.equal(await page.getByRole("note").count(), 0);
    await radius.press("Tab");
    await page.getByRole("note", { name: t("solids.nets.cone.r") }).waitFor();

    await radius.fill("0");
    await see(page, t("solids.problems.notPositive"));
    assert.equal(
      await page.getByRole("button", { name: t("solids.surfaceArea") }).count(),
      0,
    );
  },
);

inBothLanguages(
  "a solid of revolution has a volume only where f is defined",
  async (app) => {
    const { t } = app;
    const page = await openTopic(app, "revolution");
    await seeResult(page, t("solids.volume"), "8π");

    await field(page, t("solids.formula")).fill("1/x");
    await field(page, t("solids.from")).fill("-1");
    await field(page, t("solids.to")).fill("1");
    await seeResult(page, t("solids.undefinedAt"), /=\s0$/);
    assert.equal(
      await page.getByRole("button", { name: t("solids.volume") }).count(),
      0,
    );

    for (const to of ["-1", "-2"]) {
      await field(page, t("solids.to")).fill(to);
      await see(page, t("solids.problems.emptyInterval"));
    }
  },
);
