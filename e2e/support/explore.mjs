import { settle } from "./audit.mjs";

// Runs in the page: the controls of the top layer, without the key pad's keys.
const listControls = (padName) => {
  const layer = [...document.querySelectorAll("[role=dialog], main")].at(-1);
  window.controls = [
    ...layer.querySelectorAll("button, [role=radio], input"),
  ].filter(
    (control) =>
      control.checkVisibility() &&
      control.ariaDisabled !== "true" &&
      !control.closest(`[aria-label="${padName}"]`),
  );
  const nameOf = (control) =>
    control.ariaLabel ?? control.firstElementChild?.ariaLabel;
  const controls = window.controls.map((control, index) => ({
    index,
    // Controls that differ only in a number or a letter are alike.
    name: `${layer.ariaLabel ?? ""}/${nameOf(control)}`.replace(
      /\d+|\b\w\b/g,
      "",
    ),
    isRadio: control.role === "radio",
    isField: control.matches("input"),
    top: control.closest("[role=radiogroup]")?.getBoundingClientRect().top,
  }));
  return { controls, isDialog: layer.role === "dialog" };
};

const REMOVES = /delete|remove|clear|verwijder|wis(sen)?\b/i;

/**
 * Presses each kind of button and choice on a screen and in its dialogs, and
 * calls `visit(name)` in every state that shows a new kind of control.
 */
export const explore = async (page, { t, avoid, visit }) => {
  const pressed = new Set();
  const seen = new Set();
  const avoided = avoid.map((key) => `/${t(key)}`);
  const isWanted = ({ name, isField }) =>
    !isField &&
    !pressed.has(name) &&
    !REMOVES.test(name) &&
    !avoided.some((ending) => name.endsWith(ending));
  let last = "the start";
  let opener;

  for (;;) {
    await settle(page);
    const { controls, isDialog } = await page.evaluate(
      listControls,
      t("field.pad"),
    );
    const isNew = controls.some(({ name }) => !seen.has(name));
    for (const { name } of controls) seen.add(name);
    if (isNew || last.isRadio) await visit(last.name ?? last);

    // The lowest choice goes first, as one above it may replace it.
    const wanted = controls.filter(isWanted);
    const next =
      wanted.find(({ isRadio }) => !isRadio) ??
      wanted.sort((a, b) => b.top - a.top)[0];
    if (!next && !isDialog) return;
    if (!next) {
      last = "closing a dialog";
      await page.keyboard.press("Escape");
      continue;
    }
    // An item closes its menu, so the menu is opened again for the next one.
    if (isDialog && wanted.length > 1) pressed.delete(opener);
    if (!isDialog) opener = next.name;
    pressed.add(next.name);
    last = next;
    await page.evaluate((index) => window.controls[index].click(), next.index);
  }
};
