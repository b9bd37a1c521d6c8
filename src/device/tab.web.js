const CLAIM = "claim";
// A tab that the browser has frozen does not answer.
const ANSWER_WAIT_MS = 1500;

const tabs = new BroadcastChannel("tabs");

// The router forgets the address once its screens are gone.
let leftAt;

export const reloadTab = () => {
  history.replaceState(null, "", leftAt);
  location.reload();
};

/** The tab in use holds a lock. There are locks only over HTTPS. */
const takeLock = async () => {
  if (!navigator.locks) return { wasFree: false };
  const { held } = await navigator.locks.query();
  navigator.locks
    .request("tab", { steal: true }, () => new Promise(() => {}))
    .catch(() => {});
  return { wasFree: held.length === 0 };
};

/**
 * Makes this the one tab in use, and resolves to what the earlier one hands over.
 * When another claims it in turn, this one hands over what `giveWay` resolves
 * to, and reloads when the user returns to it.
 */
export const claimFromOtherTabs = (giveWay) =>
  new Promise((resolve) => {
    tabs.onmessage = async ({ data }) => {
      if (data !== CLAIM) return resolve(data);
      if (leftAt) return;
      leftAt = location.href;
      tabs.postMessage(await giveWay());
      window.addEventListener("focus", reloadTab);
    };
    tabs.postMessage(CLAIM);
    setTimeout(resolve, ANSWER_WAIT_MS);
    takeLock().then(({ wasFree }) => wasFree && resolve());
  });

/** Before the tab closes, runs `store`, and has the browser ask if `isWorkAtRisk()`. */
export const guardClosing = ({ store, isWorkAtRisk }) => {
  // Promises settle between two listeners, so the second sees what the first stored.
  window.addEventListener("beforeunload", () => void store());
  window.addEventListener("beforeunload", (event) => {
    if (!leftAt && isWorkAtRisk()) event.preventDefault();
  });
};

/** Otherwise a browser may clear the store when room is short. Only over HTTPS. */
export const askForLastingStorage = () => void navigator.storage?.persist();
