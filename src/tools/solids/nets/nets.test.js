import { sum } from "d3-array";
import { polygonContains } from "d3-polygon";
import * as fc from "fast-check";
import {
  areaOf,
  labelFaults,
} from "../../../components/wireframe/testing/measure.js";
import { between, centreOf } from "../../../components/wireframe/vectors.js";
import { START_VIEW } from "../../../components/wireframe/view.js";
import { toFloat } from "../../../engine/index.js";
import { readLength } from "../exactly.js";
import { exact, shown } from "../testing/exprs.js";
import { netModels } from "./netModels.js";
import { netOf, NETS } from "./nets.js";

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value)]),
  );

const unfold = (solid, lengths) => netOf(solid, mapValues(lengths, exact));

test("the cone with r = 3 and h = 4 has a sector of radius 5 and 216°", () => {
  const { measures, pieces, area } = unfold("cone", { r: 3, h: 4 });
  expect(mapValues(measures, shown)).toEqual({ l: "5", angle: "216" });
  expect(pieces.map((piece) => shown(piece.area))).toEqual(["9π", "15π"]);
  expect(shown(area)).toBe("24π");
});

test.each([
  ["cube", { a: "√2" }, "12"],
  ["cuboid", { a: 2, b: "1/2", c: 0.1 }, "5/2"],
  ["prism", { a: 3, b: 4, c: 5, h: 10 }, "132"],
  ["prism", { a: 1, b: 1, c: "√2", h: 1 }, "3+√2"],
  ["pyramid", { a: 6, h: 4 }, "96"],
  ["cylinder", { r: 2, h: 5 }, "28π"],
])("the net of a %s %j", (solid, lengths, area) => {
  expect(shown(unfold(solid, lengths).area)).toBe(area);
});

test("sides that make no triangle make no prism", () => {
  expect(unfold("prism", { a: 0.1, b: 0.2, c: 0.3, h: 1 })).toEqual({
    error: "refused",
    key: "solids.problems.noTriangle",
  });
});

test.each([
  ["0", "notPositive"],
  ["√2-2", "notPositive"],
  ["1E400", "outOfRange"],
  ["1E-400", "outOfRange"],
])("%s is no length", (text, problem) => {
  expect(readLength(text)).toMatchObject({ key: `solids.problems.${problem}` });
});

const ROUND_SURFACES = {
  cylinder: ({ r, h }) => 2 * Math.PI * r * (r + h),
  cone: ({ r, h }) => Math.PI * r * (r + Math.hypot(r, h)),
};

test.each(Object.keys(NETS))(
  "the %s's net has the solid's area, and neither faces nor labels overlap",
  (solid) => {
    const length = fc
      .integer({ min: 1, max: 60 })
      .map((quarters) => quarters / 4);
    fc.assert(
      fc.property(
        fc.record(
          Object.fromEntries(
            NETS[solid].letters.map((letter) => [letter, length]),
          ),
        ),
        (lengths) => {
          const { area, key } = unfold(solid, lengths);
          fc.pre(key !== "solids.problems.noTriangle");
          const models = netModels(solid, lengths);
          const faces = models.net.parts
            .filter(({ kind }) => kind === "shade")
            .map(({ points }) => points);
          const surface =
            ROUND_SURFACES[solid]?.(lengths) ??
            sum(models.solid.body.faces, areaOf);
          expect(toFloat(area)).toBeCloseTo(surface, 8);
          expect(sum(faces, areaOf) / surface).toBeCloseTo(1, 2);

          const inner = faces.flatMap((face) =>
            face.map((corner) => between(corner, centreOf(face), 0.02)),
          );
          expect(
            inner.filter(
              (spot) =>
                faces.filter((face) => polygonContains(face, spot)).length > 1,
            ),
          ).toEqual([]);
          expect(labelFaults(models.net, {})).toEqual([]);
          expect(labelFaults(models.solid, { view: START_VIEW })).toEqual([]);
        },
      ),
      { seed: 3, numRuns: 60 },
    );
  },
);
