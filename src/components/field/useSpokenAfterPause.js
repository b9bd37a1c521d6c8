import { useLayoutEffect } from "react";
import { announceLater } from "../../device/announceLater.js";

const PAUSE_MS = 900;

/** Speaks `text` once typing pauses, so that it cuts off no key's name. */
export const useSpokenAfterPause = (text) =>
  useLayoutEffect(
    () => (text ? announceLater(text, PAUSE_MS) : undefined),
    [text],
  );
