export const help = [
  {
    en: "$t(solids.topics.building): tap a square of the plan to add a cube. You get the views from the front, the sides and above.",
    nl: "$t(solids.topics.building): tik op een vakje van de plattegrond voor een kubus erbij. Je krijgt het vooraanzicht, de zijaanzichten en het bovenaanzicht.",
  },
  {
    en: "$t(solids.topics.section): give the size of a cuboid and three points. You get the shape, its corners and its area.",
    nl: "$t(solids.topics.section): geef de maten van een balk en drie punten. Je krijgt de vorm, de hoekpunten en de oppervlakte.",
  },
  {
    en: "$t(solids.topics.net): choose a solid and type its sizes. A cone with radius 3 and height 4 unrolls to a sector of 216 degrees.",
    nl: "$t(solids.topics.net): kies een ruimtefiguur en typ de maten. Een kegel met straal 3 en hoogte 4 geeft een sector van 216 graden.",
  },
  {
    en: "$t(solids.topics.revolution): a graph turns around the x-axis. From 0 to 4, this formula gives a volume of 8π.",
    nl: "$t(solids.topics.revolution): een grafiek wentelt om de x-as. Van 0 tot 4 geeft deze formule een inhoud van 8π.",
    example: "sqrt(x)",
  },
];
