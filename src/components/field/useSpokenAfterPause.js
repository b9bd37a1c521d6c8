import { useLayoutEffect } from "react";
import { announceLater } from "../../device/announceLater.js";
import { useSteady } from "../useSteady.js";

const PAUSE_MS = 900;

/** Speaks `text` once typing pauses, so that it cuts off no key's name. Then it calls `onSpoken`. */
export const useSpokenAfterPause = (text, onSpoken) => {
  const tell = useSteady(() => onSpoken?.());
  useLayoutEffect(
    () => (text ? announceLater(text, PAUSE_MS, tell) : undefined),
    [text, tell],
  );
};
