import { useRef, useState } from "react";
import { moveOfFingers, moveWindow } from "../window/moves.js";

// A tapping finger rolls a little.
const TAP_SLOP = 8;

const always = () => true;
const never = () => false;

/**
 * Drag and pinch. Only the canvas follows the fingers; `onDrop` gets the window
 * when they lift, and `onTap` a finger that has not moved, with the canvas's size.
 * Give the canvas `handlers`, and its size to `setSize`.
 */
export const useDragging = (window, { onDrop, onTap }) => {
  const [dragged, setDragged] = useState();
  const [size, setSize] = useState();
  const gesture = useRef();

  const fingersOf = ({ nativeEvent }) =>
    [...nativeEvent.touches].slice(0, 2).map(({ pageX, pageY }) => ({
      x: pageX - gesture.current.left,
      y: pageY - gesture.current.top,
    }));

  const changeGrip = (event) => {
    gesture.current.start = gesture.current.now;
    gesture.current.fingers = fingersOf(event);
    if (gesture.current.fingers.length > 1) gesture.current.tap = undefined;
  };

  const begin = (event) => {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const [left, top] = [pageX - locationX, pageY - locationY];
    gesture.current = {
      left,
      top,
      now: window,
      tap: { x: locationX, y: locationY },
    };
    changeGrip(event);
  };

  const follow = (event) => {
    const { start, fingers, tap } = gesture.current;
    const moved = fingersOf(event);
    if (moved.length !== fingers.length) return;
    if (tap && Math.hypot(moved[0].x - tap.x, moved[0].y - tap.y) < TAP_SLOP)
      return;
    gesture.current.tap = undefined;
    gesture.current.now = moveWindow(
      start,
      moveOfFingers(fingers, moved, size),
    );
    setDragged(gesture.current.now);
  };

  const drop = () => {
    if (gesture.current.now !== window) onDrop(gesture.current.now);
    setDragged(undefined);
  };

  const lift = () => {
    const { tap } = gesture.current;
    if (tap) onTap(tap, size);
    else drop();
  };

  return {
    shown: dragged ?? window,
    setSize,
    handlers: {
      onStartShouldSetResponder: always,
      onResponderTerminationRequest: never,
      onResponderGrant: begin,
      onResponderStart: changeGrip,
      onResponderEnd: changeGrip,
      onResponderMove: follow,
      onResponderRelease: lift,
      onResponderTerminate: drop,
    },
  };
};
