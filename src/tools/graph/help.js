export const help = [
  {
    en: "Type a formula, with the letters from your book. The window fits itself, and zeros, turning points and intersections are listed. This one has its maximum, 20, at t is 2.",
    nl: "Typ een formule, met de letters uit je boek. Het venster past zich aan en je ziet de nulpunten, toppen en snijpunten. Deze heeft maximum 20 bij t is 2.",
    example: "h=20t-5t^2",
  },
  {
    en: "“$t(audio.play)” plays the curve as a tone from left to right, and then speaks its features. The higher the curve, the higher the tone.",
    nl: "‘$t(audio.play)’ speelt de grafiek van links naar rechts als toon en noemt daarna de bijzondere punten. Hoe hoger de grafiek, hoe hoger de toon.",
  },
  {
    en: "Tap the curve to read a point. Under “$t(audio.explore)” you step along it, have it described, or ask for a tangent or an area.",
    nl: "Tik op de grafiek om een punt af te lezen. Onder ‘$t(audio.explore)’ loop je erlangs, laat je de grafiek beschrijven of vraag je een raaklijn of oppervlakte.",
  },
  {
    en: "Any other letter beside x gets a slider.",
    nl: "Elke andere letter naast x krijgt een schuifknop.",
    example: "ax^2+b",
  },
  {
    en: "“$t(graph.investigate)”, in a formula’s menu, gives its domain, range, asymptotes and inflection points.",
    nl: "‘$t(graph.investigate)’, in het menu van een formule, geeft het domein, het bereik, de asymptoten en de buigpunten.",
  },
];
