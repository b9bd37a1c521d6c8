export const dressPage = ({ language, colours }) => {
  const { documentElement } = document;
  documentElement.lang = language;
  documentElement.style.colorScheme = colours.isDark ? "dark" : "light";
  documentElement.style.setProperty("--brand", colours.brand);
  documentElement.style.backgroundColor = colours.page;
};

/** Names the page and, if the focus was lost on the way, starts at its title. */
export const enterPage = (title) => {
  document.title = title;
  const heading = document.querySelector("h1");
  if (!heading || document.activeElement !== document.body) return;
  heading.tabIndex = -1;
  heading.focus();
};

/**
 * A tab that kept its old state would overwrite another tab's work, so it
 * reloads when the user returns to it, and at once when `urgentKey` changes.
 */
export const followOtherTabs = (urgentKey) => {
  const reload = () => location.reload();
  window.addEventListener("storage", ({ key }) => {
    if (key === urgentKey) reload();
    else window.addEventListener("focus", reload);
  });
};

/** scripts/offline.mjs adds the worker to a build; development has none. */
export const keepForOffline = () => {
  // Without a worker, as in a private window, the app still runs online.
  if (!__DEV__)
    navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
};
