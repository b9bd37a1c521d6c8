import { useUndoPoints } from "../../../components/frame/undoPoints.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { addEntries } from "./roll.js";

/** What takes earlier work out. Undo puts it back beside what was added since. */
export const useRemoving = ({ roll, letters }, setWork) => {
  const { t } = useLanguage();
  const markUndoPoint = useUndoPoints();

  const takeOut = (change, putBack, message) => {
    const offerUndo = markUndoPoint();
    setWork(change);
    offerUndo(message, { undo: () => setWork(putBack) });
  };

  const takeLines = (from, to, message) =>
    takeOut(
      { roll: [...roll.slice(0, from), ...roll.slice(to)] },
      (now) => ({ roll: addEntries(now.roll, roll.slice(from, to), from) }),
      message,
    );

  return {
    clearRoll: () => takeLines(0, roll.length, t("calculator.rollCleared")),
    removeLine: (id) => {
      const at = roll.findIndex((entry) => entry.id === id);
      takeLines(at, at + 1, t("calculator.lineDeleted"));
    },
    removeLetter: (name) => {
      const { [name]: removed, ...others } = letters;
      takeOut(
        { letters: others },
        (now) => ({ letters: { [name]: removed, ...now.letters } }),
        t("calculator.letterRemoved", { name }),
      );
    },
  };
};
