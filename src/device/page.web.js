export { flushSync as renderAtOnce } from "react-dom";

export const dressPage = ({ language, colours }) => {
  const { documentElement } = document;
  documentElement.lang = language;
  documentElement.style.colorScheme = colours.isDark ? "dark" : "light";
  documentElement.style.setProperty("--brand", colours.brand);
  documentElement.style.backgroundColor = colours.page;
};

export const namePage = (title) => {
  document.title = title;
  document.getElementById("splash")?.remove();
};

/** scripts/offline.mjs adds the worker to a build; development has none. */
export const keepForOffline = () => {
  // Without a worker, as in a private window, the app still runs online.
  if (!__DEV__)
    navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
};
