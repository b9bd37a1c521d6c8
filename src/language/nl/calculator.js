export const calculator = {
  expression: "Berekening",
  readAs: "Gelezen als {{reading}}",
  result: "Uitkomst: {{result}}",
  noAnswerYet: "Er is nog geen eerdere uitkomst.",
  tooLongToSpeak: "lange waarde van {{count}} tekens",

  angle: "Graden of radialen",
  angles: { deg: "Hoeken in graden", rad: "Hoeken in radialen" },
  scientific: "Wetenschappelijk",
  decimal: "Decimaal",
  answer: "Laatste uitkomst invoegen",

  roll: "Geschiedenis, nieuwste eerst",
  emptyRoll:
    "Enter bewaart een berekening hier.\nTik erop om die opnieuw te gebruiken.",
  insertHint: "Voegt dit in bij de cursor",
  inserted: "{{maths}} ingevoegd",
  clearRoll: "Geschiedenis wissen",
  rollCleared: "Geschiedenis gewist",
  deleteLine: "Regel verwijderen",
  lineDeleted: "Regel verwijderd",

  details: "Cijfers en kopiëren",
  moreAbout: "Opties voor {{line}}",
  forms: {
    expression: "Berekening",
    exact: "Exact",
    mixed: "Gemengd getal",
    decimal: "Decimaal getal",
  },
  copyForm: "{{label}}: {{maths}}. Kopiëren",
  digits: "Significante cijfers",
  uncertainDigits: "Zoveel cijfers zijn niet met zekerheid te geven.",
  alwaysMixed: "Altijd gemengde getallen tonen",
};
