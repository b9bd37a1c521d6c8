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

test("a repeated button's key goes to the first row, then to the one used last", () => {
  const { rows, ran } = onScreen(
    ...["f", "g", "h"].map((name) => ["graph.options", name]),
  );
  handleKey({ key: "o" });
  markUsed(rows[2]);
  markUsed(rows[1]);
  handleKey({ key: "o" });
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
  const { ran } = onScreen(["graph.panLeft"], ["graph.delete"]);
  for (const key of ["ArrowLeft", "D"]) handleKey({ key, isRepeat: true });
  expect(ran).toEqual(["graph.panLeft"]);
});

test("Caps Lock changes no shortcut", () => {
  const { ran } = onScreen(["audio.describe"], ["graph.delete"]);
  handleKey({ key: "D", hasCapsLock: true });
  handleKey({ key: "d", hasCapsLock: true, hasShift: true });
  expect(ran).toEqual(["audio.describe", "graph.delete"]);
});
