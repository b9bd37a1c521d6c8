const BUTTONS = "button:enabled:not([tabindex='-1'])";

const ancestorsOf = ({ parentElement: parent }) =>
  parent ? [parent, ...ancestorsOf(parent)] : [];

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

  // On a new screen nothing of the old one is left, and enterPage starts at its title.
  const nextFocus = () => {
    const dialog = [...document.querySelectorAll("[role=dialog]")].at(-1);
    if (!dialog && opener?.isConnected) return opener;
    return (dialog ? [dialog] : surroundings)
      .map((part) => part.isConnected && part.querySelector(BUTTONS))
      .find(Boolean);
  };

  const removals = new MutationObserver(() => {
    const isLost =
      focused?.isConnected === false &&
      document.activeElement === document.body;
    if (isLost) nextFocus()?.focus({ preventScroll: true });
  });
  removals.observe(document.body, { childList: true, subtree: true });
  document.addEventListener("focusin", enter);
  document.addEventListener("focusout", leave);

  return () => {
    removals.disconnect();
    document.removeEventListener("focusin", enter);
    document.removeEventListener("focusout", leave);
  };
};
