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

// The router forgets the address once its screens are gone.
let leftAt;

export const reloadPage = () => {
  history.replaceState(null, "", leftAt);
  location.reload();
};

const tabs = new BroadcastChannel("tabs");

/**
 * Makes this the one tab in use. When another does the same, `onLost` is called,
 * and this tab reloads when the user returns to it.
 */
export const claimFromOtherTabs = (onLost) => {
  tabs.onmessage = () => {
    leftAt ??= location.href;
    onLost();
    window.addEventListener("focus", reloadPage);
  };
  tabs.postMessage("claim");
};

/** scripts/offline.mjs adds the worker to a build; development has none. */
export const keepForOffline = () => {
  // Without a worker, as in a private window, the app still runs online.
  if (!__DEV__)
    navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
};
