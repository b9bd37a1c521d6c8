export const help = [
  {
    en: "Type a sum, and the result follows as you type. Enter keeps it in the history.",
    nl: "Typ een som; de uitkomst verschijnt terwijl je typt. Enter bewaart die in de geschiedenis.",
    example: "1/3+1/6=1/2",
  },
  {
    en: "The fraction key on an empty line opens a fraction. The arrows move into and out of a fraction, a root or a power.",
    nl: "De breuktoets opent op een lege regel een breuk. Met de pijltjes ga je een breuk, wortel of macht in en uit.",
    example: "(-5+sqrt(17))/4",
  },
  {
    en: "Start with plus, minus, times or divide to go on from the last result, Ans. Enter on an empty line repeats that step.",
    nl: "Begin met plus, min, keer of gedeeld door om verder te rekenen met de laatste uitkomst, Ans. Enter op een lege regel herhaalt die stap.",
  },
  {
    en: "You can keep a value in a letter, and use that letter later.",
    nl: "Je kunt een waarde in een letter opslaan en die letter later gebruiken.",
    example: "v=72/3.6",
  },
  {
    en: "The three dots beside a result give its other forms, such as a remainder or standard form. To round, choose “$t(settings.format)” under “$t(calculator.options)”.",
    nl: "De drie puntjes naast een uitkomst geven andere vormen, zoals de rest of de wetenschappelijke notatie. Afronden doe je met ‘$t(settings.format)’ onder ‘$t(calculator.options)’.",
  },
  {
    en: "“$t(calculator.scientific)” adds sines, logarithms and a list of more functions. Check first whether angles are in degrees or radians.",
    nl: "‘$t(calculator.scientific)’ geeft ook sinus, logaritmen en een lijst met meer functies. Kijk eerst of de hoeken in graden of radialen staan.",
  },
];
