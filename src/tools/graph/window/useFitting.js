import isEqual from "lodash.isequal";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useSearch } from "../../../components/useSearch.js";
import { useSteady } from "../../../components/useSteady.js";
import { isWindowFree } from "../work.js";
import { findWindow } from "./findWindow.js";
import {
  edgesFor,
  readWindow,
  STANDARD_EDGES,
  TYPING_PAUSE_MS,
} from "./viewWindow.js";

const STANDARD = readWindow(STANDARD_EDGES).window;

const placesOf = ({ marked: { uprights, points } }) =>
  [...uprights, ...points].map(({ x, y }) => ({ x: x.value, y: y?.value }));

/**
 * `fitNow()` fits the window and then calls `onFitted(window)`. `fitAfterPause(name)`
 * is for typing in that line: it keeps the standard window where that will do,
 * and leaves alone one that the pupil has set.
 */
export const useFitting = (graph, work, setWork, onFitted) => {
  const [asked, setAsked] = useState();
  const isHalfTyped = graph.rows.some(
    ({ line, failure }) => failure && line.entry.name === asked?.name,
  );
  const text =
    asked &&
    JSON.stringify({
      inputs: isHalfTyped ? [] : graph.curves.map(({ expr }) => expr),
      inequalities: graph.rows.flatMap(({ line, inequality }) =>
        inequality && line.entry.visible ? inequality.expr : [],
      ),
      places: placesOf(graph),
      prefersStandard: !asked.isNow,
      standard: STANDARD,
    });
  const request = useMemo(
    () => asked && { ...JSON.parse(text), asked },
    [asked, text],
  );
  const delay = asked?.isNow ? 0 : TYPING_PAUSE_MS;
  const { outcome } = useSearch(findWindow, request, delay);

  const finish = useSteady((window) => {
    setAsked(undefined);
    if (!asked.isNow && (isHalfTyped || !isWindowFree(work))) return;
    const edges = edgesFor(window, work.edges);
    if (asked.isNow) {
      setWork({ edges, isWindowSet: true });
      onFitted(readWindow(edges).window);
    } else if (!isEqual(edges, work.edges))
      setWork({ edges, isWindowSet: false });
  });
  useEffect(() => {
    if (outcome) finish(outcome);
  }, [outcome, finish]);

  return {
    isPending: Boolean(asked),
    fitNow: useCallback(() => setAsked({ isNow: true }), []),
    fitAfterPause: (name) => isWindowFree(work) && setAsked({ name }),
  };
};
