export const nl = {
  operation: "Bewerking",
  expand: "Haakjes wegwerken",
  factor: "Ontbinden",
  compare: "Vergelijken",
  fields: { first: "Uitdrukking", second: "Tweede uitdrukking" },
  suchAs: "bijv. {{example}}",
  hints: {
    expand: "Typ een uitdrukking om de haakjes weg te werken.",
    factor: "Typ een uitdrukking om die in factoren te ontbinden.",
    compare: "Typ twee uitdrukkingen om te zien of ze gelijkwaardig zijn.",
  },
  cannot: {
    expand: "Geen exact antwoord: de app kan deze haakjes niet wegwerken.",
    factor: "Geen exact antwoord: de app weet niet hoe dit te ontbinden is.",
    compare:
      "Geen exact antwoord: de app kan niet bewijzen of ze gelijkwaardig zijn.",
  },
  notes: {
    prime: "Dit is een priemgetal.",
    joinFractions:
      "Kies Ontbinden om breuken op te tellen of te vereenvoudigen.",
    irreducible: "Kan met rationale getallen niet verder worden ontbonden.",
    mayFactorFurther: "Dit is misschien verder te ontbinden.",
    whereDefined: "Geldt alleen waar de getypte uitdrukking gedefinieerd is.",
  },
  verdicts: {
    equal: "Gelijkwaardig",
    different: "Niet gelijkwaardig",
    equalWhereDefined: "Gelijk waar beide gedefinieerd zijn",
  },
  excluded: "Slechts één van de twee is gedefinieerd voor",
  example: "Bijvoorbeeld bij",
  sides: { first: "De eerste", second: "De tweede" },
  undefined: "{{label}} is niet gedefinieerd",
};
