export const nl = {
  show: "Paneel",
  fullWidth: "Grafiek over de volle breedte",
  showPanel: "Paneel tonen",
  tabs: {
    functions: "Functies",
    table: "Tabel",
    points: "Punten",
    window: "Venster",
  },

  example: "Zoals x²−4",
  addFunction: "Functie toevoegen",
  draw: "{{name}} tonen",
  options: "Opties voor {{name}}",
  showD1: {
    draw: "Afgeleide tekenen",
    hide: "Afgeleide verbergen",
    drawn: "Afgeleide getekend",
    hidden: "Afgeleide verborgen",
  },
  showD2: {
    draw: "Tweede afgeleide tekenen",
    hide: "Tweede afgeleide verbergen",
    drawn: "Tweede afgeleide getekend",
    hidden: "Tweede afgeleide verborgen",
  },
  investigate: "Onderzoeken",
  delete: "Verwijderen",
  deleted: "{{title}} verwijderd",

  decrease: "{{name}} verlagen",
  increase: "{{name}} verhogen",
  sliderValue: "Waarde voor {{name}} typen",
  sliderAdded: "Schuifknop toegevoegd: {{value}}",
  sliderSettings: "Grenzen en stapgrootte van {{name}}",
  slider: {
    min: "Laagste {{name}}",
    max: "Hoogste {{name}}",
    step: "Stapgrootte van {{name}}",
  },

  table: { start: "Begin bij {{letter}}", step: "Stapgrootte" },
  tableEarlier: "Vorige rijen",
  tableLater: "Volgende rijen",
  undefined: "niet gedefinieerd",
  doesNotExist: "bestaat niet",

  noPoints:
    "Voeg een punt toe om het in de grafiek te zetten. Coördinaten mogen functies en schuifknoppen gebruiken, zoals a en f(a).",
  addPoint: "Punt toevoegen",
  deletePoint: "{{name}} verwijderen",
  coordinate: "{{axis}} van {{name}}",

  zoomIn: "Inzoomen",
  zoomOut: "Uitzoomen",
  zoomInX: "x inzoomen",
  zoomOutX: "x uitzoomen",
  zoomInY: "y inzoomen",
  zoomOutY: "y uitzoomen",
  panLeft: "Naar links",
  panRight: "Naar rechts",
  panUp: "Omhoog",
  panDown: "Omlaag",
  resetWindow: "Standaard",
  equalScale: "Gelijke schaal",
  windowNow: "{{x}} van {{xMin}} tot {{xMax}}, {{y}} van {{yMin}} tot {{yMax}}",
  edges: {
    lowest: "Laagste {{letter}}",
    highest: "Hoogste {{letter}}",
  },

  errors: {
    cannotDraw: "Dit is te ingewikkeld om te tekenen",
    nameTaken: "Een andere regel heet al {{name}}",
    isSlider: "{{name}} heeft een schuifknop; stel de waarde daar in",
    notAFunction: "Typ één formule in {{name}}, zoals 2{{name}}+1",
    oneLetter:
      "Gebruik na het isgelijkteken één letter in plaats van een woord",
    isolateY:
      "Schrijf dit als y = …; neem bij een cirkel een regel voor elke helft",
    twoSides: "Typ elke kant op een eigen regel om de snijpunten te zien",
    region: "Een gebied kleuren kan niet; typ = om de grenslijn te tekenen",
    reversed: "De laagste waarde moet onder de hoogste liggen",
    tooNarrow: "Dit venster is te smal om te tekenen",
    tooFar: "Dit venster is te groot om te tekenen",
    step: "De stapgrootte moet groter zijn dan 0 en tussen de grenzen passen",
    tooManySteps:
      "Een schuifknop heeft hoogstens {{most}} stappen; neem een grotere stap",
    notDecimal: "Gebruik decimale getallen van hoogstens 15 cijfers",
  },
};
