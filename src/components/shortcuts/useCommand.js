import { useContext, useLayoutEffect, useRef } from "react";
import { useRow } from "./rows.js";
import { ScopeContext } from "./scopes.js";

/**
 * Lets the keyboard run `run` while the caller is mounted: by the command's key
 * in the table, and by name from the help sheet. Without `run` it is off.
 * Returns the caller's row.
 */
export const useCommand = (command, run, label) => {
  const scope = useContext(ScopeContext);
  const row = useRow();
  const action = useRef({});

  // Before the paint, so that a key does what the screen shows.
  useLayoutEffect(() => {
    action.current = { command, run, label, row };
  });

  useLayoutEffect(() => {
    scope.actions.add(action);
    return () => scope.actions.delete(action);
  }, [scope]);

  return row;
};

/** useCommand for each item of a list. */
export const Shortcut = ({ command, run, label }) => {
  useCommand(command, run, label);
  return null;
};

/**
 * Sends characters typed outside any field to `onType`, not to the shortcuts.
 * Unless it returns true, the browser types them into whatever it focused.
 */
export const useTyping = (onType) => {
  const scope = useContext(ScopeContext);

  useLayoutEffect(() => {
    scope.onType = onType;
    return () => (scope.onType = null);
  });
};
