export const wireframe = {
  turnLeft: "Naar links draaien",
  turnRight: "Naar rechts draaien",
  tiltUp: "Omhoog kantelen",
  tiltDown: "Omlaag kantelen",
  reset: "Beginstand",
  fromAbove: "{{turn}} graden gedraaid, {{tilt}} graden van boven gezien",
  fromBelow: "{{turn}} graden gedraaid, {{tilt}} graden van onderen gezien",
};
