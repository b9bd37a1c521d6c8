import assert from "node:assert/strict";
import { button, field, hear, radio, see } from "./support/find.mjs";
import { inBothLanguages } from "./support/tests.mjs";

const openTopic = async ({ open, t }, topic) => {
  const page = await open({ path: "/solids" });
  await radio(page, t(`solids.topics.${topic}`)).click();
  return page;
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
    const place = async (name, position) => {
      for (const [i, axis] of ["x", "y", "z"].entries())
        await field(page, t("solids.coordinate", { name, axis })).fill(
          String(position[i]),
        );
    };
    await see(page, `${t("solids.shapes.regularHexagon")} PQRSTU`);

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
  "a cone unfolds, and a length of zero is refused",
  async (app) => {
    const { t } = app;
    const page = await openTopic(app, "net");
    await radio(page, t("solids.nets.cone.name")).click();
    await seeResult(page, t("solids.measures.angle"), "216");
    await seeResult(page, t("solids.surfaceArea"), "24π");

    await field(page, t("solids.nets.cone.r")).fill("0.9");
    await seeResult(page, t("solids.measures.l"), /l=\s4[.,]1=/);

    await field(page, t("solids.nets.cone.r")).fill("0");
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
  },
);
