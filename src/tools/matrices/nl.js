export const nl = {
  operation: "Bewerking",
  operations: {
    rows: "Rijoperaties",
    determinant: "Determinant van A",
    inverse: "Inverse van A",
    add: "A plus B",
    multiply: "A keer B",
    multiplyReversed: "B keer A",
  },
  matrix: "Matrix {{name}}",
  rows: "Rijen van {{name}}",
  cols: "Kolommen van {{name}}",
  cell: "{{name}}, rij {{row}}, kolom {{col}}",
  row: "Rij {{row}}",
  columns_one: "Kolom {{from}}",
  columns_other: "Kolommen {{from}} tot en met {{to}}",

  rowOperation: "Volgende stap",
  stepRows: { row: "Rij die verandert", other: "Andere rij" },
  kinds: {
    swap: "Verwisselen",
    scale: "Vermenigvuldigen",
    add: "Veelvoud optellen",
  },
  fields: {
    swap: { row: "Verwissel rij", other: "Met rij" },
    scale: { row: "Vermenigvuldig rij", factor: "Met" },
    add: {
      row: "Tel op bij rij",
      other: "De rij",
      factor: "Vermenigvuldigd met",
    },
  },
  apply: "Stap uitvoeren",
  undo: "Ongedaan maken",
  undone: "Ongedaan gemaakt: {{step}}",
  steps: "Stappen",
  beforeSteps: "A vóór de eerste stap",
  afterSteps_one: "A na {{count}} stap",
  afterSteps_other: "A na {{count}} stappen",
  spokenSteps: {
    swap: "Verwissel rij {{row}} en rij {{other}}",
    scale: "Vermenigvuldig rij {{row}} met {{factor}}",
    add: "Tel {{factor}} keer rij {{other}} op bij rij {{row}}",
  },
  failedStep: "Stap {{step}}",
  refusals: {
    notSquare:
      "Hiervoor zijn evenveel rijen als kolommen nodig, en A is {{size}}.",
    singular: "A is singulier: de determinant is 0, dus er is geen inverse.",
    unequalSizes:
      "Optellen kan alleen bij gelijke afmetingen. A is {{first}} en B is {{second}}.",
    unfitSizes:
      "{{first}} moet evenveel kolommen hebben als {{second}} rijen heeft. Het zijn er {{cols}} tegen {{rows}}.",
    noSuchRow: "A heeft geen rij {{row}}.",
    sameRow: "Kies twee verschillende rijen.",
    noFactor:
      "Typ een geheel getal, decimaal getal of breuk om mee te vermenigvuldigen.",
    scaleByZero:
      "Een rij met 0 vermenigvuldigen kan niet: dan verdwijnt de rij.",
    addNothing: "0 keer een rij optellen verandert niets.",
    tooManySteps: "Er is plaats voor {{count}} stappen.",
  },
};
