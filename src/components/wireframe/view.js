const RADIANS = Math.PI / 180;

export const TURN_STEP = 15;
export const TILT_STEP = 10;
export const MAX_TILT = 90;

/** As in school books: x towards the reader, y to the right and z up. */
export const START_VIEW = { turn: 30, tilt: 20 };

/** The unit vectors towards the eye, and along the screen's two directions. */
export const cameraFor = ({ turn, tilt }) => {
  const [cosTurn, sinTurn] = [
    Math.cos(turn * RADIANS),
    Math.sin(turn * RADIANS),
  ];
  const [cosTilt, sinTilt] = [
    Math.cos(tilt * RADIANS),
    Math.sin(tilt * RADIANS),
  ];
  return {
    eye: [cosTilt * cosTurn, cosTilt * sinTurn, sinTilt],
    right: [-sinTurn, cosTurn, 0],
    up: [-sinTilt * cosTurn, -sinTilt * sinTurn, cosTilt],
  };
};
