import { useEffect } from "react";

const PASTING_EVENTS = ["paste", "drop"];

const refuse = (event) => event.preventDefault();

export const withoutPasting = () => ({});

/** Refuses pasted and dropped text in the whole page while `isRefused`. */
export const useRefusedPaste = (isRefused) =>
  useEffect(() => {
    if (!isRefused) return;
    const listening = new AbortController();
    for (const type of PASTING_EVENTS)
      document.addEventListener(type, refuse, {
        capture: true,
        signal: listening.signal,
      });
    return () => listening.abort();
  }, [isRefused]);
