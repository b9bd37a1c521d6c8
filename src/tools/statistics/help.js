export const help = [
  {
    en: "Tap a cell and type a number; Enter moves down. The chart and the summary follow. For 2, 4, 4, 5, 7, 9 and 11, the mean is 6 and the median is 5.",
    nl: "Tik op een cel en typ een getal; met Enter ga je omlaag. Het diagram en de samenvatting volgen vanzelf. Bij 2, 4, 4, 5, 7, 9 en 11 is het gemiddelde 6 en de mediaan 5.",
  },
  {
    en: "For a frequency table, type the values in one column and the counts in another. Choose that column under “$t(statistics.frequencies)”.",
    nl: "Typ bij een frequentietabel de waarden in één kolom en de aantallen in een andere. Kies die kolom onder ‘$t(statistics.frequencies)’.",
  },
  {
    en: "With two columns, “$t(statistics.charts.scatter)” gives the regression line and the correlation.",
    nl: "Met twee kolommen geeft ‘$t(statistics.charts.scatter)’ de regressielijn en de correlatie.",
  },
  {
    en: "“$t(statistics.importFile)” reads a CSV file, and “$t(statistics.paste)” takes cells from a spreadsheet. You check the table before it replaces yours.",
    nl: "‘$t(statistics.importFile)’ leest een CSV-bestand en ‘$t(statistics.paste)’ neemt cellen uit een spreadsheet over. Je controleert de tabel voordat die de jouwe vervangt.",
  },
];
