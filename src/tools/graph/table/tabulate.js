import { evaluate, Expr } from "../../../engine/index.js";

const TABLE_ROWS = 7;

/** One page of exact values; page 0 begins at the table's start. */
export const tabulate = ({ curves, options }, table, page) => {
  const [start, step] = [table.start, table.step].map((text) =>
    evaluate(text, options),
  );
  if (!start.exact || !step.exact) return { start, step, rows: [] };
  const rows = Array.from({ length: TABLE_ROWS }, (_, row) => {
    const steps = Expr.integer(page * TABLE_ROWS + row);
    const x = evaluate(
      Expr.sum([start.exact, Expr.product([steps, step.exact])]),
      options,
    );
    const values = curves.map(({ input }) =>
      x.exact ? evaluate(Expr.substitute(input, { x: x.exact }), options) : x,
    );
    return { x, values };
  });
  const prefersDecimal = start.prefersDecimal || step.prefersDecimal;
  return { start, step, rows, prefersDecimal };
};
