import { useNotify } from "../../components/controls/index.js";
import { useUndoPoints } from "../../components/frame/undoPoints.js";
import { useSteady } from "../../components/useSteady.js";
import { useLanguage } from "../../language/useLanguage.js";
import { withLineBack } from "./work.js";

/** Returns `remove(line)`. Its undo overwrites nothing that was typed since. */
export const useRemoveLine = (equations, setWork) => {
  const { t } = useLanguage();
  const notify = useNotify();
  const markUndoPoint = useUndoPoints();

  const putBack = useSteady((line, text) => {
    const restored = withLineBack(equations, line, text);
    if (restored) return setWork({ equations: restored });
    return notify(t("equations.noRoom"), { undo: () => putBack(line, text) });
  });

  return (line) => {
    const text = equations[line];
    const offerUndo = markUndoPoint();
    setWork({ equations: equations.filter((_, i) => i !== line) });
    if (text.trim())
      offerUndo(t("equations.removed"), { undo: () => putBack(line, text) });
  };
};
