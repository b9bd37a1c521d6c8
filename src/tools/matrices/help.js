export const help = [
  {
    en: "Choose an operation, set the size and fill in the cells. An empty cell is 0. With 2 and 1 in the first row and 5 and 4 in the second, the determinant is 3.",
    nl: "Kies een bewerking, stel de afmetingen in en vul de cellen. Een lege cel is 0. Met 2 en 1 in de eerste rij en 5 en 4 in de tweede is de determinant 3.",
  },
  {
    en: "Under “$t(matrices.operations.rows)” you choose a step and press “$t(matrices.apply)”. To take twice row 1 from row 2, add row 1 to row 2, multiplied by minus 2.",
    nl: "Bij ‘$t(matrices.operations.rows)’ kies je een stap en druk je op ‘$t(matrices.apply)’. Wil je twee keer rij 1 van rij 2 aftrekken, tel dan rij 1, vermenigvuldigd met min 2, op bij rij 2.",
  },
];
