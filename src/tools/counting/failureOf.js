/** What a field shows when `read` finds an `error` or a `problem` in its text. */
export const failureOf = (text, read, t) => {
  if (text.trim() === "") return undefined;
  const reading = read(text);
  if (reading.problem)
    return { message: t(`counting.problems.${reading.problem}`) };
  return reading.error || reading.noExactAnswer ? reading : undefined;
};
