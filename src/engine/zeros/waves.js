import * as Expr from "../expr.js";
import * as Value from "../numbers/value.js";
import * as Polynomial from "../polynomials/polynomial.js";
import {
  QUARTER_TURN,
  ratioValue,
  rationalRatio,
} from "../polynomials/values.js";
import { factorSparse } from "../symbolic/factorSparse.js";
import * as Fraction from "../symbolic/fraction.js";
import { reduceBy } from "../symbolic/relations.js";
import { fromKernel, kernelsOf } from "../symbolic/ring.js";
import * as Sparse from "../symbolic/sparse.js";
import {
  isLinearInWaves,
  linearise,
  splitPhases,
  waveKernel,
  wavesIn,
} from "../symbolic/waves.js";
import { writeFraction } from "../symbolic/write.js";
import { commonUnit } from "./exponentials.js";
import { UNKNOWN } from "./pieces.js";
import { raiseBothSides } from "./radicals.js";

const HALF = ratioValue(1, 2);

/** sin A ± sin B is a product of waves of the half sum and the half difference. */
const zerosOfTwoWaves = (search, ring, p) => {
  const kernels = kernelsOf(ring, p);
  if (p.length !== 2 || kernels.length !== 2) return undefined;
  const ratio = rationalRatio(p[0].coefficient, p[1].coefficient);
  if (ratio?.denominator !== 1 || Math.abs(Number(ratio.numerator)) !== 1)
    return undefined;
  const [a, b] = kernels.map(({ type, argument }) =>
    type === "sin"
      ? argument
      : Fraction.add(argument, Fraction.constant(QUARTER_TURN)),
  );
  const other = ratio.numerator > 0 ? b : Fraction.negate(b);
  const halfWave = (type, combine) =>
    Expr.node(
      type,
      writeFraction(ring, Fraction.scale(combine(a, other), HALF)),
    );
  return search.preimage(
    Expr.product([
      halfWave("sin", Fraction.add),
      halfWave("cos", Fraction.subtract),
    ]),
    Value.ZERO,
  );
};

/** cos nθ, and sin nθ / sin θ, as integer polynomials in cos θ. */
const chebyshev = (type, times) => {
  let [before, current] = type === "cos" ? [[1], [0, 1]] : [[], [1]];
  for (let n = 1; n < times; n++)
    [before, current] = [
      current,
      Polynomial.subtract(Polynomial.multiply([0, 2], current), before),
    ];
  return current;
};

const oneMinusSquare = (index) =>
  Fraction.subtract(Fraction.ONE, fromKernel(index, 2));

/** A linear `p` as A + B·sin θ in cos θ, or in sin θ alone where it can be. */
const inOneAngle = (ring, p) => {
  const waves = wavesIn(ring, p);
  const common = commonUnit(waves.map((i) => ring.kernels[i].argument));
  if (!common) return undefined;
  const [sine, cosine] = ["sin", "cos"].map((type) =>
    waveKernel(ring, type, common.unit),
  );
  const multipleOf = (index) => {
    const { type } = ring.kernels[index];
    const start = Sparse.withPower([], sine, type === "sin" ? 1 : 0);
    return Sparse.collect(
      chebyshev(type, common.multiples[waves.indexOf(index)]).map(
        (c, power) => ({
          powers: Sparse.withPower(start, cosine, power),
          coefficient: ratioValue(c),
        }),
      ),
    );
  };
  const expanded = Sparse.proven(
    Sparse.collect(
      p.flatMap((term) => {
        const [index] = wavesIn(ring, [term]);
        if (index === undefined) return [term];
        const rest = {
          ...term,
          powers: Sparse.withPower(term.powers, index, 0),
        };
        return Sparse.multiply(multipleOf(index), [rest]);
      }),
    ),
  );
  const isEven = expanded.every((it) => Sparse.powerIn(it, cosine) % 2 === 0);
  const hasSine = Sparse.degreeIn(expanded, sine) > 0;
  const relation = { period: 2, value: oneMinusSquare(sine) };
  return {
    polynomial:
      isEven && hasSine ? reduceBy(expanded, cosine, relation).top : expanded,
    sine,
    cosine,
  };
};

/** One irreducible A + B·sin θ, with A and B in cos θ. */
const zerosOfPair = (search, ring, p, { sine, cosine }) => {
  const kernels = Sparse.kernelsIn(p);
  if (kernels.length === 1 || wavesIn(ring, p).length === 0)
    return search.zerosIn(ring, p);
  if (kernels.some((index) => index !== sine && index !== cosine))
    return [UNKNOWN];
  const [b, a] = Sparse.termsIn(p, sine).map((it) => it.coefficient);
  const { expr } = ring.kernels[sine];
  if (p.every((term) => Sparse.totalDegree(term) === 1))
    return search.preimage(
      Expr.node("tan", expr.args[0]),
      Value.negate(Value.divide(a[0].coefficient, b[0].coefficient)),
    );
  const power = oneMinusSquare(cosine);
  return raiseBothSides(search, ring, {
    a,
    b,
    power,
    index: 2,
    signOfK: [expr],
  });
};

const zerosOfLinear = (search, ring, p) => {
  const waveCount = wavesIn(ring, p).length;
  const kernelCount = Sparse.kernelsIn(p).length;
  if (waveCount === 0 || kernelCount === 1 || !isLinearInWaves(ring, p))
    return search.zerosIn(ring, p);
  const isPure = waveCount === kernelCount;
  const product = isPure && zerosOfTwoWaves(search, ring, p);
  if (product) return product;
  const pair = inOneAngle(ring, p);
  return (
    pair &&
    factorSparse(pair.polynomial).factors.flatMap(({ polynomial }) =>
      zerosOfPair(search, ring, polynomial, pair),
    )
  );
};

export const zerosWithWaves = (search, ring, p) => {
  const linear = Sparse.proven(linearise(ring, p).top);
  return (
    zerosOfLinear(search, ring, linear) ??
    zerosOfLinear(
      search,
      ring,
      Sparse.proven(splitPhases(ring, linear).top),
    ) ?? [UNKNOWN]
  );
};
