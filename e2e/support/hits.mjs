import { safeAreaOf } from "./app.mjs";

// Runs in the page.
const findMisses = (safe) => {
  const layer = [...document.querySelectorAll("[role=dialog], #root")].at(-1);
  const nameOf = (element) =>
    `"${(element.ariaLabel ?? element.querySelector("[aria-label]")?.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const holds = ({ left, right, top, bottom }, x, y) =>
    x > left + 1 && x < right - 1 && y > top + 1 && y < bottom - 1;
  const isScrolledAway = ({ parentElement: parent }, x, y) =>
    parent !== null &&
    ((/auto|scroll/.test(getComputedStyle(parent).overflow) &&
      !holds(parent.getBoundingClientRect(), x, y)) ||
      isScrolledAway(parent, x, y));
  const reachable = {
    left: safe.left,
    right: innerWidth - safe.right,
    top: safe.top,
    bottom: innerHeight - safe.bottom,
  };
  const CONTROLS =
    "button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=checkbox], [role=slider]";

  return [...layer.querySelectorAll(CONTROLS)].flatMap((control) => {
    const { left, top, width, height } = control.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    const isShown = control.checkVisibility() && width > 1 && height > 1;
    const isOff = control.ariaDisabled === "true";
    if (!isShown || isOff || isScrolledAway(control, x, y)) return [];
    if (!holds(reachable, x, y))
      return `outside the safe area: ${nameOf(control)}`;
    const hit = document.elementFromPoint(x, y);
    if (control.contains(hit)) return [];
    return `a tap on ${nameOf(control)} lands on ${nameOf(hit.closest(CONTROLS) ?? hit)}`;
  });
};

/** The controls in view whose middle does not take a tap. */
export const missedTaps = (page) =>
  page.evaluate(findMisses, safeAreaOf(page.viewportSize()));
