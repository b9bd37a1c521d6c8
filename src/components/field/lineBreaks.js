const BREAKS = /[\r\n\u2028\u2029]+/g;

/**
 * An input drops a pasted line break, which would join 125 and 250. As a sign it
 * stays, and the engine refuses it. One that only ends a copied cell goes.
 */
export const showLineBreaks = (text) =>
  text.replace(BREAKS, (breaks, at) =>
    at === 0 || at + breaks.length === text.length ? "" : "⏎",
  );
