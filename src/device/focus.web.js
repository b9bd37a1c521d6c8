const BUTTONS = "button:enabled:not([tabindex='-1'])";
const LAYERS = "main, [aria-modal]";
// Long enough for a screen reader to have seen the old screen go.
const FIELD_WAITS_MS = 500;

let usesKeys = false;

const ancestorsOf = ({ parentElement: parent }) =>
  parent ? [parent, ...ancestorsOf(parent)] : [];

const focusScreen = (screen) => {
  screen.tabIndex = -1;
  screen.focus({ preventScroll: true });
};

// When a screen or dialog goes, Orca follows the focus into a field in silence,
// and stays in the mode that takes digits for commands. So the field gets the
// focus a moment later, or at the first key.
const delayFocus = (field) => {
  const screen = field.closest("main");
  focusScreen(screen);
  const listening = new AbortController();
  const handOver = () => {
    listening.abort();
    if (document.activeElement === screen) field.focus({ preventScroll: true });
  };
  const { signal } = listening;
  addEventListener("keydown", handOver, { capture: true, signal });
  setTimeout(() => signal.aborted || handOver(), FIELD_WAITS_MS);
};

const isOrHoldsLayer = (node) =>
  node.matches?.(LAYERS) || node.querySelector?.(LAYERS);

/**
 * When the focused element goes, as a closed dialog or a deleted row does, the
 * focus returns to where it last was on the screen, or to the nearest button.
 * Returns a function that stops this.
 */
export const catchLostFocus = () => {
  let focused;
  let opener;
  let surroundings = [];

  const enter = ({ target }) => {
    focused = target;
    if (!target.closest("main")) return;
    opener = target;
    surroundings = ancestorsOf(target).filter((part) => part.closest("main"));
  };

  // After Escape, keys are shortcuts; back in the field they would be typed.
  const leave = ({ target, relatedTarget }) => {
    if (target === opener && target.matches("input") && !relatedTarget)
      opener = undefined;
  };

  // On a new screen nothing of the old one is left, and enterScreen takes over.
  const nextFocus = () => {
    const dialog = [...document.querySelectorAll("[role=dialog]")].at(-1);
    if (!dialog && opener?.isConnected) return opener;
    return (dialog ? [dialog] : surroundings)
      .map((part) => part.isConnected && part.querySelector(BUTTONS))
      .find(Boolean);
  };

  let awaitsField = false;

  const changes = new MutationObserver((records) => {
    const isLost =
      focused?.isConnected === false &&
      document.activeElement === document.body;
    if (isLost) nextFocus()?.focus({ preventScroll: true });

    const hasAny = (kind, test) =>
      records.some((record) => [...record[kind]].some(test));
    const isNewLayer = usesKeys && hasAny("removedNodes", isOrHoldsLayer);
    awaitsField ||= isNewLayer;
    const field = document.activeElement;
    if (!awaitsField || !field.matches("main :is(input, textarea)")) return;
    awaitsField = false;
    // A tool's field can arrive after its screen, once the work has been read.
    if (isNewLayer || hasAny("addedNodes", (node) => node.contains(field)))
      delayFocus(field);
  });
  changes.observe(document.body, { childList: true, subtree: true });

  const listening = new AbortController();
  const on = (type, listener) =>
    addEventListener(type, listener, {
      capture: true,
      signal: listening.signal,
    });
  on("focusin", enter);
  on("focusout", leave);
  for (const type of ["keydown", "pointerdown"])
    on(type, () => {
      usesKeys = type === "keydown";
      awaitsField = false;
    });

  return () => {
    changes.disconnect();
    listening.abort();
  };
};

/**
 * Starts a new screen at its top, unless something on it has taken the focus.
 * Not at its heading: Orca goes there by itself, and then has nothing to tell.
 */
export const enterScreen = (screen) => {
  if (!screen.contains(document.activeElement)) focusScreen(screen);
};

/** Whether keys led to this screen, and nothing on it has the focus yet. */
export const hasArrivedByKeys = () =>
  usesKeys && document.activeElement.matches("body, main");

/**
 * The ref of a scroller. With no control in it, keys can scroll it only if it takes
 * the focus itself; with one, that stop would read all of it and do nothing.
 */
export const letKeysScroll = (scroller) => {
  if (scroller && !scroller.querySelector("[tabindex='0'], input, textarea"))
    scroller.tabIndex = 0;
};

/** The onKeyDown of a row of tabs: the arrows go round it. */
export const stepAmongTabs = ({ key, target, currentTarget }) => {
  const step = { ArrowLeft: -1, ArrowRight: 1 }[key];
  if (!step) return;
  const tabs = [...currentTarget.querySelectorAll("[role=tab]")];
  tabs.at((tabs.indexOf(target) + step) % tabs.length).focus();
};
