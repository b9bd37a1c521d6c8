import { useContext } from "react";
import { ScopeContext } from "../shortcuts/scopes.js";

const DOUBLE_TAP_MS = 350;
const SAME_SPOT = 24;

let last = null;

const isStray = (event, layer) => {
  const { pageX, pageY, pointerType, detail } = event?.nativeEvent ?? {};
  // A key has no place, and a browser counts a mouse's clicks itself.
  if (!pageX) return false;
  const mayBeSecond = pointerType !== "mouse" || detail > 1;
  const first = last;
  last = { pageX, pageY, layer, time: event.timeStamp };

  return (
    mayBeSecond &&
    first !== null &&
    first.layer !== layer &&
    last.time - first.time < DOUBLE_TAP_MS &&
    Math.hypot(pageX - first.pageX, pageY - first.pageY) < SAME_SPOT
  );
};

/**
 * Returns an onPress that runs `press`, except for the second half of a double
 * tap whose first half opened or closed a dialog: that was not meant for it.
 */
export const useMeantPress = (press) => {
  const layer = useContext(ScopeContext);
  return (event) => {
    if (!isStray(event, layer)) press();
  };
};
