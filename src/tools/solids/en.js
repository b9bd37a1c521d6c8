export const en = {
  topic: "Topic",
  topics: {
    building: "Cube building",
    section: "Cross-section",
    net: "Net",
    revolution: "Solid of revolution",
  },
  area: "Area",
  surfaceArea: "Surface area",
  volume: "Volume",
  problems: {
    incomplete: "Complete or correct the fields above to see the result.",
    volumeOff:
      "A volume is an integral, and integrals are off during this assessment.",
    notPositive: "A length must be greater than 0.",
    outOfRange: "This number is too large or too small to draw.",
    samePoint:
      "Two of the points are the same, so they fix no single plane. Move one of them.",
    collinear:
      "P, Q and R lie on one line, so they fix no single plane. Move one of them off that line.",
    misses:
      "The plane through P, Q and R misses the solid, so there is no cross-section.",
    touchesVertex:
      "The plane through P, Q and R touches the solid only at a vertex.",
    touchesEdge:
      "The plane through P, Q and R touches the solid only along an edge.",
    noTriangle:
      "Sides a, b and c make no triangle: each must be shorter than the other two together.",
    emptyInterval:
      "The interval needs an end b that is greater than its start a.",
    notDrawable: "This solid is too large or too finely ribbed to draw.",
    undefinedSomewhere:
      "No volume: f(x) is undefined somewhere on the interval.",
  },

  tapAction: "Tapping a square",
  add: "Add cube",
  remove: "Remove cube",
  clear: "Remove all cubes",
  cleared: "All cubes removed",
  nothingToRemove: "There is no cube here to remove",
  highestStack: "A stack is at most {{highest}} cubes high",
  plan: "Floor plan. Row 1 is at the back and column 1 on the left.",
  stack: "Row {{row}}, column {{column}}: {{cubes}}",
  front: "front",
  back: "back",
  cubes_one: "{{count}} cube",
  cubes_other: "{{count}} cubes",
  squares_one: "{{count}} square",
  squares_other: "{{count}} squares",
  buildingDrawing: "A building of {{cubes}}, {{highest}} high.",
  views: {
    front: "Front view",
    left: "Left side view",
    right: "Right side view",
    top: "Top view",
  },
  heights: "heights from left to right {{heights}}",
  topRow: "Row {{row}}: column {{columns}}",

  cuboidSize: "Cube or cuboid, from the origin",
  along: "Along {{axis}}",
  threePoints: "Plane through three points (x, y, z)",
  coordinate: "{{axis}} of {{name}}",
  cuboidDrawing:
    "A cuboid along the x-, y- and z-axes, with the points P, Q and R.",
  sectionDrawing:
    "A cuboid along the x-, y- and z-axes, cut by the plane through P, Q and R. The cross-section is shaded: {{title}}.",
  corners: "Corners",
  corner: "{{name}}: x is {{x}}, y is {{y}}, z is {{z}}",
  shapes: {
    triangle: "Triangle",
    isoscelesTriangle: "Isosceles triangle",
    equilateralTriangle: "Equilateral triangle",
    trapezium: "Trapezium",
    isoscelesTrapezium: "Isosceles trapezium",
    parallelogram: "Parallelogram",
    rhombus: "Rhombus",
    rectangle: "Rectangle",
    square: "Square",
    pentagon: "Pentagon",
    hexagon: "Hexagon",
    regularHexagon: "Regular hexagon",
  },

  solid: "Net of a",
  folded: "The net folded up: {{name}}.",
  nets: {
    cube: {
      name: "Cube",
      a: "Edge a",
      net: "Net of a cube: a row of four squares, with one more above and one below the second.",
    },
    cuboid: {
      name: "Cuboid",
      a: "Length a",
      b: "Width b",
      c: "Height c",
      net: "Net of a cuboid: a row of four rectangles of height c, in turn b and a wide, with a rectangle a by b above and below the second.",
    },
    prism: {
      name: "Prism",
      a: "Side a",
      b: "Side b",
      c: "Side c",
      h: "Height h",
      net: "Net of a triangular prism: a row of three rectangles of height h and widths c, b and a, with a triangle above and below the middle one.",
    },
    pyramid: {
      name: "Pyramid",
      a: "Base edge a",
      h: "Height h",
      net: "Net of a regular square pyramid: a square with, on each side, a triangle with two sides s and height l.",
    },
    cylinder: {
      name: "Cylinder",
      r: "Radius r",
      h: "Height h",
      net: "Net of a cylinder: a rectangle p wide and h high, with a circle of radius r above it and one below.",
    },
    cone: {
      name: "Cone",
      r: "Radius r",
      h: "Height h",
      net: "Net of a cone: a sector with radius l and angle theta, and a circle of radius r that touches its arc.",
    },
  },
  measures: {
    l: "Slant height l",
    s: "Sloping edge s",
    p: "Circumference p",
    angle: "Sector angle θ in degrees",
  },
  pieceAreas: "Area of each piece",
  pieces: {
    square_one: "Square with side {{first}}",
    square_other: "{{count}} squares with side {{first}}, each",
    rectangle_one: "Rectangle {{first}} by {{second}}",
    rectangle_other: "{{count}} rectangles {{first}} by {{second}}, each",
    triangle_one: "Triangle {{first}}, {{second}}, {{third}}",
    triangle_other:
      "{{count}} triangles {{first}}, {{second}}, {{third}}, each",
    circle_one: "Circle with radius {{first}}",
    circle_other: "{{count}} circles with radius {{first}}, each",
    sector_one: "Sector with radius {{first}}",
    sector_other: "{{count}} sectors with radius {{first}}, each",
  },

  formula: "f(x)",
  from: "From x = a",
  to: "To x = b",
  revolutionCaption: "Turned about the x-axis; angles in radians.",
  stretched: "The axes have different scales.",
  revolutionDrawing:
    "The solid made by turning the graph of {{formula}} about the x-axis, from x equals {{from}} to {{to}}.",
  undefinedAt: "Undefined at x",
};
