/**
 * Each id is also the tool's route and the key of its name. `keptApart` names
 * a large part of the tool's work that is stored under a key of its own.
 */
export const TOOLS = [
  { id: "calculator", icon: "calculator-variant-outline", keptApart: "roll" },
  { id: "graph", icon: "chart-bell-curve-cumulative" },
  { id: "equations", icon: "equal" },
  { id: "statistics", icon: "chart-histogram" },
  { id: "matrices", icon: "matrix" },
  { id: "solids", icon: "cube-outline" },
  { id: "economics", icon: "currency-eur" },
  { id: "counting", icon: "file-tree-outline" },
  { id: "algebra", icon: "variable", isBeta: true },
  { id: "formulas", icon: "shape-outline", isBeta: true },
];

export const TOOL_IDS = TOOLS.map(({ id }) => id);

const CORE_TOOL_IDS = ["calculator", "graph", "equations", "statistics"];

export const PACKAGES = [
  { id: "mathematics", toolIds: TOOL_IDS.filter((id) => id !== "economics") },
  { id: "science", toolIds: [...CORE_TOOL_IDS, "formulas"] },
  { id: "economics", toolIds: [...CORE_TOOL_IDS, "economics"] },
  { id: "all", toolIds: TOOL_IDS },
].map((entry) => ({ ...entry, nameKey: `packages.${entry.id}` }));
