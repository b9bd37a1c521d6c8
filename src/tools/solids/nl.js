export const nl = {
  topic: "Onderwerp",
  topics: {
    building: "Kubusbouwsel",
    section: "Doorsnede",
    net: "Uitslag",
    revolution: "Omwentelingslichaam",
  },
  area: "Oppervlakte",
  surfaceArea: "Totale oppervlakte",
  volume: "Inhoud",
  problems: {
    incomplete:
      "Vul de velden hierboven in of verbeter ze om de uitkomst te zien.",
    volumeOff:
      "Een inhoud is een integraal, en integralen staan uit tijdens deze toets.",
    notPositive: "Een lengte moet groter zijn dan 0.",
    outOfRange: "Dit getal is te groot of te klein om te tekenen.",
    samePoint:
      "Twee punten vallen samen, dus ze leggen geen vlak vast. Verplaats er één.",
    collinear:
      "P, Q en R liggen op één lijn, dus ze leggen geen vlak vast. Kies één punt buiten die lijn.",
    misses:
      "Het vlak door P, Q en R gaat langs de figuur, dus er is geen doorsnede.",
    touchesVertex:
      "Het vlak door P, Q en R raakt de figuur alleen in een hoekpunt.",
    touchesEdge:
      "Het vlak door P, Q en R raakt de figuur alleen langs een ribbe.",
    noTriangle:
      "De zijden a, b en c vormen geen driehoek: elke zijde moet korter zijn dan de andere twee samen.",
    emptyInterval: "De rechtergrens b moet groter zijn dan de linkergrens a.",
    notDrawable: "Dit lichaam is te groot of te fijn geribbeld om te tekenen.",
    undefinedSomewhere:
      "Geen inhoud: f(x) bestaat niet overal op het interval.",
  },

  tapAction: "Tikken op een vakje",
  add: "Kubus erbij",
  remove: "Kubus eraf",
  clear: "Alle kubussen verwijderen",
  cleared: "Alle kubussen verwijderd",
  nothingToRemove: "Hier staat geen kubus om weg te halen",
  highestStack: "Een stapel is hoogstens {{highest}} kubussen hoog",
  plan: "Plattegrond. Rij 1 ligt achteraan en kolom 1 links.",
  stack: "Rij {{row}}, kolom {{column}}: {{cubes}}",
  front: "voor",
  back: "achter",
  cubes_one: "{{count}} kubus",
  cubes_other: "{{count}} kubussen",
  squares_one: "{{count}} vierkant",
  squares_other: "{{count}} vierkanten",
  buildingDrawing: "Een bouwsel van {{cubes}}, {{highest}} hoog.",
  views: {
    front: "Vooraanzicht",
    left: "Linkerzijaanzicht",
    right: "Rechterzijaanzicht",
    top: "Bovenaanzicht",
  },
  heights: "hoogten van links naar rechts {{heights}}",
  topRow: "Rij {{row}}: kolom {{columns}}",

  cuboidSize: "Kubus of balk, vanuit de oorsprong",
  along: "Langs {{axis}}",
  threePoints: "Vlak door drie punten (x; y; z)",
  coordinate: "{{axis}} van {{name}}",
  cuboidDrawing: "Een balk langs de x-, y- en z-as, met de punten P, Q en R.",
  sectionDrawing:
    "Een balk langs de x-, y- en z-as, gesneden door het vlak door P, Q en R. De doorsnede is gekleurd: {{title}}.",
  corners: "Hoekpunten",
  corner: "{{name}}: x is {{x}}, y is {{y}}, z is {{z}}",
  shapes: {
    triangle: "Driehoek",
    isoscelesTriangle: "Gelijkbenige driehoek",
    equilateralTriangle: "Gelijkzijdige driehoek",
    trapezium: "Trapezium",
    isoscelesTrapezium: "Gelijkbenig trapezium",
    parallelogram: "Parallellogram",
    rhombus: "Ruit",
    rectangle: "Rechthoek",
    square: "Vierkant",
    pentagon: "Vijfhoek",
    hexagon: "Zeshoek",
    regularHexagon: "Regelmatige zeshoek",
  },

  solid: "Uitslag van een",
  folded: "De uitslag in elkaar gevouwen: {{name}}.",
  nets: {
    cube: {
      name: "Kubus",
      a: "Ribbe a",
      net: "Uitslag van een kubus: een rij van vier vierkanten, met nog een vierkant boven en onder het tweede.",
    },
    cuboid: {
      name: "Balk",
      a: "Lengte a",
      b: "Breedte b",
      c: "Hoogte c",
      net: "Uitslag van een balk: een rij van vier rechthoeken met hoogte c, om en om b en a breed, met een rechthoek van a bij b boven en onder de tweede.",
    },
    prism: {
      name: "Prisma",
      a: "Zijde a",
      b: "Zijde b",
      c: "Zijde c",
      h: "Hoogte h",
      net: "Uitslag van een driezijdig prisma: een rij van drie rechthoeken met hoogte h en breedten c, b en a, met een driehoek boven en onder de middelste.",
    },
    pyramid: {
      name: "Piramide",
      a: "Ribbe grondvlak a",
      h: "Hoogte h",
      net: "Uitslag van een regelmatige vierzijdige piramide: een vierkant met aan elke zijde een driehoek met twee zijden s en hoogte l.",
    },
    cylinder: {
      name: "Cilinder",
      r: "Straal r",
      h: "Hoogte h",
      net: "Uitslag van een cilinder: een rechthoek van p breed en h hoog, met erboven en eronder een cirkel met straal r.",
    },
    cone: {
      name: "Kegel",
      r: "Straal r",
      h: "Hoogte h",
      net: "Uitslag van een kegel: een cirkelsector met straal l en hoek theta, en een cirkel met straal r die de boog raakt.",
    },
  },
  measures: {
    l: "Schuine hoogte l",
    s: "Opstaande ribbe s",
    p: "Omtrek p",
    angle: "Sectorhoek θ in graden",
  },
  pieceAreas: "Oppervlakte per deel",
  pieces: {
    square_one: "Vierkant met zijde {{first}}",
    square_other: "{{count}} vierkanten met zijde {{first}}, elk",
    rectangle_one: "Rechthoek van {{first}} bij {{second}}",
    rectangle_other: "{{count}} rechthoeken van {{first}} bij {{second}}, elk",
    triangle_one: "Driehoek {{first}}, {{second}}, {{third}}",
    triangle_other:
      "{{count}} driehoeken {{first}}, {{second}}, {{third}}, elk",
    circle_one: "Cirkel met straal {{first}}",
    circle_other: "{{count}} cirkels met straal {{first}}, elk",
    sector_one: "Cirkelsector met straal {{first}}",
    sector_other: "{{count}} cirkelsectoren met straal {{first}}, elk",
  },

  formula: "f(x)",
  from: "Van x = a",
  to: "Tot x = b",
  revolutionCaption: "Gewenteld om de x-as; hoeken in radialen.",
  stretched: "De assen hebben een verschillende schaal.",
  revolutionDrawing:
    "Het lichaam dat ontstaat als de grafiek van {{formula}} om de x-as wentelt, van x is {{from}} tot {{to}}.",
  undefinedAt: "Bestaat niet voor x",
};
