// The engine's folders from the bottom up; docs/engine.md says what each holds.
const LAYERS = [
  "trees",
  "notation",
  "numbers",
  "polynomials",
  "domains",
  "points",
  "reading",
  "symbolic",
  "zeros",
  "signs",
  "algebra",
  "integrating",
  "features",
  "solving",
  "calculating",
  "derivatives",
  "investigating",
];

const SHARED_FILES = ["outcome.js", "budget.js", "expr.js"];

const pathOf = (name) => `src/engine/${name}`;

/** Zones for ESLint's import/no-restricted-paths. Tests may use any layer. */
module.exports = [
  { target: SHARED_FILES.map(pathOf), above: LAYERS },
  ...LAYERS.map((layer, index) => ({
    target: pathOf(`${layer}/{,!(testing)/,!(testing)/*/}!(*.test).js`),
    above: LAYERS.slice(index + 1),
  })),
].map(({ target, above }) => ({
  target,
  from: [...above, "index.js"].map(pathOf),
  message: "Imports point down the layers in docs/engine.md.",
}));
