// A tree is { branches }, and a branch { label, probability, branches }. A
// place in it is the list of branch numbers that leads there from the start.
import { max, sum } from "d3-array";

const MAX_PATHS = 500;
const MAX_LEVELS = 10;
const MAX_BRANCHES = 30;
export const MAX_LABEL = 20;

const isEnd = (point) => point.branches.length === 0;

const countEnds = (point) =>
  isEnd(point) ? 1 : sum(point.branches, countEnds);

const countLevels = (point) =>
  isEnd(point) ? 0 : 1 + max(point.branches, countLevels);

const widestFork = (point) =>
  Math.max(point.branches.length, ...point.branches.map(widestFork));

/** Names the limit that the tree breaks, if any. */
export const brokenLimit = (tree) => {
  if (countEnds(tree) > MAX_PATHS) return "tooManyPaths";
  if (countLevels(tree) > MAX_LEVELS) return "tooManyLevels";
  return widestFork(tree) > MAX_BRANCHES ? "tooManyBranches" : undefined;
};

/** The branches on the way to `place`, as far as it exists. */
export const branchesTo = (tree, [first, ...rest]) => {
  const branch = tree.branches[first];
  return branch ? [branch, ...branchesTo(branch, rest)] : [];
};

export const pointAt = (tree, place) => branchesTo(tree, place).at(-1) ?? tree;

const changeAt = (point, [first, ...rest], change) => {
  if (first === undefined) return change(point);
  const branches = point.branches.map((branch, index) =>
    index === first ? changeAt(branch, rest, change) : branch,
  );
  return { ...point, branches };
};

export const editBranch = (tree, place, patch) =>
  changeAt(tree, place, (branch) => ({ ...branch, ...patch }));

export const addBranch = (tree, place, label) =>
  changeAt(tree, place, (point) => ({
    ...point,
    branches: [...point.branches, { label, probability: "", branches: [] }],
  }));

export const removeBranch = (tree, place) =>
  changeAt(tree, place.slice(0, -1), (point) => ({
    ...point,
    branches: point.branches.filter((_, index) => index !== place.at(-1)),
  }));

/** Gives `branches` to each first point on a path for which `isTarget` holds. */
const graft = (point, branches, isTarget, level = 0) => ({
  ...point,
  branches: isTarget(point, level)
    ? branches
    : point.branches.map((branch) =>
        graft(branch, branches, isTarget, level + 1),
      ),
});

const unchosen = ({ label, probability, branches }) => ({
  label,
  probability,
  branches: branches.map(unchosen),
});

/** Adds a level: the branches at `place` again, at the end of every path. */
export const repeatLevel = (tree, place) => {
  const { branches } = pointAt(tree, place);
  return graft(
    tree,
    branches.map((branch) => unchosen({ ...branch, branches: [] })),
    isEnd,
  );
};

/** Gives every point on the level of `place` the branches that it has. */
export const copyAcrossLevel = (tree, place) =>
  graft(
    tree,
    pointAt(tree, place).branches.map(unchosen),
    (_, level) => level === place.length,
  );

export const keyOf = (place) => place.join(".");

/** Every path from the start to an end, top to bottom. */
export const pathsOf = (tree) => {
  const paths = [];
  const place = [];
  const branches = [];
  const walk = (point) =>
    point.branches.forEach((branch, index) => {
      place.push(index);
      branches.push(branch);
      if (isEnd(branch))
        paths.push({ place: place.slice(), branches: branches.slice() });
      else walk(branch);
      place.pop();
      branches.pop();
    });
  walk(tree);
  return paths;
};

/** A path is chosen by marking its last branch, so the choice follows edits. */
export const isChosen = (path) => path.branches.at(-1).isChosen === true;
