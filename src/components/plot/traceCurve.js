// Lengths are in pixels.
const SAMPLE_SPACING = 4;
const FINEST_SPACING = 0.5;
const TOLERANCE = 0.25;
const MAX_HALVINGS = 52;
const JUMP_HALVINGS = 32;

// Off centre, so that samples miss the round numbers where formulas break.
const SPLIT = 0.4817;
const GOLDEN = 0.382;

const isDefined = (sample) => Number.isFinite(sample.py);

const splitBetween = (a, b) => a.x + (b.x - a.x) * SPLIT;

const distanceFromChord = (a, middle, b) =>
  Math.abs(a.py + (b.py - a.py) * SPLIT - middle.py);

/** -1 above the frame, 1 below it, 0 inside. */
const sideOf = ({ py }, { top, bottom }) =>
  py < top ? -1 : py > bottom ? 1 : 0;

/** Climbs the peak (or trough) that `start` stands on, however narrow it is. */
const findPeak = (view, before, start, after) => {
  const direction = Math.sign(start.py - before.py);
  let [left, best, right] = [before, start, after];
  const spread = () =>
    Math.max(Math.abs(best.py - left.py), Math.abs(best.py - right.py));
  const enough = Math.min(TOLERANCE, spread() / 4);
  for (let i = 0; i < MAX_HALVINGS && spread() > enough; i++) {
    if (sideOf(best, view) === direction) break;
    const isLeftWider = best.x - left.x > right.x - best.x;
    const far = isLeftWider ? left : right;
    const probe = view.sample(best.x + (far.x - best.x) * GOLDEN);
    if (!isDefined(probe)) return probe;
    if ((probe.py - best.py) * direction > 0) {
      if (isLeftWider) right = best;
      else left = best;
      best = probe;
    } else if (isLeftWider) left = probe;
    else right = probe;
  }
  return best;
};

/** The last sample on the way from `start` to where the curve is undefined. */
const findDomainEnd = (view, start, gap) => {
  let [inside, outsideX] = [start, gap.x];
  for (let i = 0; i < MAX_HALVINGS; i++) {
    const probe = view.sample((inside.x + outsideX) / 2);
    if (probe.x === outsideX) break;
    if (!isDefined(probe)) {
      outsideX = probe.x;
      continue;
    }
    // Going on past what can be seen would only draw rounding errors.
    const rise = probe.py - inside.py;
    const hasSettled =
      Math.abs(rise) < TOLERANCE / 10 ||
      sideOf(probe, view) === Math.sign(rise);
    if (hasSettled && Math.abs(probe.px - inside.px) < TOLERANCE) return probe;
    inside = probe;
  }
  return inside;
};

/**
 * The two sides of a jump between `a` and `b`, if there is one. A continuous
 * curve straightens when it is magnified, and a jump never does.
 */
const findJump = (view, a, b) => {
  let [left, right] = [a, b];
  for (let i = 0; i < JUMP_HALVINGS; i++) {
    const middle = view.sample(splitBetween(left, right));
    if (!isDefined(middle) || middle.x <= left.x || middle.x >= right.x) break;
    const allowed = Math.max(TOLERANCE, Math.abs(right.py - left.py) / 5);
    if (distanceFromChord(left, middle, right) < allowed) return undefined;
    if (Math.abs(middle.py - left.py) > Math.abs(right.py - middle.py))
      right = middle;
    else left = middle;
  }
  return Math.abs(right.py - left.py) > 1 ? [left, right] : undefined;
};

/** Extends the last of `lines`, which ends at `a`, as far as `b`. */
const connect = (view, lines, a, b) => {
  if (!isDefined(a) && !isDefined(b)) return;
  if (!isDefined(a)) {
    const start = findDomainEnd(view, b, a);
    lines.push([start]);
    if (start !== b) connect(view, lines, start, b);
    return;
  }
  if (!isDefined(b)) {
    const end = findDomainEnd(view, a, b);
    if (end !== a) connect(view, lines, a, end);
    return;
  }
  if (b.px - a.px < FINEST_SPACING) {
    const jump = findJump(view, a, b);
    if (jump) {
      lines[lines.length - 1].push(jump[0]);
      lines.push([jump[1]]);
    }
    lines[lines.length - 1].push(b);
    return;
  }
  const middle = view.sample(splitBetween(a, b));
  const side = sideOf(a, view);
  const isOutOfSight =
    side !== 0 && sideOf(middle, view) === side && sideOf(b, view) === side;
  const isUnsplittable = middle.x <= a.x || middle.x >= b.x;
  if (
    isOutOfSight ||
    isUnsplittable ||
    distanceFromChord(a, middle, b) < TOLERANCE
  ) {
    lines[lines.length - 1].push(b);
    return;
  }
  connect(view, lines, a, middle);
  connect(view, lines, middle, b);
};

const evenSamples = (view, from, to) => {
  const width = view.toX(to) - view.toX(from);
  const count = Math.max(2, Math.ceil(width / SAMPLE_SPACING));
  const samples = [view.sample(from)];
  for (let i = 0; i < count; i++)
    samples.push(view.sample(from + ((to - from) * (i + SPLIT)) / count));
  samples.push(view.sample(to));
  return samples;
};

const peaksOf = (view, samples) => {
  const peaks = [];
  for (let i = 1; i < samples.length - 1; i++) {
    const before = samples[i - 1];
    const here = samples[i];
    const after = samples[i + 1];
    if (Math.sign(here.py - before.py) * (after.py - here.py) < 0)
      peaks.push(findPeak(view, before, here, after));
  }
  return peaks;
};

/**
 * The unbroken lines of y = at(x), each a list of `{ px, py }`. The lines pass
 * the x-values in `through` and stop at those in `breaks`.
 */
export const traceCurve = (
  { at, through = [], breaks = [], from = -Infinity, to = Infinity },
  { window, toX, toY, top, bottom },
) => {
  const start = Math.max(from, window.xMin);
  const end = Math.min(to, window.xMax);
  if (!(start < end)) return [];
  const sample = (x) => ({ x, px: toX(x), py: toY(at(x)) });
  const view = { sample, toX, top, bottom };
  const isInView = (x) => x >= start && x <= end;
  const even = evenSamples(view, start, end);
  const samples = [
    ...even,
    ...peaksOf(view, even),
    ...through.filter(isInView).map(sample),
  ]
    .filter(({ x }) => !breaks.includes(x))
    .concat(breaks.filter(isInView).map((x) => ({ x, py: NaN })))
    .sort((a, b) => a.x - b.x);

  const lines = isDefined(samples[0]) ? [[samples[0]]] : [];
  for (let i = 1; i < samples.length; i++)
    connect(view, lines, samples[i - 1], samples[i]);
  return lines;
};
