// A span is the open interval { from, to } between two points, with whatever is
// known of it. A table is a row of touching spans, each with a `sign`: 1, −1,
// 0 (zero throughout) or undefined (not proven). Where two spans with a sign
// meet, the function is zero.
import { spend } from "../outcome.js";
import * as Point from "../points/point.js";

export const uniform = ({ from, to }, sign) => [{ from, to, sign }];

const lastOf = (list) => list[list.length - 1];

/** Cuts two rows over one interval at each other's points; `join` describes each part. */
export const overlay = (first, second, join) => {
  spend(2 * (first.length + second.length));
  const spans = [];
  let { from } = first[0];
  let i = 0;
  let j = 0;
  while (i < first.length) {
    const order = Point.compare(first[i].to, second[j].to);
    const { to } = order <= 0 ? first[i] : second[j];
    spans.push({ from, to, ...join(first[i], second[j]) });
    from = to;
    if (order <= 0) i++;
    if (order >= 0) j++;
  }
  return spans;
};

const times = (a, b) =>
  a === undefined || b === undefined ? undefined : a * b;

export const multiplyTables = (first, second) =>
  first[0].sign === 0 || second[0].sign === 0
    ? uniform({ from: first[0].from, to: lastOf(first).to }, 0)
    : overlay(first, second, (a, b) => ({ sign: times(a.sign, b.sign) }));

/** Adds spans to a table at a point that is not a zero. */
export const extend = (table, spans) => {
  const last = lastOf(table);
  const isSame = last !== undefined && last.sign === spans[0].sign;
  if (isSame) table[table.length - 1] = { ...last, to: spans[0].to };
  table.push(...spans.slice(isSame ? 1 : 0));
};

/** The spans into which ascending `points` cut a span. */
export const cutAt = (span, points) => {
  spend(points.length);
  const inner = points.filter(
    (point) =>
      Point.compare(point, span.from) > 0 && Point.compare(point, span.to) < 0,
  );
  return [span.from, ...inner].map((from, i) => ({
    from,
    to: inner[i] ?? span.to,
  }));
};

/** Joins neighbours for which `canJoin(left, right)` holds. */
export const joinSpans = (spans, canJoin) => {
  const joined = [];
  spans.forEach((span, i) => {
    if (i > 0 && canJoin(spans[i - 1], span)) lastOf(joined).to = span.to;
    else joined.push({ ...span });
  });
  return joined;
};
