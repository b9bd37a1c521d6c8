import { initialWork } from "../../src/tools/matrices/work.js";

const matrixOf = (text) => {
  const typed = text.split("; ").map((row) => row.split(" "));
  return {
    rows: typed.length,
    cols: typed[0].length,
    cells: initialWork.A.cells.map((row, i) =>
      row.map((_, j) => typed[i]?.[j] ?? ""),
    ),
  };
};

/** Options for openApp that start Matrices with `A` and `B`, written "1 2; 3 4". */
export const matricesWith = ({ A, B, ...work } = {}) => ({
  path: "/matrices",
  drafts: {
    matrices: {
      ...initialWork,
      ...work,
      ...(A && { A: matrixOf(A) }),
      ...(B && { B: matrixOf(B) }),
    },
  },
});
