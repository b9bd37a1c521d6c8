import { Expr } from "../../engine/index.js";
import { speakInterval } from "../../language/intervals.js";

export const headingOf = ({ verdict, solutions }, t) =>
  t(`equations.verdicts.${verdict}`, { count: solutions?.length });

/** What the letters in a family stand for; empty for a lone solution. */
export const freedomOf = ({ counter, free }, t) => {
  if (counter) return t("equations.counter", { name: counter });
  return free
    ? t("equations.free", { names: free.join(", "), count: free.length })
    : "";
};

/** The answer's alternatives: { values }, perhaps with free letters, or { interval }. */
export const alternativesOf = ({ verdict, solutions, families, intervals }) =>
  verdict === "some" || verdict === "many"
    ? [
        ...solutions.map((values) => ({ values })),
        ...families,
        ...intervals.map((interval) => ({ interval })),
      ]
    : [];

/** The whole answer in words; `speak` reads a tree aloud. */
export const speakAnswer = (answer, speak, t) => {
  const spoken = alternativesOf(answer).map(
    ({ interval, values, ...family }) => {
      if (interval)
        return speakInterval(answer.unknowns[0], interval, speak, t);
      return [
        ...Object.entries(values).map(([name, expr]) =>
          speak(Expr.node("equation", Expr.variable(name), expr)),
        ),
        freedomOf(family, t),
      ]
        .filter(Boolean)
        .join(", ");
    },
  );
  return [headingOf(answer, t), spoken.join(`, ${t("equations.or")} `)]
    .filter(Boolean)
    .join(": ");
};
