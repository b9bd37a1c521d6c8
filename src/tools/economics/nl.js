export const nl = {
  topic: "Onderwerp",
  topics: {
    budget: "Budget",
    market: "Markt",
    costs: "Winst",
  },
  headings: {
    now: "Inkomen en prijzen",
    change: "Na een verandering (leeg blijft gelijk)",
    demand: "Vraag: Qv = aP + b",
    supply: "Aanbod: Qa = cP + d",
  },
  fields: {
    income: "Inkomen",
    priceA: "Prijs van A",
    priceB: "Prijs van B",
    newIncome: "Nieuw inkomen",
    newPriceA: "Nieuwe prijs A",
    newPriceB: "Nieuwe prijs B",
    demandSlope: "a",
    demandBase: "b",
    demandShift: "Verschuif Qv",
    supplySlope: "c",
    supplyBase: "d",
    supplyShift: "Verschuif Qa",
    revenue: "Totale opbrengst TO",
    cost: "Totale kosten TK",
  },
  errors: {
    notPositive: "Gebruik een getal boven 0",
    nothingLeft: "Een daling moet kleiner zijn dan 100%",
    percentOfWhat: "Een percentage waarvan? Typ hier een bedrag of aantal",
    moreOrLess: "Is dit een stijging of een daling?",
    tooManyDigits: "Gebruik hoogstens 15 cijfers",
  },
  incomplete: "De grafiek verschijnt zodra elk veld te lezen is.",

  picture: "{{lines}}. {{x}} horizontaal, {{y}} verticaal.",
  axes: {
    budget: { x: "A", y: "B" },
    market: { x: "Q", y: "P" },
    costs: { x: "q", y: "bedrag" },
  },
  lines: {
    budgetLine: "Budgetlijn",
    newBudgetLine: "Nieuwe budgetlijn",
    demand: "Vraag",
    supply: "Aanbod",
    newDemand: "Nieuwe vraag",
    newSupply: "Nieuw aanbod",
    revenue: "Opbrengst",
    cost: "Kosten",
    profit: "Winst",
  },

  groups: {
    budgetLine: "Budgetlijn",
    newBudgetLine: "Nieuwe budgetlijn",
    equilibrium: "Evenwicht E",
    newEquilibrium: "Nieuw evenwicht E′",
    breakEven: "Break-even",
    greatestProfit: "Maximale winst",
  },
  results: {
    mostA: "Maximaal A",
    mostB: "Maximaal B",
    price: "Prijs P",
    quantity: "Hoeveelheid Q",
    breakEvenAt: "Break-evenafzet q",
    firstProfit: "Eerste gehele q met winst",
    profitAmount: "Totale winst TW",
    atQuantity: "Bij q",
  },
  verdicts: {
    parallel: "Geen marktevenwicht: de lijnen zijn evenwijdig.",
    sameLine:
      "Niet één marktevenwicht: de vraaglijn en de aanbodlijn vallen samen.",
    negativePrice:
      "Geen marktevenwicht: de lijnen snijden elkaar bij P = {{price}}, en een prijs kan niet negatief zijn.",
    negativeQuantity:
      "Geen marktevenwicht: P = {{price}} geeft Q = {{quantity}}, en een hoeveelheid kan niet negatief zijn.",
    alwaysEven: "De opbrengst is bij elke afzet gelijk aan de kosten.",
    alwaysProfit:
      "Geen break-evenpunt: de opbrengst is bij elke afzet hoger dan de kosten.",
    alwaysLoss:
      "Geen break-evenpunt: de kosten zijn bij elke afzet hoger dan de opbrengst.",
    noWholeProfit: "Geen enkel geheel aantal stuks levert winst op.",
    mayBeMore: "Er kunnen meer break-evenpunten zijn.",
    keepsRising: "Die is er niet: de winst blijft stijgen als q toeneemt.",
    constantProfit: "De winst is bij elke afzet even groot.",
    smallestLoss: "Dit is een verlies, maar wel het kleinste.",
  },
};
