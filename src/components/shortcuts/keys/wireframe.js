export const wireframe = {
  "wireframe.turnLeft": ["ArrowLeft"],
  "wireframe.turnRight": ["ArrowRight"],
  "wireframe.tiltUp": ["ArrowUp"],
  "wireframe.tiltDown": ["ArrowDown"],
  "wireframe.reset": ["0"],
};
