/** Another window beside this one counts as away too, which AppState misses. */
export const watchPresence = (onChange) => {
  const listening = new AbortController();
  const on = (type, isPresent) =>
    window.addEventListener(type, () => onChange(isPresent()), {
      signal: listening.signal,
    });
  on("blur", () => false);
  on("pagehide", () => false);
  on("focus", () => true);
  on("visibilitychange", () => !document.hidden && document.hasFocus());
  if (!document.hasFocus()) onChange(false);
  return () => listening.abort();
};

/** A browser's dialogs are part of the page. */
export const enterOwnWindow = () => {};
