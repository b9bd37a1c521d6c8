/** The message for an engine outcome that holds no exact value. */
export const explain = ({ error, reason, name }, t) => {
  const general = error ? `maths.errors.${error}` : "maths.noExactAnswer";
  return t(reason ? [`maths.reasons.${reason}`, general] : general, { name });
};
