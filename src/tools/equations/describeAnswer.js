import { isPlainNumber } from "../../components/maths/formsOf.js";
import { speakValue } from "../../components/maths/speakValue.js";
import { Expr } from "../../engine/index.js";
import { speakInterval } from "../../language/intervals.js";

const RELATIONS = {
  1: ["above", ">"],
  "0,1": ["atLeast", "≥"],
  "-1": ["below", "<"],
  "-1,0": ["atMost", "≤"],
  "-1,1": ["notEqual", "≠"],
  0: ["equal", "="],
};

/** "2 solutions", with whatever else the answer depends on. */
export const headingOf = (answer, { t, print }) => {
  const { verdict, solutions, unknown, unknowns, interval, unit } = answer;
  // In an interval, "every number" and "none" only speak of that interval.
  return [
    t(`equations.verdicts.${verdict}`, {
      count: solutions?.length,
      name: unknown,
    }),
    interval &&
      t("equations.within", {
        name: unknowns[0],
        from: print(interval.from),
        to: print(interval.to),
      }),
    unit && t(`equations.inUnit.${unit}`),
  ]
    .filter(Boolean)
    .join(" ");
};

/** The sentence under the answer, if it needs one. */
export const noteOf = (answer, t) => {
  const { verdict, rounded, roundedSolutions, roundedSet, isComplete } = answer;
  if (roundedSet) return t("equations.notes.roundedEnds");
  if ((rounded ?? roundedSolutions)?.length)
    return t(`equations.notes.${isComplete ? "allRounded" : "someRounded"}`);
  const hasNote = ["none", "all", "unlisted", "unsolved"].includes(verdict);
  return hasNote ? t(`equations.notes.${verdict}`) : "";
};

/** What the letters in a family stand for; empty for a lone solution. */
const freedomOf = ({ counter, free }, t) => {
  if (counter) return t("equations.counter", { name: counter });
  return free
    ? t("equations.free", { names: free.join(", "), count: free.length })
    : "";
};

const conditionOf = ({ expr, signs }) => {
  const [relation, sign] = RELATIONS[[...signs].sort()];
  return { expr, relation, sign };
};

const withDegreeSign = (expr) => {
  if (expr.type === "negate") return Expr.negate(withDegreeSign(expr.args[0]));
  return expr.type === "number" ? Expr.node("degrees", expr) : expr;
};

const outcomeOf = ({ exact, value }) =>
  exact ? { exact } : { approximately: value };

/**
 * The answer's alternatives. Each has the `rows` of an interval, or has `values`, a list of
 * `{ name, forms }`, with the `freedom` of its letters and its `conditions`.
 */
export const alternativesOf = (answer, { t, formsOf }) => {
  const { verdict, unknowns, prefersDecimal, angleLetters } = answer;
  const inUnitOf = (name, expr) =>
    angleLetters.includes(name) ? withDegreeSign(expr) : expr;

  // Only among radians is an angle written with its degree sign.
  const withUnit = (name, form) =>
    angleLetters.includes(name) && isPlainNumber(form.expr)
      ? { ...form, expr: withDegreeSign(form.expr), angle: "rad" }
      : form;

  const valueOf = (name, outcome) => ({
    name,
    forms: formsOf({ ...outcome, prefersDecimal }).map((form) =>
      withUnit(name, form),
    ),
  });

  const ofCoordinates = (coordinates) => ({
    values: Object.entries(coordinates).map(([name, coordinate]) =>
      valueOf(name, outcomeOf(coordinate)),
    ),
  });
  const lone = (coordinate) => ofCoordinates({ [unknowns[0]]: coordinate });

  // x ≈ 78.46 + 360k. A rounded period would drift, so that stays exact.
  const roundedWave = (name, { offset, period, counter }) => {
    const start = formsOf({ exact: offset }).find(
      ({ prefix }) => prefix === "≈",
    );
    if (!start || isPlainNumber(offset)) return [];
    const step = Expr.product([inUnitOf(name, period), Expr.variable(counter)]);
    return [
      {
        prefix: "≈",
        expr: Expr.sum([inUnitOf(name, start.expr), step]),
        angle: "rad",
      },
    ];
  };

  const ofFamily = (family) => ({
    values: Object.entries(family.values).map(([name, exact]) => {
      const { forms } = valueOf(name, { exact });
      const wave = family.period ? roundedWave(name, family) : [];
      return { name, forms: [...forms, ...wave] };
    }),
    freedom: freedomOf(
      answer.unknown ? { counter: family.counter } : family,
      t,
    ),
    conditions: (family.conditions ?? []).map(conditionOf),
  });

  /** One row for each form of the ends, which are outcomes. */
  const ofInterval = (from, to, closed) => {
    const ends = [from, to].map((end) =>
      end ? formsOf({ ...end, prefersDecimal }) : [],
    );
    const rowAt = (i) => {
      const [low, high] = ends.map((forms) => forms[i] ?? forms[0]);
      const rounded = [low, high].filter((form) => form?.prefix === "≈");
      return {
        ...closed,
        from: low?.expr,
        to: high?.expr,
        roundedEnds: rounded.map(({ expr }) => expr),
      };
    };
    const hasSecond = ends.some((forms) => forms.length > 1);
    return { rows: hasSecond ? [rowAt(0), rowAt(1)] : [rowAt(0)] };
  };

  const ofRoundedPiece = ({ from, to, includesFrom, includesTo }) =>
    from && from.value === to?.value
      ? lone(from)
      : ofInterval(from && outcomeOf(from), to && outcomeOf(to), {
          hasFrom: includesFrom,
          hasTo: includesTo,
        });

  if (answer.rounded) return answer.rounded.map(lone);
  if (answer.roundedSolutions)
    return answer.roundedSolutions.map(ofCoordinates);
  if (answer.roundedSet) return answer.roundedSet.map(ofRoundedPiece);
  if (!["some", "many", "holds", "forLetter"].includes(verdict)) return [];
  return [
    ...answer.solutions.map((values) => ofFamily({ values })),
    ...answer.families.map(ofFamily),
    ...answer.intervals.map(({ from, to, ...closed }) =>
      ofInterval(from && { exact: from }, to && { exact: to }, closed),
    ),
  ];
};

export const speakCondition = ({ expr, relation }, { t, speak }) =>
  t("equations.condition", {
    maths: speak(expr),
    relation: t(`maths.interval.${relation}`, { end: 0 }),
  });

/** The whole answer in words. `maths` is what useMaths gives, with `t`. */
export const speakAnswer = (answer, maths) => {
  const { t, speak } = maths;
  const speakRow = (row) => speakInterval(answer.unknowns[0], row, speak, t);
  const spoken = alternativesOf(answer, maths).map(
    ({ rows = [], values = [], freedom, conditions = [] }) =>
      [
        ...rows.map(speakRow),
        ...values.map((value) => speakValue(value, maths)),
        freedom,
        ...conditions.map((condition) => speakCondition(condition, maths)),
      ]
        .filter(Boolean)
        .join(", "),
  );
  const heading = headingOf(answer, { t, print: speak });
  if (spoken.length === 0) return heading;
  const list = `${heading}: ${spoken.join(`, ${t("equations.or")} `)}`;
  return [list, noteOf(answer, t)].filter(Boolean).join(". ");
};
