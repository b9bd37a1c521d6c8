/**
 * Where in the text each node was read. Noting that must be cheap and it is
 * asked only after a failure, so this is a chain of notes, the newest first.
 */
export const newPlaces = () => ({ newest: null });

export const notePlace = (places, expr, start, end) => {
  places.newest = { expr, start, end, older: places.newest };
};

/** `expr` takes the place of `original`. */
export const noteCopy = (places, expr, original) => {
  places.newest = { expr, original, older: places.newest };
};

/** `{ start, end }` of the node as it was first read, so without brackets around it. */
export const positionOf = (places, expr) => {
  let wanted = expr;
  let found;
  for (let note = places.newest; note; note = note.older) {
    if (note.expr !== wanted) continue;
    if (note.original) wanted = note.original;
    else found = note;
  }
  return found && { start: found.start, end: found.end };
};
