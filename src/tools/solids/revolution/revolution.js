import {
  checkDomain,
  Expr,
  integratePolynomial,
  resolve,
} from "../../../engine/index.js";
import { problem, READING, sign, whenProven } from "../exactly.js";

const { difference, PI, power, product, TWO } = Expr;

export const readFormula = (text) =>
  resolve(text, { ...READING, variables: ["x"] });

/**
 * The volume π∫f² of the solid round the x-axis, from three Exprs. Gives
 * `{ volume }` (an outcome), `{ undefinedAt }`, or a failure.
 */
export const revolutionOf = ({ formula, from, to }) =>
  whenProven(() => {
    if (sign(difference(to, from)) <= 0) return problem("emptyInterval");

    // Squaring hides gaps: (√x)² would be integrated where √x does not exist.
    const domain = checkDomain(formula, { ...READING, from, to });
    if (domain.at) return { undefinedAt: domain.at };
    if (!domain.exact) return domain;

    return {
      volume: integratePolynomial(
        product([PI, power(formula, TWO)]),
        from,
        to,
        READING,
      ),
    };
  });
