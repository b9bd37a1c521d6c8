// A number format is `{ kind, count }`. It rounds only what is shown.

export const AUTOMATIC = { kind: "automatic", count: 10 };

/** The counts that each kind allows, and the one that it starts with. */
export const FORMAT_KINDS = {
  automatic: { min: 10, max: 10, usual: 10 },
  decimals: { min: 0, max: 9, usual: 2 },
  significant: { min: 1, max: 10, usual: 3 },
  scientific: { min: 1, max: 10, usual: 3 },
};

export const isFormat = (format) => {
  const { min, max } = FORMAT_KINDS[format?.kind] ?? {};
  return (
    Number.isInteger(format?.count) &&
    format.count >= min &&
    format.count <= max
  );
};

/** The format as options of the engine's toDecimal. */
export const roundingOf = ({ kind, count }) =>
  kind === "decimals"
    ? { places: count }
    : {
        digits: count,
        keepsZeros: kind !== "automatic",
        isScientific: kind === "scientific",
      };
