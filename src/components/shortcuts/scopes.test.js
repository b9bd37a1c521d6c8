import { markUsed } from "./rows.js";
import { createScope, dialogScopes, handleKey } from "./scopes.js";

/** Each control is `[command, name]`. Returns their rows, and the names of those that ran. */
const onScreen = (...controls) => {
  const scope = createScope();
  dialogScopes.add(scope);
  const ran = [];
  const rows = controls.map(([command, name = command]) => {
    const row = { usedAt: 0 };
    scope.actions.add({ current: { command, row, run: () => ran.push(name) } });
    return row;
  });
  return { rows, ran };
};

test("Escape runs every command that has it, once", () => {
  const { ran } = onScreen(["audio.stop"], ["field.hide"], ["audio.stop"]);
  expect(handleKey({ key: "Escape" })).toBe(true);
  expect(ran).toEqual(["audio.stop", "field.hide"]);
});

test("F1 never reaches the browser", () => {
  onScreen();
  expect(handleKey({ key: "F1" })).toBe(true);
});

test("a repeated button's key goes to the first row, then to the one used last", () => {
  const { rows, ran } = onScreen(
    ...["f", "g", "h"].map((name) => ["audio.describe", name]),
  );
  handleKey({ key: "d" });
  markUsed(rows[2]);
  markUsed(rows[1]);
  handleKey({ key: "d" });
  expect(ran).toEqual(["f", "g"]);
});

test("of several rows, none is deleted until one has been used", () => {
  const { rows, ran } = onScreen(["saved.delete", "a"], ["saved.delete", "b"]);
  expect(handleKey({ key: "D" })).toBe(false);
  markUsed(rows[1]);
  handleKey({ key: "D" });
  expect(ran).toEqual(["b"]);
});

test("a key that is held repeats a move, but not a deletion", () => {
  const { ran } = onScreen(["audio.stepLeft"], ["saved.delete"]);
  for (const key of ["j", "D"]) handleKey({ key, isRepeat: true });
  expect(ran).toEqual(["audio.stepLeft"]);
});

test("Caps Lock changes no shortcut", () => {
  const { ran } = onScreen(["audio.describe"], ["saved.delete"]);
  handleKey({ key: "D", hasCapsLock: true });
  handleKey({ key: "d", hasCapsLock: true, hasShift: true });
  expect(ran).toEqual(["audio.describe", "saved.delete"]);
});
