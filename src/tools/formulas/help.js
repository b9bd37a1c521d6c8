export const help = [
  {
    en: "Choose a shape to see its formulas. Tap a letter to find out what it means, and where it is in the drawing. In the volume of a cylinder, r is the radius and h the height.",
    nl: "Kies een figuur om de formules te zien. Tik op een letter om te weten wat die betekent en waar die in de tekening staat. In de inhoud van een cilinder is r de straal en h de hoogte.",
    example: "πr^2h",
  },
  {
    en: "“$t(formulas.inWords)” writes every formula out.",
    nl: "‘$t(formulas.inWords)’ schrijft elke formule voluit.",
  },
];
