import { useRef, useState } from "react";
import { moveOfFingers, moveWindow } from "./viewWindow.js";

const always = () => true;
const never = () => false;

/**
 * Drag and pinch. Only the canvas follows the fingers; `onDrop` gets the window
 * when they lift. Give the canvas `handlers`, and its size to `setSize`.
 */
export const useDragging = (window, onDrop) => {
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
  };

  const begin = (event) => {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const [left, top] = [pageX - locationX, pageY - locationY];
    gesture.current = { left, top, now: window };
    changeGrip(event);
  };

  const follow = (event) => {
    const { start, fingers } = gesture.current;
    const moved = fingersOf(event);
    if (moved.length !== fingers.length) return;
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
      onResponderRelease: drop,
      onResponderTerminate: drop,
    },
  };
};
