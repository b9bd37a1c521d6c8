// A stop is somewhere that the caret can be: before item `index` of `place`, at
// `offset` in the text. `owner` is the item that has this place, and `outer` the
// stop just before that item.

const collect = (place, owner, outer, stops) => {
  const depth = outer ? outer.depth + 1 : 0;
  for (let index = 0; index <= place.items.length; index++) {
    const item = place.items[index];
    const offset = item?.start ?? place.end;
    const stop = { place, owner, outer, depth, index, offset };
    stops.push(stop);
    for (const inner of item?.places ?? []) collect(inner, item, stop, stops);
  }
  return stops;
};

const known = new WeakMap();

/** Every stop of an outline, in the order of the text. */
export const stopsOf = (outline) => {
  if (!known.has(outline))
    known.set(outline, collect(outline, undefined, undefined, []));
  return known.get(outline);
};

export const stopIn = (outline, place, index = place.items.length) =>
  stopsOf(outline).find((stop) => stop.place === place && stop.index === index);

/**
 * Where the caret of `line` is. After the 3 of 1/3 it is still in the
 * denominator, unless it `hasMoved` there. Within a name, it is the next stop.
 */
export const stopAt = (outline, { start, hasMoved }) => {
  const stops = stopsOf(outline);
  const { offset } = stops.find((stop) => stop.offset >= start) ?? stops.at(-1);
  return stops
    .filter((stop) => stop.offset === offset)
    .reduce((best, stop) =>
      (hasMoved ? stop.depth < best.depth : stop.depth > best.depth)
        ? stop
        : best,
    );
};

/** `stop`, then the stop before each item that it lies in, outwards. */
export const pathOf = (stop) => (stop ? [stop, ...pathOf(stop.outer)] : []);

export const itemBefore = ({ place, index }) => place.items[index - 1];

export const itemAfter = ({ place, index }) => place.items[index];
