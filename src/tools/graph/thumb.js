import { useRef } from "react";
import { create } from "zustand";

// Shorter than the pause after which the features are proven again.
const STORE_EVERY_MS = 80;

const useHeld = create(() => ({ slider: undefined }));

/** The slider whose thumb is being dragged, at its newest value. */
export const useHeldSlider = (name) =>
  useHeld(({ slider }) =>
    !name || slider?.name === name ? slider : undefined,
  );

/**
 * The canvas follows a dragged thumb every frame. The work, which renders the
 * whole tool, follows a few times a second and when the thumb is let go.
 */
export const useThumb = (store) => {
  const isHeld = useRef(false);
  const timer = useRef();

  const flush = () => {
    clearTimeout(timer.current);
    timer.current = undefined;
    const { slider } = useHeld.getState();
    if (slider) store(slider);
    useHeld.setState({ slider: undefined });
  };

  return {
    hold: () => (isHeld.current = true),
    // A screen reader moves a slider without holding it.
    move: (slider) => {
      if (!isHeld.current) return store(slider);
      timer.current ??= setTimeout(flush, STORE_EVERY_MS);
      return useHeld.setState({ slider });
    },
    release: () => {
      isHeld.current = false;
      flush();
    },
  };
};
