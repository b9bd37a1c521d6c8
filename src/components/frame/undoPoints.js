import { createContext, useCallback, useContext } from "react";
import { useLanguage } from "../../language/useLanguage.js";
import { changeDraft, openedDraft } from "../../state/drafts.js";
import { useNotify } from "../controls/index.js";

/** Holds the `place` of the open tool's draft. */
export const PlaceContext = createContext(null);

/**
 * Returns `markUndoPoint()`, to call before a change. That returns
 * `offerUndo(message)`, to call after it, which offers to go back to the point.
 */
export const useUndoPoints = () => {
  const place = useContext(PlaceContext);
  const notify = useNotify();
  const { t } = useLanguage();

  return useCallback(() => {
    const offer = (point, message) => {
      const changed = openedDraft(place);
      const undo = () => {
        const latest = openedDraft(place);
        changeDraft(place, () => point);
        // What was typed since goes too, so that can be undone in its turn.
        if (latest !== changed) offer(latest, t("frame.laterChangesUndone"));
      };
      notify(message, { undo });
    };
    const point = openedDraft(place);
    return (message) => offer(point, message);
  }, [place, notify, t]);
};
