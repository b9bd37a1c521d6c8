/** What a field shows for a reading that has an `error` or a `problem`. */
export const failureOf = (reading, t) => {
  if (reading.problem)
    return { message: t(`counting.problems.${reading.problem}`) };
  return reading.error || reading.noExactAnswer ? reading : undefined;
};
