export const wireframe = {
  turnLeft: "Turn left",
  turnRight: "Turn right",
  tiltUp: "Tilt up",
  tiltDown: "Tilt down",
  reset: "Reset the view",
  view: "Turned {{turn}} degrees, seen from {{tilt}} degrees above",
  view_below: "Turned {{turn}} degrees, seen from {{tilt}} degrees below",
};
