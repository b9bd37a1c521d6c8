import * as fc from "fast-check";
import { Expr, Rational, toText } from "../../../engine/index.js";
import {
  addBranch,
  brokenLimit,
  copyAcrossLevel,
  editBranch,
  isChosen,
  pathsOf,
  removeBranch,
  repeatLevel,
} from "./editTree.js";
import { layOutTree } from "./layOutTree.js";
import { readProbability, sumOf, weighTree } from "./probabilities.js";

const EMPTY = { branches: [] };

const fork = (...probabilities) => ({
  branches: probabilities.map((probability, index) => ({
    label: "RBGY"[index],
    probability,
    branches: [],
  })),
});
const withBranches = (tree, place, labels) =>
  [...labels].reduce((grown, label) => addBranch(grown, place, label), tree);
const routesOf = (tree) =>
  pathsOf(tree).map(({ branches }) =>
    branches.map(({ label }) => label).join(""),
  );
const textOf = (value) => toText(Rational.toExpr(value));
const repeated = (tree, times) =>
  times === 0 ? tree : repeated(repeatLevel(tree, []), times - 1);

test("a menu with 2, 3 and 2 choices has 12 paths and no probabilities", () => {
  let tree = withBranches(EMPTY, [], "AB");
  tree = copyAcrossLevel(withBranches(tree, [0], "KLM"), [0]);
  tree = copyAcrossLevel(withBranches(tree, [1, 2], "XY"), [1, 2]);
  expect(new Set(routesOf(tree)).size).toBe(12);
  expect(weighTree(tree)).toEqual({});
});

test("two draws without replacement from 3 red and 2 blue", () => {
  const edits = [
    [[0, 0], "1/2"],
    [[0, 1], "1/2"],
    [[1, 0], "3/4"],
    [[1, 1], "1/4"],
  ];
  const tree = edits.reduce(
    (edited, [place, probability]) =>
      editBranch(edited, place, { probability }),
    repeatLevel(fork("3/5", "2/5"), []),
  );
  const probabilities = pathsOf(tree).map(weighTree(tree).probabilityOf);
  expect(routesOf(tree)).toEqual(["RR", "RB", "BR", "BB"]);
  expect(probabilities.map(textOf)).toEqual(["3/10", "3/10", "3/10", "1/10"]);
  expect(toText(sumOf(probabilities.slice(1, 3)).exact)).toBe("3/5");
});

test("branches must add up to exactly 1", () => {
  expect(weighTree(fork("1/2", "1/3"))).toEqual({
    fault: { place: [], sum: Rational.of(5, 6) },
  });
  expect(weighTree(fork("0.7", "0.2", "10%")).fault).toBeUndefined();
  expect(weighTree(fork("0.333", "0.333", "0.333")).fault).toBeDefined();
});

test("a missing probability deep in the tree gives no results", () => {
  const tree = withBranches(fork("1/2", "1/2"), [1], "X");
  expect(weighTree(tree)).toEqual({ fault: { place: [1] } });
});

test.each(["3/2", "-0.1"])("%s is no probability", (text) => {
  expect(readProbability(text)).toMatchObject({
    key: "counting.problems.notAProbability",
  });
});

test("a chosen path stays chosen when another is removed, and is not copied", () => {
  const tree = removeBranch(
    editBranch(fork("", "", ""), [2], { isChosen: true }),
    [0],
  );
  expect(pathsOf(tree).map(isChosen)).toEqual([false, true]);
  expect(pathsOf(repeatLevel(tree, [])).some(isChosen)).toBe(false);
});

test("limits the paths, levels and branches", () => {
  expect(brokenLimit(repeated(fork("", ""), 7))).toBeUndefined();
  expect(brokenLimit(repeated(fork("", ""), 8))).toBe("tooManyPaths");
  expect(brokenLimit(repeated(fork(""), 10))).toBe("tooManyLevels");
  expect(brokenLimit(withBranches(EMPTY, [], "x".repeat(31)))).toBe(
    "tooManyBranches",
  );
});

const anyBranches = (levels) =>
  fc
    .array(
      fc.record({
        weight: fc.integer({ min: 1, max: 50 }),
        label: fc.string({ minLength: 1, maxLength: 20 }),
        branches:
          levels > 1
            ? fc.oneof(fc.constant([]), anyBranches(levels - 1))
            : fc.constant([]),
      }),
      { minLength: 1, maxLength: 4 },
    )
    .map((branches) => {
      const total = branches.reduce((sum, { weight }) => sum + weight, 0);
      return branches.map(({ weight, ...branch }) => ({
        ...branch,
        probability: `${weight}/${total}`,
      }));
    });
const anyTree = anyBranches(4).map((branches) => ({ branches }));

test("the probabilities of all paths add up to 1", () => {
  fc.assert(
    fc.property(anyTree, (tree) => {
      const probabilities = pathsOf(tree).map(weighTree(tree).probabilityOf);
      expect(sumOf(probabilities)).toEqual({ exact: Expr.ONE });
    }),
    { seed: 1 },
  );
});

test("the texts of a drawing stay apart and inside it", () => {
  const fontSize = 14;
  const textsOf = ({ label, probability }) => ({ name: label, probability });
  fc.assert(
    fc.property(anyTree, (tree) => {
      const paths = pathsOf(tree).slice(0, 16);
      const { width, height, branches } = layOutTree({
        paths,
        textsOf,
        fontSize,
        leastWidth: 320,
      });
      const boxes = branches
        .flatMap(({ nameBox, probabilityBox }) => [nameBox, probabilityBox])
        .map((box) => ({
          ...box,
          right: box.left + box.width - 0.01,
          bottom: box.top + 1.3 * fontSize,
        }));
      const meet = (a, b) =>
        a !== b &&
        a.left < b.right &&
        b.left < a.right &&
        a.top < b.bottom &&
        b.top < a.bottom;
      const isOutside = (box) =>
        box.top < 0 || box.bottom > height || box.right > width;
      expect(
        boxes.filter(
          (box) => isOutside(box) || boxes.some((other) => meet(box, other)),
        ),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});
