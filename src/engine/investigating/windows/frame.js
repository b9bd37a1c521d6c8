// The places that show one curve well: its landmarks, and how it goes on
// beyond them. Floats may decide here, since any window is a true one.

const LEVEL_OFF = 0.04;
// A curve that levels off more slowly than an exponential is not followed as far.
const QUICK_HALVINGS = 5;
const SLOW_HALVINGS = 3.5;
const PERIODS = 2;
const DEFAULT_REACH = 5;
// A curve that grows is followed until it has risen this many times the height so far.
const GROWTH = 3;
const POLE_ROOM = 3.5;
const NEAR = 1.5;
const SHOWN_SHARE = 0.4;

export const spanOf = (values) => {
  const known = values.filter(Number.isFinite);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  return { low, high, size: known.length > 0 ? high - low : 0 };
};

/** About the least distance at which `isFar` starts to hold, or undefined. */
const firstDistance = (isFar) => {
  let far = 2 ** -40;
  while (!isFar(far)) {
    far *= 4;
    if (far > 1e15) return undefined;
  }
  let near = far / 4;
  for (let round = 0; round < 7; round++) {
    const between = (near + far) / 2;
    if (isFar(between)) far = between;
    else near = between;
  }
  return far;
};

/** How far beyond `start` a curve has come close to its asymptote. */
const distanceToLevel = (heightAt, line, start, side) => {
  const gapAt = (distance) => {
    const x = start + side * distance;
    return Math.abs(heightAt(x) - line.slope * x - line.intercept);
  };
  const within = (share) =>
    firstDistance((it) => gapAt(it) <= share * gapAt(0));
  const [halving, level] = [1 / 2, LEVEL_OFF].map(within);
  return level <= QUICK_HALVINGS * halving
    ? level
    : halving && SLOW_HALVINGS * halving;
};

/** Beside a pole, the distance at which the curve is as far from the `line`. */
const reachOfPole = (heightAt, x, side, line) =>
  firstDistance(
    (it) => Math.abs(heightAt(x + side * it) - (line?.intercept ?? 0)) <= it,
  );

/** The places on one `side` (−1 or 1) of the outermost of `places`. */
const beyond = ({ heightAt, ends }, places, side) => {
  const across = spanOf(places.map(({ x }) => x));
  const start = side < 0 ? across.low : across.high;
  const [line, opposite] = side < 0 ? ends : [...ends].reverse();
  const at = (distance) => {
    const x = start + side * distance;
    return { x, y: heightAt(x) };
  };
  const fallback = Math.max(across.size, Math.abs(start) / 2, DEFAULT_REACH);
  const atStart = places.filter(({ x }) => x === start).map(({ y }) => y);
  if (atStart.includes(undefined))
    return at(
      across.size || 4 * (reachOfPole(heightAt, start, side, line) ?? 1),
    );
  if (line) {
    const distance = distanceToLevel(heightAt, line, start, side) ?? fallback;
    // Growth starts from its asymptote, and what comes before matters less.
    return at(side < 0 && !opposite ? distance / 4 : distance);
  }

  const levels = ends.map((end) => (end?.slope === 0 ? end.intercept : NaN));
  const heights = spanOf([...places.map(({ y }) => y), ...levels]);
  const [first] = atStart;
  const isGrowth = Boolean(opposite) && side > 0;
  const rise = heights.size
    ? heights.size * (isGrowth ? GROWTH : 1)
    : GROWTH * Math.abs(first);
  const distance =
    rise && firstDistance((it) => Math.abs(at(it).y - first) >= rise);
  const { x, y } = at(
    distance && across.size && !opposite
      ? Math.min(distance, GROWTH * across.size)
      : distance || fallback,
  );
  const isCut = heights.size && !isGrowth;
  const shown = Math.min(SHOWN_SHARE * Math.abs(y - first), heights.size);
  return { x, y: isCut ? first + Math.sign(y - first) * shown : y };
};

/** Heights on both sides of each pole, part of the way to the next place. */
const besidePoles = (heightAt, places) => {
  const { low, high, size } = spanOf(places.map(({ y }) => y));
  const heights = places
    .filter(({ y }) => y === undefined)
    .flatMap(({ x }) => {
      const room = spanOf(places.map((it) => Math.abs(it.x - x) || NaN)).low;
      return [-1, 1].map((side) => heightAt(x + (side * room) / POLE_ROOM));
    });
  // A steep branch is cut off, but never all of them.
  const nearest = spanOf(heights.map((y) => Math.max(low - y, y - high))).low;
  const spare = size ? Math.max(GROWTH * size, nearest) : Infinity;
  return heights.map((y) => ({
    y: Math.min(Math.max(y, low - spare), high + spare),
  }));
};

const withSurroundings = (curve, places) => {
  const { heightAt, ends, period, isEndless, isStraight } = curve;
  const further =
    period || isEndless || isStraight
      ? []
      : [-1, 1]
          .map((side) => beyond(curve, places, side))
          .filter(({ y }) => Number.isFinite(y));
  const all = [...places, ...further];
  const levels = ends
    .filter((line) => line?.slope === 0)
    .map(({ intercept }) => ({ y: intercept }));
  return [...all, ...besidePoles(heightAt, all), ...levels];
};

/** The places { x, y } to show of an outlined curve; either may be missing. */
export const placesOf = (curve) => {
  const { heightAt, landmarks, period, isStraight } = curve;
  const origin = landmarks.find(({ x, y }) => x === 0 && y === 0) ?? {
    x: 0,
    y: heightAt(0),
  };
  if (period)
    return [
      ...withSurroundings(curve, [...landmarks, origin]),
      { x: PERIODS * period },
    ];
  const hasIntercept = Number.isFinite(origin.y);
  if (landmarks.length === 0 && !hasIntercept) return [];
  if (landmarks.length > 0 && !(isStraight && hasIntercept)) {
    const places = withSurroundings(curve, landmarks);
    const { low, high, size } = spanOf(places.map(({ x }) => x));
    const isNear = Math.max(low, -high) <= NEAR * size;
    if (!isNear) return places;
    if (!hasIntercept) return [...places, { x: 0 }];
  }
  return withSurroundings(curve, [...landmarks, origin]);
};
