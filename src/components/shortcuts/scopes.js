import { greatest, group } from "d3-array";
import { createContext } from "react";
import { DELETE } from "./deleteKey.js";
import { SHORTCUTS } from "./table.js";

export const createScope = () => ({ actions: new Set(), onType: null });

const appScope = createScope();

export const ScopeContext = createContext(appScope);

/** Open dialogs, oldest first. The newest takes all keys. */
export const dialogScopes = new Set();

const activeScope = () => [...dialogScopes].at(-1) ?? appScope;

/** The `{ command, label, run, row }` of everything that can be pressed on the screen. */
export const availableActions = (scope = appScope) =>
  [...scope.actions].map(({ current }) => current).filter(({ run }) => run);

// A deletion never guesses its row.
const candidatesOf = (command, actions) =>
  SHORTCUTS[command].includes(DELETE) && actions.length > 1
    ? actions.filter(({ row }) => row.usedAt > 0)
    : actions;

/** The one action that each command's key runs. */
export const keyedActions = (scope) =>
  [...group(availableActions(scope), ({ command }) => command)]
    .filter(([command]) => SHORTCUTS[command])
    .flatMap(
      ([command, actions]) =>
        greatest(candidatesOf(command, actions), ({ row }) => row.usedAt) ?? [],
    );

export const runCommand = (wanted) =>
  keyedActions()
    .find(({ command }) => command === wanted)
    ?.run();

const runShortcut = (key, isRepeat) => {
  // A key that is held would delete row after row, and only the last can be undone.
  if (isRepeat && key === DELETE) return true;
  const bound = keyedActions(activeScope()).filter(({ command }) =>
    SHORTCUTS[command].includes(key),
  );
  // Escape ends everything that it can: sound and the key pad alike.
  for (const { run } of key === "Escape" ? bound : bound.slice(0, 1)) run();
  return bound.length > 0;
};

// With Caps Lock on, D must still describe and not delete.
const withoutCapsLock = ({ key, hasCapsLock, hasShift }) => {
  if (!hasCapsLock || key.length > 1) return key;
  return hasShift ? key.toUpperCase() : key.toLowerCase();
};

/** Returns whether the press was used. `field` is the focused field, if any. */
export const handleKey = (press) => {
  const { key, hasControl, hasAlt, hasAltGr, isRepeat, field } = press;
  const { onType } = activeScope();
  const isCharacter = key.length === 1;
  if (hasControl) return runShortcut(`Ctrl+${key.toLowerCase()}`);
  if (hasAlt)
    return isCharacter && runShortcut(withoutCapsLock(press), isRepeat);
  // Left to a browser, F1 in a dialog would leave the app for the browser's help.
  if (key === "F1") return runShortcut(key) || true;
  if (key === "Escape" && !dialogScopes.size) field?.blur();
  if (field && key !== "Escape") return false;
  const types = (isCharacter && key !== " ") || key === "Dead";
  if (types && onType) return Boolean(onType(key));
  return !hasAltGr && runShortcut(withoutCapsLock(press), isRepeat);
};
