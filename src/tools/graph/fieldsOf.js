/** Named `texts` and their `outcomes`, as NumberFields takes them. */
export const fieldsOf = (texts, outcomes, labelOf) =>
  Object.entries(texts).map(([name, value]) => ({
    name,
    value,
    label: labelOf(name),
    outcome: outcomes[name],
  }));
