// Restricted lines that lie side by side are the pieces of one graph.
import { pairs, sort } from "d3-array";
import { Expr } from "../engine/index.js";

export const isRestricted = ({ expr, order, isDiscrete }) =>
  !order &&
  !isDiscrete &&
  Expr.contains(expr, ({ type }) => type === "restriction");

/** The pieces in view, from left to right, of the graph that `curve` is part of. */
export const piecesOf = ({ curves, curve, analysis }) => {
  const spans = sort(
    curves.flatMap((piece, index) => {
      const domain = analysis.curves?.[index]?.domain;
      return isRestricted(piece) && domain?.length > 0
        ? { piece, from: domain[0].from.value, to: domain.at(-1).to.value }
        : [];
    }),
    ({ from }) => from,
  );
  const pieces = spans.map(({ piece }) => piece);
  const areApart = pairs(spans).every(([one, next]) => one.to <= next.from);
  return areApart && pieces.includes(curve) ? pieces : [curve];
};
