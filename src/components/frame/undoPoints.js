import { createContext, useCallback, useContext } from "react";
import { useLanguage } from "../../language/useLanguage.js";
import { changeDraft, openedDraft } from "../../state/drafts.js";
import { keepRemovedWork } from "../../state/recentlyDeleted.js";
import { useNotify } from "../controls/index.js";

/** Holds the `place` of the open tool's draft. */
export const PlaceContext = createContext(null);

/**
 * Returns `markUndoPoint()`, to call before a change that removes work. That
 * returns `offerUndo(message, { undo })`, to call after it, which puts the earlier
 * work under Recently deleted and offers `undo`, or else to go back to the point.
 */
export const useUndoPoints = () => {
  const place = useContext(PlaceContext);
  const notify = useNotify();
  const { t } = useLanguage();

  return useCallback(() => {
    const offer = (point, message, { undo } = {}) => {
      const changed = openedDraft(place);
      const goBack = () => {
        const latest = openedDraft(place);
        if (latest === changed) return changeDraft(place, () => point);
        // Its document may have been saved over since.
        changeDraft(place, () => ({ ...point, isChanged: true }));
        // What was typed since goes too, so that can be undone in its turn.
        if (latest?.content !== changed.content)
          offer(latest, t("frame.laterChangesUndone"));
      };
      if (point) keepRemovedWork(place.toolId, point, message);
      notify(message, { undo: undo ?? goBack });
    };
    const point = openedDraft(place);
    return (message, options) => offer(point, message, options);
  }, [place, notify, t]);
};
