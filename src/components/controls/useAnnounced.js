import { useEffect } from "react";
import { announceNext } from "../../device/announce";

// Text that the next key replaces is not worth saying.
const STEADY_MS = 600;

/**
 * Speaks `text` when it appears or changes. This stands in for a live region,
 * which iOS lacks and which React Native removes from Android's views.
 */
export const useAnnounced = (text) =>
  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(() => announceNext(text), STEADY_MS);
    return () => clearTimeout(timer);
  }, [text]);
