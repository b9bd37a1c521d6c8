export const help = [
  {
    en: "$t(counting.topics.tree): give each branch a name and a probability. Those from one point must add up to exactly 1. Leave them all empty to count paths only.",
    nl: "$t(counting.topics.tree): geef elke tak een naam en een kans. De kansen vanuit één punt zijn samen precies 1. Laat ze allemaal leeg om alleen routes te tellen.",
  },
  {
    en: "“$t(counting.repeatLevel)” draws again, with replacement. Without replacement, open a branch by its arrow and change the probabilities after it. Tick paths to add them up.",
    nl: "‘$t(counting.repeatLevel)’ trekt nog een keer, met terugleggen. Zonder terugleggen open je een tak met de pijl en pas je de kansen daarna aan. Vink routes aan om ze op te tellen.",
  },
  {
    en: "Venn: type the counts that you know, and leave the rest empty. With a total of 30, 18 in A, 15 in B and 4 in neither, 7 are in both.",
    nl: "Venn: typ de aantallen die je weet en laat de rest leeg. Bij een totaal van 30, met 18 in A, 15 in B en 4 erbuiten, zitten er 7 in beide.",
  },
];
