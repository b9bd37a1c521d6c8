import { useRef } from "react";
import { create } from "zustand";

const FOLLOW_EVERY_MS = 80;
const REST_MS = 150;

const AT_REST = { slider: undefined, isSliding: false };

const useHeld = create(() => AT_REST);

/** The slider whose thumb is being dragged, if the work lacks its newest value. */
export const useHeldSlider = (name) =>
  useHeld(({ slider }) =>
    !name || slider?.name === name ? slider : undefined,
  );

export const useIsSliding = () => useHeld(({ isSliding }) => isSliding);

/**
 * The canvas follows a dragged thumb every frame. The work, which renders the
 * whole tool, follows when the thumb starts and rests, and with `showsValues`
 * several times a second in between.
 */
export const useThumb = (store, showsValues) => {
  const isHeld = useRef(false);
  const following = useRef();
  const resting = useRef();
  const frame = useRef();

  const flush = () => {
    clearTimeout(following.current);
    following.current = undefined;
    const { slider } = useHeld.getState();
    if (slider) store(slider);
    useHeld.setState({ slider: undefined });
  };

  const stopWaiting = () => {
    cancelAnimationFrame(frame.current);
    clearTimeout(resting.current);
  };

  const rest = () => {
    stopWaiting();
    flush();
    useHeld.setState(AT_REST);
  };

  return {
    hold: () => (isHeld.current = true),
    move: (slider) => {
      // A screen reader moves a slider without holding it.
      if (!isHeld.current) return store(slider);
      if (!useHeld.getState().isSliding) store(slider);
      if (showsValues) following.current ??= setTimeout(flush, FOLLOW_EVERY_MS);
      stopWaiting();
      // Counted from the next frame, or a slow render would pass for a rest.
      frame.current = requestAnimationFrame(() => {
        resting.current = setTimeout(rest, REST_MS);
      });
      return useHeld.setState({ slider, isSliding: true });
    },
    release: () => {
      isHeld.current = false;
      rest();
    },
  };
};
