import { Expr, parse } from "../../engine/index.js";
import * as flat from "./flatModels.js";
import * as solid from "./solidModels.js";

// `letters` gives each letter's meaning and `rules` the formulas under each
// caption; both are keys in the string tables. Angles are Greek, as A is the area.

const DIAGONALS = { p: "namedDiagonal", q: "namedDiagonal", A: "area" };
const PLANE = { A: "area", P: "perimeter" };
const SPACE = { V: "volume", S: "surfaceArea" };

export const FLAT_SHAPES = {
  square: {
    letters: { a: "side", d: "diagonal", ...PLANE },
    rules: { area: ["A=a^2"], perimeter: ["P=4a"], diagonal: ["d=a√2"] },
  },
  rectangle: {
    letters: { a: "length", b: "width", d: "diagonal", ...PLANE },
    rules: {
      area: ["A=a*b"],
      perimeter: ["P=2(a+b)"],
      diagonal: ["d=√(a^2+b^2)"],
    },
  },
  triangle: {
    letters: {
      a: "namedSide",
      b: "base",
      c: "namedSide",
      h: "perpendicularHeight",
      α: "namedAngle",
      β: "namedAngle",
      γ: "namedAngle",
      ...PLANE,
    },
    rules: {
      area: ["A=1/2*b*h", "A=1/2*a*b*sin(γ)"],
      perimeter: ["P=a+b+c"],
      sineRule: ["a/sin(α)=b/sin(β)=c/sin(γ)"],
      cosineRule: ["c^2=a^2+b^2-2*a*b*cos(γ)"],
    },
  },
  rightTriangle: {
    letters: {
      a: "opposite",
      b: "adjacent",
      c: "hypotenuse",
      α: "namedAngle",
      A: "area",
    },
    rules: {
      pythagoras: ["a^2+b^2=c^2"],
      area: ["A=1/2*a*b"],
      ratios: ["sin(α)=a/c", "cos(α)=b/c", "tan(α)=a/b"],
    },
  },
  parallelogram: {
    letters: {
      a: "slopingSide",
      b: "base",
      h: "perpendicularHeight",
      ...PLANE,
    },
    rules: { area: ["A=b*h"], perimeter: ["P=2(a+b)"] },
  },
  rhombus: { letters: DIAGONALS, rules: { area: ["A=1/2*p*q"] } },
  kite: { letters: DIAGONALS, rules: { area: ["A=1/2*p*q"] } },
  trapezium: {
    letters: {
      a: "parallelSide",
      b: "parallelSide",
      h: "perpendicularHeight",
      A: "area",
    },
    rules: { area: ["A=1/2*(a+b)*h"] },
  },
  regularPolygon: {
    letters: { a: "side", n: "sideCount", P: "perimeter", S: "angleSum" },
    rules: { perimeter: ["P=n*a"], angleSum: ["S=(n-2)*180°"] },
  },
  circle: {
    letters: { r: "radius", d: "diameter", A: "area", P: "circumference" },
    rules: { area: ["A=π*r^2"], circumference: ["P=2*π*r", "P=π*d"] },
  },
  sector: {
    letters: { r: "radius", θ: "centralAngle", L: "arcLength", A: "area" },
    rules: {
      inDegrees: ["A=θ/(360°)*π*r^2", "L=θ/(360°)*2*π*r"],
      inRadians: ["A=1/2*r^2*θ", "L=r*θ"],
    },
  },
};

export const SOLIDS = {
  cube: {
    letters: { a: "edge", d: "spaceDiagonal", ...SPACE },
    rules: {
      volume: ["V=a^3"],
      surfaceArea: ["S=6a^2"],
      spaceDiagonal: ["d=a√3"],
    },
  },
  cuboid: {
    letters: {
      a: "length",
      b: "width",
      c: "height",
      d: "spaceDiagonal",
      ...SPACE,
    },
    rules: {
      volume: ["V=a*b*c"],
      surfaceArea: ["S=2(a*b+a*c+b*c)"],
      spaceDiagonal: ["d=√(a^2+b^2+c^2)"],
    },
  },
  prism: {
    letters: { h: "height", G: "baseArea", P: "basePerimeter", ...SPACE },
    rules: { volume: ["V=G*h"], surfaceArea: ["S=2G+P*h"] },
  },
  cylinder: {
    letters: { r: "radius", h: "height", G: "baseArea", ...SPACE },
    rules: {
      volume: ["V=G*h", "V=π*r^2*h"],
      surfaceArea: ["S=2*π*r^2+2*π*r*h"],
    },
  },
  pyramid: {
    letters: {
      a: "baseEdge",
      h: "perpendicularHeight",
      l: "slantHeight",
      G: "baseArea",
      ...SPACE,
    },
    rules: { volume: ["V=1/3*G*h"], squarePyramidSurface: ["S=a^2+2*a*l"] },
  },
  cone: {
    letters: {
      r: "radius",
      h: "perpendicularHeight",
      l: "slantHeight",
      ...SPACE,
    },
    rules: {
      volume: ["V=1/3*π*r^2*h"],
      surfaceArea: ["S=π*r^2+π*r*l"],
      slantHeight: ["l=√(r^2+h^2)"],
    },
  },
  frustum: {
    letters: {
      R: "bottomRadius",
      r: "topRadius",
      h: "perpendicularHeight",
      l: "slantHeight",
      V: "volume",
      M: "curvedSurface",
    },
    rules: {
      volume: ["V=1/3*π*h*(R^2+R*r+r^2)"],
      curvedSurface: ["M=π*(R+r)*l"],
    },
  },
  sphere: {
    letters: { r: "radius", ...SPACE },
    rules: { volume: ["V=4/3*π*r^3"], surfaceArea: ["S=4*π*r^2"] },
  },
  hemisphere: {
    letters: { r: "radius", ...SPACE },
    rules: { volume: ["V=2/3*π*r^3"], hemisphereSurface: ["S=3*π*r^2"] },
  },
};

export const SHAPES = { ...FLAT_SHAPES, ...SOLIDS };

export const MODELS = { ...flat, ...solid };

/** The sine rule has three sides, so an equation's left side can be an equation. */
export const equationOf = (formula) =>
  formula
    .split("=")
    .map((side) => parse(side, { language: "neutral", angle: "rad" }).exact)
    .reduce((left, right) => Expr.node("equation", left, right));
