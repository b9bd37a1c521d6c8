export const en = {
  operation: "Operation",
  expand: "Expand",
  factor: "Factor",
  compare: "Compare",
  fields: { first: "Expression", second: "Second expression" },
  suchAs: "e.g. {{example}}",
  hints: {
    expand: "Type an expression to multiply out its brackets.",
    factor: "Type an expression to write it as a product.",
    compare: "Type two expressions to see whether they are always equal.",
  },
  cannot: {
    expand: "No exact answer: the app cannot expand this.",
    factor: "No exact answer: the app cannot tell how this factors.",
    compare: "No exact answer: the app cannot prove these equal or different.",
  },
  notes: {
    prime: "This is a prime number.",
    joinFractions: "To add or cancel fractions, choose Factor.",
    irreducible: "Cannot be factored further over the rational numbers.",
    mayFactorFurther: "This may factor further.",
    whereDefined: "Holds only where the expression you typed is defined.",
  },
  verdicts: {
    equal: "Equal",
    different: "Different",
    equalWhereDefined: "Equal where both are defined",
  },
  excluded: "Only one of the two is defined for",
  example: "For example, at",
  sides: { first: "The first", second: "The second" },
  undefined: "{{label}} is undefined",
};
