import { attempt, Expr } from "../../../engine/index.js";
import { problem, sign, simplest } from "../exactly.js";

const piece = (count, shape, letters, area) => ({
  count,
  shape,
  letters,
  area,
});

/** Per solid: the lengths to type, the measures that follow and the net's pieces. */
export const NETS = {
  cube: { letters: ["a"], pieces: [piece(6, "square", ["a"], "a^2")] },
  cuboid: {
    letters: ["a", "b", "c"],
    pieces: [
      piece(2, "rectangle", ["a", "b"], "a*b"),
      piece(2, "rectangle", ["a", "c"], "a*c"),
      piece(2, "rectangle", ["b", "c"], "b*c"),
    ],
  },
  prism: {
    letters: ["a", "b", "c", "h"],
    pieces: [
      // Heron's formula.
      piece(
        2,
        "triangle",
        ["a", "b", "c"],
        "√((a+b+c)*(b+c-a)*(a+c-b)*(a+b-c))/4",
      ),
      piece(1, "rectangle", ["a", "h"], "a*h"),
      piece(1, "rectangle", ["b", "h"], "b*h"),
      piece(1, "rectangle", ["c", "h"], "c*h"),
    ],
  },
  pyramid: {
    letters: ["a", "h"],
    measures: { l: "√(h^2+(a/2)^2)", s: "√(h^2+a^2/2)" },
    pieces: [
      piece(1, "square", ["a"], "a^2"),
      piece(4, "triangle", ["a", "s", "s"], "a*l/2"),
    ],
  },
  cylinder: {
    letters: ["r", "h"],
    measures: { p: "2*π*r" },
    pieces: [
      piece(2, "circle", ["r"], "π*r^2"),
      piece(1, "rectangle", ["p", "h"], "p*h"),
    ],
  },
  cone: {
    letters: ["r", "h"],
    measures: { l: "√(r^2+h^2)", angle: "360*r/l" },
    pieces: [
      piece(1, "circle", ["r"], "π*r^2"),
      piece(1, "sector", ["l", "θ"], "π*r*l"),
    ],
  },
};

const isTriangle = (sides) =>
  ["a+b-c", "a+c-b", "b+c-a"].every((slack) => sign(slack, sides) > 0);

/**
 * `lengths` holds an Expr per letter. Gives `{ measures, pieces, area }`
 * or a failure; the cone's `angle` is in degrees.
 */
export const netOf = (solid, lengths) =>
  attempt(() => {
    if (solid === "prism" && !isTriangle(lengths)) return problem("noTriangle");

    const scope = { ...lengths };
    const measures = {};
    for (const [name, formula] of Object.entries(NETS[solid].measures ?? {})) {
      measures[name] = simplest(formula, scope);
      if (name !== "angle") scope[name] = measures[name];
    }
    const pieces = NETS[solid].pieces.map((each) => ({
      ...each,
      area: simplest(each.area, scope),
    }));
    const total = Expr.sum(
      pieces.map(({ count, area }) =>
        Expr.product([Expr.integer(count), area]),
      ),
    );
    return { measures, pieces, area: simplest(total) };
  });
