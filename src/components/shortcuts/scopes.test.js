import { createScope, dialogScopes, handleKey } from "./scopes.js";

test("Escape runs every command that has it, once", () => {
  const scope = createScope();
  dialogScopes.add(scope);
  const run = jest.fn();
  for (const command of ["audio.stop", "field.hide"])
    scope.actions.add({ current: { command, run: () => run(command) } });
  expect(handleKey({ key: "Escape" })).toBe(true);
  expect(run.mock.calls).toEqual([["audio.stop"], ["field.hide"]]);
});
