export const wireframe = {
  turnLeft: "Naar links draaien",
  turnRight: "Naar rechts draaien",
  tiltUp: "Omhoog kantelen",
  tiltDown: "Omlaag kantelen",
  reset: "Beginstand",
  view: "{{turn}} graden gedraaid, {{tilt}} graden van boven gezien",
  view_below: "{{turn}} graden gedraaid, {{tilt}} graden van onderen gezien",
};
