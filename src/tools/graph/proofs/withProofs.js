import { bisector } from "d3-array";
import { compile } from "../../../engine/index.js";

const byEnd = bisector(({ to }) => to);

const followFormulas = (formulas, unproven) => {
  const parts = formulas.map(({ formula }) =>
    formula ? compile(formula) : () => NaN,
  );
  return (x) => {
    const index = byEnd.right(formulas, x);
    return formulas[index]?.from < x ? parts[index](x) : unproven(x);
  };
};

/** Lets each curve with a derivative follow the formulas that `findFeatures` proved for it. */
export const withProofs = (curves, provenCurves) =>
  curves.map((curve, index) => {
    const formulas = provenCurves[index]?.formulas;
    return formulas
      ? { ...curve, valueAt: followFormulas(formulas, curve.valueAt) }
      : curve;
  });
