/**
 * Each id is also the tool's folder and route. `shortcut` opens it from Home.
 * `keptApart` names a large part of its work that is stored under a key of its own.
 * A new tool goes last, since a rules code counts on this order.
 */
export const TOOLS = [
  {
    id: "calculator",
    name: { en: "Calculator", nl: "Rekenmachine" },
    shortcut: "c",
    icon: "calculator-variant-outline",
    keptApart: "roll",
  },
  {
    id: "graph",
    name: { en: "Graph", nl: "Grafiek" },
    shortcut: "g",
    icon: "chart-bell-curve-cumulative",
  },
  {
    id: "equations",
    name: { en: "Equations", nl: "Vergelijkingen" },
    shortcut: "e",
    icon: "equal",
  },
  {
    id: "statistics",
    name: { en: "Statistics", nl: "Statistiek" },
    shortcut: "s",
    icon: "chart-histogram",
  },
  {
    id: "matrices",
    name: { en: "Matrices", nl: "Matrices" },
    shortcut: "m",
    icon: "matrix",
  },
  {
    id: "solids",
    name: { en: "Solid geometry", nl: "Ruimtemeetkunde" },
    shortcut: "r",
    icon: "cube-outline",
  },
  {
    id: "economics",
    name: { en: "Economics", nl: "Economie" },
    shortcut: "o",
    icon: "currency-eur",
  },
  {
    id: "counting",
    name: { en: "Counting", nl: "Telproblemen" },
    shortcut: "t",
    icon: "file-tree-outline",
  },
  {
    id: "algebra",
    name: { en: "Algebra", nl: "Algebra" },
    shortcut: "a",
    icon: "variable",
    isBeta: true,
  },
  {
    id: "formulas",
    name: { en: "Formula sheet", nl: "Formuleblad" },
    shortcut: "f",
    icon: "shape-outline",
    isBeta: true,
  },
];

export const TOOL_IDS = TOOLS.map(({ id }) => id);

const CORE_TOOL_IDS = ["calculator", "graph", "equations", "statistics"];

export const PACKAGES = [
  { id: "mathematics", toolIds: TOOL_IDS.filter((id) => id !== "economics") },
  { id: "science", toolIds: [...CORE_TOOL_IDS, "formulas"] },
  { id: "economics", toolIds: [...CORE_TOOL_IDS, "economics"] },
  { id: "all", toolIds: TOOL_IDS },
].map((entry) => ({ ...entry, nameKey: `packages.${entry.id}` }));
