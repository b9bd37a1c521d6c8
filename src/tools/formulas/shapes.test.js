import { max, pairs, rollups, sum } from "d3-array";
import {
  VIEWS,
  areaOf,
  labelFaults,
  lengthOf,
} from "../../components/wireframe/testing/measure.js";
import {
  centreOf,
  cross,
  dot,
  minus,
  unit,
} from "../../components/wireframe/vectors.js";
import { START_VIEW } from "../../components/wireframe/view.js";
import { compile, Expr } from "../../engine/index.js";
import { LANGUAGES, translator } from "../../language/i18n.js";
import { inWords } from "./inWords.js";
import { equationOf, MODELS, SHAPES } from "./shapes.js";
import "./tool.js";

// Every value is measured on the part of the drawing that its letter highlights,
// so these tests check the drawings and the formulas against each other.

/** An arc of n equal chords turns through n − 1 of its n steps. */
const angleOf = (points) => {
  const chords = pairs(points, (from, to) => unit(minus(to, from)));
  return Math.acos(dot(chords[0], chords[1])) * chords.length;
};

/** A round solid as [height, radius] pairs, refined to thin slices. */
const slicesOf = ({ points }) => {
  const profile = rollups(
    points,
    (level) => max(level, ([x, y]) => Math.hypot(x, y)),
    (point) => point[2],
  ).sort(([a], [b]) => a - b);
  const thin = pairs(profile).flatMap(([[z, r], [nextZ, nextR]]) =>
    Array.from({ length: 200 }, (_, i) => [
      z + ((nextZ - z) * i) / 200,
      r + ((nextR - r) * i) / 200,
    ]),
  );
  return [...thin, profile.at(-1)];
};

const volumeOf = (body) => {
  if (!body.faces)
    return sum(
      pairs(
        slicesOf(body),
        ([z, r], [nextZ, nextR]) => Math.PI * r * nextR * (nextZ - z),
      ),
    );
  const centre = centreOf(body.points);
  const spokes = body.faces.map((face) =>
    face.map((corner) => minus(corner, centre)),
  );
  return sum(spokes, ([first, ...others]) =>
    sum(pairs(others, (a, b) => Math.abs(dot(first, cross(a, b))) / 6)),
  );
};

const surfaceOf = (body) => {
  if (body.faces) return sum(body.faces, areaOf);
  const slices = slicesOf(body);
  const closedOff = [[slices[0][0], 0], ...slices, [slices.at(-1)[0], 0]];
  // Pappus: a piece's length times the way that its middle travels.
  return sum(
    pairs(closedOff, (a, b) => lengthOf([a, b]) * Math.PI * (a[1] + b[1])),
  );
};

const measure = ({ body, parts }, letter, meaning) => {
  const lit = parts.filter(({ id }) => id === letter);
  const [{ kind, points, except = [] }] = lit;
  if (meaning === "sideCount") return lit.length;
  if (kind === "mark") return sum(lit, (part) => angleOf(part.points));
  if (kind === "area") return areaOf(points);
  if (kind === "volume") return volumeOf(body);
  if (kind === "surface") return surfaceOf(body) - sum(except, areaOf);
  return lengthOf(points);
};

const sidesOf = (expr) =>
  expr.type === "equation" ? expr.args.flatMap(sidesOf) : [expr];

describe.each(Object.entries(SHAPES))("%s", (shape, { letters, rules }) => {
  const model = MODELS[shape];
  const names = Object.keys(letters);
  const formulas = Object.values(rules).flat();

  test.each(formulas)("%s holds for the drawing", (formula) => {
    const values = names.map((letter) =>
      measure(model, letter, letters[letter]),
    );
    const [first, ...others] = sidesOf(equationOf(formula)).map((side) =>
      compile(side, names)(...values),
    );
    for (const other of others) expect(other / first).toBeCloseTo(1, 2);
  });

  test("offers exactly the letters of its formulas", () => {
    const used = formulas.flatMap((formula) =>
      Expr.variablesOf(equationOf(formula)),
    );
    expect(new Set(used)).toEqual(new Set(names));
  });

  test.each(LANGUAGES)(
    "has its own words for each letter in %s",
    (language) => {
      const t = (key, options) =>
        translator(language)(`formulas.${key}`, {
          ...options,
          fallbackLng: false,
        });
      const meanings = names.map((letter) =>
        t(`meanings.${letters[letter]}`, { letter }),
      );
      const captions = Object.keys(rules).map((rule) => t(`rules.${rule}`));
      expect(new Set(meanings).size).toBe(names.length);
      expect(
        [
          ...meanings,
          ...captions,
          t(`shapes.${shape}`),
          t(`drawings.${shape}`),
        ].join(),
      ).not.toContain("formulas.");
    },
  );

  test("keeps its labels apart and in the frame", () => {
    const views = model.body ? VIEWS : [START_VIEW];
    expect([
      ...names.flatMap((highlight) =>
        labelFaults(model, { view: START_VIEW, highlight }),
      ),
      ...views.flatMap((view, i) =>
        labelFaults(model, { view, highlight: names[i % names.length] }),
      ),
    ]).toEqual([]);
  });
});

const worded = (language, shape, formula) => {
  const t = translator(language);
  const wordFor = (letter) =>
    t(`formulas.meanings.${SHAPES[shape].letters[letter]}`, { letter });
  return inWords(equationOf(formula), {
    wordFor,
    divide: t("formulas.divide"),
  }).replace(/\s/g, " ");
};

test.each([
  [
    "nl",
    "cylinder",
    SHAPES.cylinder.rules.volume[0],
    "inhoud = oppervlakte grondvlak × hoogte",
  ],
  [
    "en",
    "cone",
    "l=√(r^2+h^2)",
    "slant height = √(radius² + (perpendicular height)²)",
  ],
  ["en", "parallelogram", "A=b*h", "area = base × perpendicular height"],
  [
    "en",
    "trapezium",
    "A=1/2*(a+b)*h",
    "area = ½ × (parallel side a + parallel side b) × perpendicular height",
  ],
  [
    "nl",
    "sector",
    "A=θ/(360°)*π*r^2",
    "oppervlakte = (middelpuntshoek : 360°) × π × straal²",
  ],
  [
    "en",
    "regularPolygon",
    "S=(n-2)*180°",
    "angle sum = (number of sides − 2) × 180°",
  ],
  [
    "en",
    "rightTriangle",
    "sin(α)=a/c",
    "sin(angle α) = opposite side ÷ hypotenuse",
  ],
  ["en", "sphere", "V=4/3*π*r^3", "volume = 4/3 × π × radius³"],
])("in %s words, the %s's %s", (language, shape, formula, expected) => {
  expect(worded(language, shape, formula)).toBe(expected);
});
