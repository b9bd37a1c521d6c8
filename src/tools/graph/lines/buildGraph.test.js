import { toText } from "../../../engine/index.js";
import { tabulate } from "../table/tabulate.js";
import { graphOf } from "../testing/graphOf.js";
import { blankFunction, initialWork } from "../work.js";
import { readLines } from "./readLines.js";

const failuresOf = (graph) =>
  graph.rows.map(
    ({ failure }) =>
      failure &&
      (failure.key?.split(".").at(-1) ?? failure.reason ?? failure.error),
  );

const keysOf = (graph) => graph.curves.map(({ key }) => key);

const tableOf = (graph, table, page = 0) =>
  tabulate(graph, table, page).rows.map(({ x, values }) =>
    [x, ...values].map(({ exact, error }) => error ?? toText(exact)).join(" "),
  );

describe("lines", () => {
  test.each(["2x+1", "y=2x+1", " y = 2x+1", "f(x)=2x+1", "f(t) = 2t+1"])(
    "%s is a line through (3, 7)",
    (text) => {
      const { curves, letters } = graphOf([text]);
      expect(curves[0].valueAt(3)).toBe(7);
      expect(letters).toEqual([]);
    },
  );

  test("use each other, above or below, under a typed name too", () => {
    const { curves } = graphOf(["k(x-1)+g(x)", "x^2", "k(x)=10x"]);
    expect(curves[0].valueAt(3)).toBe(29);
  });

  test("a circle is an error on its own lines only", () => {
    const graph = graphOf(["g(x)+1", "f(x)", "x"]);
    expect(failuresOf(graph)).toEqual(["circular", "circular", undefined]);
    expect(keysOf(graph)).toEqual(["h"]);
  });

  test.each([
    ["xy=x", "isolateY"],
    ["x^2=4", "twoSides"],
    ["sinx=0.5", "twoSides"],
    ["logy=x", "isolateY"],
    ["kosten=5+2*uren", "oneLetter"],
    ["y<2x", "region"],
    ["P=2P", "notAFunction"],
    ["x {y>0}", "notAFunction"],
    ["x^2+y^2=25", "isolateY"],
    ["y=2y+x", "notAFunction"],
    ["g(t)=t+x", "notAFunction"],
    ["f(x)=x", "nameTaken"],
    ["2h(x)", "unknownFunction"],
    ["1/0", "divisionByZero"],
  ])("%s is refused as %s", (text, reason) => {
    expect(failuresOf(graphOf(["x", text]))).toEqual([undefined, reason]);
  });

  test("a line that uses a faulty one says so", () => {
    expect(failuresOf(graphOf(["x+", "f(x)"]))[1]).toBe("faultyDefinition");
  });

  test("both readings of an ambiguous line keep its heading", () => {
    const [{ failure }] = graphOf(["y=1/2x"]).rows;
    expect(failure.readings).toHaveLength(2);
    for (const reading of failure.readings) expect(reading).toMatch(/^y=\(?1/);
  });

  test("a hidden line is not drawn but can still be used", () => {
    const graph = graphOf([
      { expr: "x", visible: false, showD1: true },
      "2f(x)",
    ]);
    expect(keysOf(graph)).toEqual(["g"]);
  });

  test("f(2) is a value and y = f(2) is a line", () => {
    const graph = graphOf(["√x", "f(8)", "y=f(8)"]);
    expect(toText(graph.rows[1].value.exact)).toBe("2√2");
    expect(keysOf(graph)).toEqual(["f", "h"]);
  });

  test("a formula too large to draw is refused, and so is such a derivative", () => {
    const graph = graphOf([
      { expr: `${"sin(".repeat(60)}x`, showD2: true },
      "x*".repeat(4000) + "x",
    ]);
    expect(keysOf(graph)).toEqual(["f"]);
    expect(graph.rows[0].derivatives[0].failure.key).toBe(
      "graph.errors.cannotDraw",
    );
    expect(failuresOf(graph)[1]).toBe("cannotDraw");
  });

  test("degrees reach the drawing", () => {
    const { curves } = graphOf(["sin(x)"], { angle: "deg" });
    expect(curves[0].valueAt(30)).toBeCloseTo(0.5);
  });
});

describe("lines as written in class", () => {
  test.each([
    ["y=20t-5t^2", "f", "t", "y", 15],
    ["h=20t−5t²", "h", "t", "h", 15],
    ["E(v)=0.5v²", "E", "v", "E", 4.5],
    ["TK=2q+5", "TK", "q", "TK", 11],
    ["cost=5+2n", "cost", "n", "cost", 11],
    ["money=4x", "money", "x", "money", 12],
    ["pH=14-c", "pH", "c", "pH", 11],
    ["A=x²", "A", "x", "A", 9],
    ["2x+3y=12", "f", "x", "y", 2],
    ["x=2y+1", "f", "x", "y", 1],
    ["(y-1)/2=-x", "f", "x", "y", -5],
    ["xy=12", "f", "x", "y", 4],
    ["h=20t−5t² {0≤t≤4}", "h", "t", "h", 15],
  ])(
    "%s is the curve %s, with %s across and %s up",
    (text, name, x, y, at3) => {
      const { curves, letters } = graphOf([text]);
      expect(curves).toMatchObject([{ name, axes: { x, y } }]);
      expect([curves[0].valueAt(3), letters]).toEqual([at3, []]);
    },
  );

  test.each([
    [["y=a"], ["a"]],
    [["y=2a+b"], ["a", "b"]],
    [["ax", "y=2a"], ["a"]],
    [["x^2", "f'(a)"], ["a"]],
    [["h=vt-5t^2"], ["v"]],
    [["h=5t", "h'(t)", "y=t"], []],
  ])("%j has the sliders %j", (lines, letters) =>
    expect(graphOf(lines).letters).toEqual(letters),
  );

  test("a quantity is used by its bare name, but the g of a formula is no line", () => {
    const { curves, letters } = graphOf(["TO=20q", "TK=5q+9E1", "W=TO-TK"]);
    expect(curves[2]).toMatchObject({ name: "W", axes: { x: "q", y: "W" } });
    expect([curves[2].valueAt(10), letters]).toEqual([60, []]);
    expect(failuresOf(graphOf(["h=0.5*g*t^2", "t"]))[0]).toBe("needsBrackets");
  });

  test("a stored line keeps its slider", () => {
    const functions = [{ ...blankFunction([]), expr: "y=20t-5t^2" }];
    expect(readLines({ ...initialWork, functions }).letters).toEqual(["t"]);
  });

  test.each([
    [["x=3"], 3],
    [["2x+1=6"], 2.5],
    [["h=5t", "t=2"], 2],
    [["2x+(b-1)y=8"], 4],
  ])("%j ends in an upright line at %d", (lines, x) =>
    expect(graphOf(lines).uprights).toMatchObject([{ x: { value: x } }]),
  );

  test("a level shares its letter with the curve, but not with a slider", () => {
    const { curves } = graphOf(["h=15", "h=20t-5t^2"]);
    expect(curves.map(({ name, axes }) => name + axes.x + axes.y)).toEqual([
      "fth",
      "hth",
    ]);
    expect(failuresOf(graphOf(["ax", "a=3"]))).toEqual([undefined, "isSlider"]);
  });

  test("two restricted lines make one graph, which has no values outside them", () => {
    const graph = graphOf(["s=5t {0≤t<2}", "s=10 {2≤t≤4}", "s(3)"]);
    expect(tableOf(graph, { start: "1", step: "1" }).slice(0, 2)).toEqual([
      "1 5 domain",
      "2 domain 10",
    ]);
    expect(graph.rows[2].value.error).toBe("domain");
  });

  test.each([
    ["binompdf(10,0.5,x)", true],
    ["x!", true],
    ["floor(x)!", false],
    ["binompdf(10,x,3)", false],
  ])("%s has dots: %s", (text, isDiscrete) =>
    expect(graphOf([text]).curves).toMatchObject([{ isDiscrete }]),
  );
});

describe("letters", () => {
  test("become sliders, h and g included", () => {
    expect(graphOf(["a(x-h)^2+g*log(x)"]).letters).toEqual(["a", "h", "g"]);
  });

  test("are exact in values and points", () => {
    const graph = graphOf(["ax^2"], {
      sliders: [{ name: "a", min: 0, max: 1, step: 0.1, value: 0.1 + 0.2 }],
      points: [{ name: "A", x: "a", y: "f(a)" }],
    });
    expect(toText(graph.points[0].y.exact)).toBe("27/1000");
    expect(graph.points[0].mark).toMatchObject({
      x: { value: 0.3 },
      y: { value: 0.027 },
    });
  });
});

describe("derivatives", () => {
  test("are drawn from the menu or typed, each in its own line style", () => {
    const { curves } = graphOf([
      { expr: "x^3", showD1: true, showD2: true },
      { expr: "f''(x)", showD1: true },
    ]);
    expect(curves.map(({ valueAt }) => valueAt(2))).toEqual([8, 12, 12, 12, 6]);
    const styles = curves.map(({ look }) => `${look.dash} ${look.isThin}`);
    expect(new Set(styles).size).toBe(curves.length);
  });

  test("have no route when they are off", () => {
    const graph = graphOf(
      [
        { expr: "x^3", showD1: true, showD2: true },
        "f′(x)",
        "f''(2)",
        "g(x)+1",
      ],
      { allowDerivatives: false, points: [{ name: "A", x: "1", y: "f'(1)" }] },
    );
    expect(keysOf(graph)).toEqual(["f"]);
    expect(
      graph.rows
        .map(({ value, derivatives }) => value ?? derivatives)
        .filter(Boolean),
    ).toEqual([]);
    expect(failuresOf(graph).slice(1)).toEqual([
      "notAllowed",
      "notAllowed",
      "faultyDefinition",
    ]);
    expect(graph.points[0].y.error).toBe("notAllowed");
    expect(tableOf(graph, { start: "2", step: "1" })[0]).toBe("2 8");
    expect(tabulate(graph, { start: "f'(2)", step: "1" }, 0).start.error).toBe(
      "notAllowed",
    );
  });
});

describe("the table", () => {
  test("is exact, and goes on in both directions", () => {
    const graph = graphOf(["sin(x)"]);
    const table = { start: "0", step: "π/6" };
    expect(tableOf(graph, table).slice(1, 3)).toEqual(["π/6 1/2", "π/3 √3/2"]);
    expect(tableOf(graph, table, 1)[0]).toBe("7π/6 -1/2");
    expect(tableOf(graph, table, -1).at(-1)).toBe("-π/6 -1/2");
  });

  test("tells an undefined function from a missing derivative", () => {
    const graph = graphOf(["(x^2-1)/(x-1)", { expr: "|x-1|", showD1: true }]);
    expect(tableOf(graph, { start: "1", step: "1" }).slice(0, 2)).toEqual([
      "1 divisionByZero 0 doesNotExist",
      "2 3 1 1",
    ]);
  });
});
