// A condition is { expr, signs }: those of −1, 0 and 1 that `expr` may have.
const having = (signs) => (expr) => ({ expr, signs });

export const zero = having([0]);
export const nonZero = having([-1, 1]);
export const positive = having([1]);
export const negative = having([-1]);
export const nonNegative = having([0, 1]);
export const anySign = having([-1, 0, 1]);
