// Equations whose coefficients are irrational, with each such number taken for a letter.
import { dependsOn } from "../expr.js";
import { factorSparse } from "../symbolic/factorSparse.js";
import { createRing, kernelsOf, opaque, toFraction } from "../symbolic/ring.js";
import * as Sparse from "../symbolic/sparse.js";
import { writePolynomial } from "../symbolic/write.js";
import { zerosOfPolynomial } from "./oneKernel.js";
import { raiseBothSides } from "./radicals.js";

const FACTOR_STEPS = 50_000;

/** A + B√d, for polynomials A and B with rational coefficients. */
const zerosBySquaring = (search, ring, p) => {
  const [, number, ...others] = ring.kernels;
  const { type, args } = number?.expr ?? {};
  const isSquareRoot = type === "root" && args[1].text === "2" && args[0].text;
  if (!isSquareRoot || others.length) return undefined;
  const [high, low] = Sparse.termsIn(p, 1);
  if (high.power !== 1 || !low) return undefined;
  return raiseBothSides(search, ring, {
    a: low.coefficient,
    b: high.coefficient,
    power: toFraction(ring, args[0]),
    index: 2,
    signOfK: [],
  });
};

/** x³ − πx² − x + π then factors, and x³ + x − 3√2 can be squared. Undefined if neither helps. */
export const zerosWithIrrationals = (search, source, p) => {
  const ring = createRing([search.name], opaque, { keepsIrrationals: true });
  const { top } = toFraction(ring, writePolynomial(source, p));
  const factors = factorSparse(top, FACTOR_STEPS)
    .factors.map(({ polynomial }) => polynomial)
    .filter((factor) =>
      kernelsOf(ring, factor).some(({ expr }) => dependsOn(expr, search.name)),
    );
  return factors.length > 1
    ? factors.flatMap((factor) => zerosOfPolynomial(search, ring, factor))
    : zerosBySquaring(search, ring, top);
};
