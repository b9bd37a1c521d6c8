import { cross } from "d3-array";
import { useMemo } from "react";
import { isRestricted } from "../../../audio/pieces.js";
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

/** `curve`, and the pieces that may be played with it, each paired with every other. */
const pairsOf = (curves, curve) => {
  if (!curve) return NONE;
  const played = isRestricted(curve) ? curves.filter(isRestricted) : [curve];
  return cross(played, curves).filter((pair) => areComparable(...pair));
};

/**
 * What lies beyond the window: the `investigations` of all curves, the
 * `crossings` of `curve`, and the `inequalities` with their solutions.
 */
export const useWholeLine = (graph, curve, isResting) => {
  const { curves, options, from, to } = graph;
  const { allowDerivatives, angle } = options;
  const pairs = useMemo(() => pairsOf(curves, curve), [curves, curve]);
  const investigations = useSettled(
    investigateAll,
    !isResting &&
      curve && {
        inputs: curves.map(exprOf),
        options: { allowDerivatives, angle },
      },
  );
  const meetings = useSettled(
    findCrossings,
    !isResting && curve && { pairs: pairs.map((pair) => pair.map(exprOf)) },
  );
  const hasInequalities = graph.inequalities.length > 0;
  const solutions = useSettled(
    solveAll,
    !isResting &&
      hasInequalities && { inputs: graph.inequalities.map(exprOf), from, to },
  );

  const crossings = useMemo(
    () =>
      meetings &&
      pairs.map(([{ key }, other], i) => ({ key, other, ...meetings[i] })),
    [meetings, pairs],
  );
  const inequalities = useMemo(
    () =>
      solutions?.map((it, i) => ({ ...graph.inequalities[i], ...it })) ?? NONE,
    [solutions, graph.inequalities],
  );
  const isSolving = hasInequalities && !solutions;
  return {
    investigations: investigations ?? NONE,
    crossings,
    inequalities,
    isSolving,
    isPending: isSolving || Boolean(curve && !(investigations && crossings)),
  };
};
