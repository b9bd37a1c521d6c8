import { useEffect } from "react";

const PASTING_EVENTS = ["paste", "drop"];

export const withoutPasting = () => ({});

/** Refuses pasted and dropped text in the whole page while `isRefused`. */
export const useRefusedPaste = (isRefused, onRefused) =>
  useEffect(() => {
    if (!isRefused) return;
    const refuse = (event) => {
      event.preventDefault();
      onRefused();
    };
    const listening = new AbortController();
    for (const type of PASTING_EVENTS)
      document.addEventListener(type, refuse, {
        capture: true,
        signal: listening.signal,
      });
    return () => listening.abort();
  }, [isRefused, onRefused]);
