// Buttons that repeat, such as each function's Delete, share one key. It goes
// to the row that was focused or pressed last, or else to the first.
import { createContext, useContext, useState } from "react";

const RowContext = createContext(null);

const createRow = () => ({ usedAt: 0 });

let uses = 0;

export const markUsed = (row) => {
  row.usedAt = ++uses;
};

/** Makes the fields and buttons inside it one row. */
export const KeyRow = ({ children }) => {
  const [row] = useState(createRow);
  return <RowContext value={row}>{children}</RowContext>;
};

/** A control outside any KeyRow is a row by itself. */
export const useRow = () => {
  const [own] = useState(createRow);
  return useContext(RowContext) ?? own;
};
