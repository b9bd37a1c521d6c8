/** The message for an outcome that holds no exact value. */
export const explain = ({ error, reason, name, key, values }, t) => {
  if (error === "refused") return t(key, values);
  const general = error ? `maths.errors.${error}` : "maths.noExactAnswer";
  return t(reason ? [`maths.reasons.${reason}`, general] : general, { name });
};
