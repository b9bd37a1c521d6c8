export const wireframe = {
  turnLeft: "Turn left",
  turnRight: "Turn right",
  tiltUp: "Tilt up",
  tiltDown: "Tilt down",
  reset: "Reset the view",
  fromAbove: "Turned {{turn}} degrees, seen from {{tilt}} degrees above",
  fromBelow: "Turned {{turn}} degrees, seen from {{tilt}} degrees below",
};
