import { useMemo } from "react";
import { areComparable } from "../../../audio/points.js";
import { useSearch } from "../../../components/useSearch.js";
import { findCrossings, investigateAll, solveAll } from "./searches.js";

// After the window's own features, which the eye waits for.
const SETTLE_MS = 200;
const NONE = [];

/** The outcome of `search` for a request that is plain data, of which only the content counts. */
const useSettled = (search, asked) => {
  const text = asked && JSON.stringify(asked);
  const request = useMemo(() => text && JSON.parse(text), [text]);
  return useSearch(search, request, SETTLE_MS).outcome;
};

const exprOf = ({ expr }) => expr;

/**
 * What lies beyond the window: the `investigations` of all curves, the `outlook`
 * of `curve`, and the `inequalities` with their solutions.
 */
export const useWholeLine = (graph, curve, isResting) => {
  const { curves, options, from, to } = graph;
  const { allowDerivatives, angle } = options;
  const others = useMemo(
    () => curves.filter((other) => areComparable(curve, other)),
    [curves, curve],
  );
  const investigations = useSettled(
    investigateAll,
    !isResting &&
      curve && {
        inputs: curves.map(exprOf),
        options: { allowDerivatives, angle },
      },
  );
  const crossings = useSettled(
    findCrossings,
    !isResting && curve && { input: curve.expr, others: others.map(exprOf) },
  );
  const hasInequalities = graph.inequalities.length > 0;
  const solutions = useSettled(
    solveAll,
    !isResting &&
      hasInequalities && { inputs: graph.inequalities.map(exprOf), from, to },
  );

  const own = investigations?.[curves.indexOf(curve)];
  const outlook = useMemo(
    () =>
      own &&
      crossings && {
        ...own,
        crossings: crossings.flatMap((places, i) =>
          places.map((x) => ({ type: "intersection", x, other: others[i] })),
        ),
      },
    [own, crossings, others],
  );
  const inequalities = useMemo(
    () =>
      solutions?.map((it, i) => ({ ...graph.inequalities[i], ...it })) ?? NONE,
    [solutions, graph.inequalities],
  );
  const isSolving = hasInequalities && !solutions;
  return {
    investigations: investigations ?? NONE,
    outlook,
    inequalities,
    isSolving,
    isPending: isSolving || Boolean(curve && !outlook),
  };
};
