import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from "react";
import { announceNext } from "../../device/announce";
import { copyText } from "../../device/clipboard.js";
import { useLanguage } from "../../language/useLanguage.js";

const ShownContext = createContext(null);
const SetShownContext = createContext(null);

let count = 0;

/** Holds the newest message of each kind, for Toast and UndoBar to show. */
export const Messages = ({ children }) => {
  const [shown, setShown] = useState({ passing: null, undoable: null });

  return (
    <SetShownContext value={setShown}>
      <ShownContext value={shown}>{children}</ShownContext>
    </SetShownContext>
  );
};

/** Returns the message of a `kind`, passing or undoable, and a function that hides it. */
export const useMessage = (kind) => {
  const message = useContext(ShownContext)[kind];
  const setShown = useContext(SetShownContext);
  const hide = useCallback(
    () =>
      setShown((shown) =>
        shown[kind] === message ? { ...shown, [kind]: null } : shown,
      ),
    [kind, message, setShown],
  );
  return [message, hide];
};

/** Returns `notify(text, { undo })`, which shows and speaks a message. */
export const useNotify = () => {
  const setShown = useContext(SetShownContext);
  const { t } = useLanguage();

  return useCallback(
    (text, { undo } = {}) => {
      const message = { id: ++count, text, undo };
      setShown(({ undoable }) =>
        undo
          ? { passing: null, undoable: message }
          : { passing: message, undoable },
      );
      announceNext(undo ? t("controls.canUndo", { text }) : text);
    },
    [setShown, t],
  );
};

/** Withdraws an undo when the caller goes: later it could overwrite newer work. */
export const useUndoUntilLeft = () => {
  const setShown = useContext(SetShownContext);
  useEffect(
    () => () => setShown((shown) => ({ ...shown, undoable: null })),
    [setShown],
  );
};

export const useCopy = () => {
  const notify = useNotify();
  const { t } = useLanguage();

  return useCallback(
    async (text) => {
      const isCopied = await copyText(text);
      notify(t(isCopied ? "controls.copied" : "controls.notCopied"));
    },
    [notify, t],
  );
};
