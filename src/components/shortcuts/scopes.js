import { createContext } from "react";
import { SHORTCUTS } from "./table.js";

export const createScope = () => ({ actions: new Set(), onType: null });

const appScope = createScope();

export const ScopeContext = createContext(appScope);

/** Open dialogs, oldest first. The newest takes all keys. */
export const dialogScopes = new Set();

const activeScope = () => [...dialogScopes].at(-1) ?? appScope;

/** The `{ command, label, run }` of everything that can be pressed on the screen. */
export const availableActions = (scope = appScope) =>
  [...scope.actions].map(({ current }) => current).filter(({ run }) => run);

export const runCommand = (wanted) =>
  availableActions()
    .find(({ command }) => command === wanted)
    ?.run();

const runShortcut = (key) => {
  const actions = availableActions(activeScope());
  // A capital falls back to its small letter, for Caps Lock.
  const bound = [key, key.toLowerCase()].flatMap((typed) =>
    actions.filter(({ command }) => SHORTCUTS[command]?.includes(typed)),
  );
  // Escape ends everything that it can: sound and the key pad alike.
  for (const { run } of key === "Escape" ? bound : bound.slice(0, 1)) run();
  return bound.length > 0;
};

/** Returns whether the press was used. `field` is the focused field, if any. */
export const handleKey = ({ key, hasControl, hasAlt, hasAltGr, field }) => {
  const { onType } = activeScope();
  const isCharacter = key.length === 1;
  if (hasControl) return runShortcut(`Ctrl+${key.toLowerCase()}`);
  if (hasAlt) return isCharacter && runShortcut(key);
  if (key === "F1") return runShortcut(key);
  if (key === "Escape" && !dialogScopes.size) field?.blur();
  if (field && key !== "Escape") return false;
  const types = (isCharacter && key !== " ") || key === "Dead";
  if (types && onType) return Boolean(onType(key));
  return !hasAltGr && runShortcut(key);
};
