import { useEffect } from "react";
import { announce } from "../../device/announce";

const PAUSE_MS = 900;

/** Speaks `text` once typing pauses, so that it cuts off no key's name. */
export const useSpokenAfterPause = (text) =>
  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(() => announce(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
