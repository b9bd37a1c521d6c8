import { useNotify } from "../../components/controls/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { addEntries } from "./roll.js";

/** Changes to earlier lines. Taking lines out can be undone. */
export const useRollActions = (roll, setWork) => {
  const { t } = useLanguage();
  const notify = useNotify();
  const change = (update) => setWork((work) => ({ roll: update(work.roll) }));

  const takeOut = (from, to, message) => {
    change((now) => [...now.slice(0, from), ...now.slice(to)]);
    const undo = () =>
      change((now) => addEntries(now, roll.slice(from, to), from));
    notify(message, { undo });
  };

  return {
    clearRoll: () => takeOut(0, roll.length, t("calculator.rollCleared")),
    remove: (id) => {
      const at = roll.findIndex((entry) => entry.id === id);
      takeOut(at, at + 1, t("calculator.lineDeleted"));
    },
    setEntryDecimal: (id, isDecimal) =>
      change((now) =>
        now.map((entry) => (entry.id === id ? { ...entry, isDecimal } : entry)),
      ),
  };
};
