export const help = [
  {
    en: "Type an equation in any letter but e. This one has the solutions 2 and 3.",
    nl: "Typ een vergelijking met een letter naar keuze, behalve e. Deze heeft de oplossingen 2 en 3.",
    example: "x^2-5x+6=0",
  },
  {
    en: "You can also type an inequality.",
    nl: "Je kunt ook een ongelijkheid typen.",
    example: "2x+3<9",
  },
  {
    en: "For a system, press “$t(equations.add)”. For one formula with several letters, choose a letter under “$t(equations.unknown)”.",
    nl: "Kies voor een stelsel ‘$t(equations.add)’. Bij één formule met meer letters kies je een letter onder ‘$t(equations.unknown)’.",
  },
  {
    en: "With an angle, choose degrees or radians, and between which numbers you want the solutions. From 0 to 180 degrees, this gives about 78.46.",
    nl: "Kies bij een hoek graden of radialen, en tussen welke getallen je de oplossingen wilt. Van 0 tot 180 graden geeft dit ongeveer 78,46.",
    example: "49=25+36-60cos(a)",
  },
];
