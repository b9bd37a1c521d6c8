import { useMemo } from "react";
import { selectedOf } from "../../components/audioGraph/index.js";
import { useFeatures } from "../../components/plot/useFeatures.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { buildGraph } from "./lines/buildGraph.js";
import { readLines } from "./lines/readLines.js";
import { useWholeLine } from "./proofs/useWholeLine.js";
import { withProofs } from "./proofs/withProofs.js";
import { slidersFor } from "./sliders/sliders.js";
import { useIsSliding } from "./sliders/thumb.js";
import { readWindow } from "./window/viewWindow.js";

/** All that follows from the work and the `selected` key. A slider's move parses nothing again. */
export const useGraph = (work, selected) => {
  const { functions, points, sliders, edges, angle } = work;
  const { allowDerivatives } = useRestrictions();
  const read = useMemo(
    () => readLines({ functions, points, angle, allowDerivatives }),
    [functions, points, angle, allowDerivatives],
  );
  const graph = useMemo(() => {
    const used = slidersFor(read.letters, sliders);
    return { ...buildGraph(read, used), read, sliders: used };
  }, [read, sliders]);
  const { window, from, to } = useMemo(() => readWindow(edges), [edges]);
  const isSliding = useIsSliding();
  const { outcome, known } = useFeatures(
    isSliding ? [] : graph.curves.map(({ expr }) => expr),
    { from, to, angle },
  );
  const curves = useMemo(
    () => withProofs(graph.curves, known.curves),
    [graph.curves, known.curves],
  );
  const curve = selectedOf(curves, selected);
  const whole = useWholeLine({ ...graph, curves, from, to }, curve, isSliding);
  const marked = useMemo(
    () => ({
      uprights: graph.uprights,
      inequalities: whole.inequalities,
      points: graph.points.flatMap(({ mark }) => mark || []),
    }),
    [graph, whole.inequalities],
  );
  return {
    ...graph,
    ...whole,
    ...{ curves, window, marked },
    axes: curve?.axes ?? read.axes,
    analysis: outcome,
    features: known.features,
  };
};
