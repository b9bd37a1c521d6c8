// Floating-point sums and integrals of a function over a range, for drawing.

const FIRST_PANELS = 16;
const TOLERANCE = 1e-8;
const MAX_HALVINGS = 40;

const summation = (termAt, from, to) => {
  if (!Number.isSafeInteger(from) || !Number.isSafeInteger(to) || to < from - 1)
    return NaN;
  let total = 0;
  for (let k = from; k <= to && !Number.isNaN(total); k++) total += termAt(k);
  return total;
};

/** By Simpson's rule, halving until it settles. At a pole it never does. */
const integral = (heightAt, from, to) => {
  const step = (to - from) / (2 * FIRST_PANELS);
  const xs = [];
  for (let i = 0; i < 2 * FIRST_PANELS; i++) xs.push(from + i * step);
  xs.push(to);
  const ys = xs.map((x) => heightAt(x));
  // The median, because a sample next to a pole would excuse any error.
  const sizes = ys.map(Math.abs).sort((a, b) => a - b);
  const typical = Math.max(sizes[FIRST_PANELS], sizes[sizes.length - 3] / 1000);
  const allowed = TOLERANCE * Math.abs(to - from) * (typical || 1);

  const area = (a, b, left, middle, right, depth) => {
    const half = (a + b) / 2;
    const first = heightAt((a + half) / 2);
    const second = heightAt((half + b) / 2);
    const coarse = ((b - a) * (left + 4 * middle + right)) / 6;
    const fine =
      ((b - a) * (left + 4 * (first + second) + 2 * middle + right)) / 12;
    const error = fine - coarse;
    if (!Number.isFinite(error) || depth > MAX_HALVINGS) return NaN;
    if (Math.abs(error) <= allowed + TOLERANCE * Math.abs(fine))
      return fine + error / 15;
    const start = area(a, half, left, first, middle, depth + 1);
    return Number.isNaN(start)
      ? NaN
      : start + area(half, b, middle, second, right, depth + 1);
  };

  let total = 0;
  for (let i = 0; i < 2 * FIRST_PANELS && !Number.isNaN(total); i += 2)
    total += area(xs[i], xs[i + 2], ys[i], ys[i + 1], ys[i + 2], 0);
  return total;
};

export const OVER_RANGE = { summation, integral };
