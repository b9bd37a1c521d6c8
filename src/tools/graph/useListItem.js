import { useUndoPoints } from "../../components/frame/undoPoints.js";
import { useLanguage } from "../../language/useLanguage.js";
import { withItem, withRestored } from "./work.js";

/** Changes or deletes `entry`, which is at `index` in the work's `list`. */
export const useListItem = ({ list, entry, index, title, setWork }) => {
  const { t } = useLanguage();
  const markUndoPoint = useUndoPoints();
  const update = (change) =>
    setWork((work) => ({ [list]: change(work[list]) }));

  return {
    change: (patch) =>
      update((items) => withItem(items, { ...entry, ...patch })),
    remove: () => {
      const offerUndo = markUndoPoint();
      update((items) => items.filter(({ name }) => name !== entry.name));
      offerUndo(t("graph.deleted", { title }), {
        undo: () => update((items) => withRestored(list, items, entry, index)),
      });
    },
  };
};
