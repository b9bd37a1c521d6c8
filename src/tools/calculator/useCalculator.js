import { useMemo, useState } from "react";
import { insert, isUnfinished } from "../../components/field/editing.js";
import { KEYS } from "../../components/field/keys.js";
import {
  useCommand,
  useTyping,
} from "../../components/shortcuts/useCommand.js";
import { useSteady } from "../../components/useSteady.js";
import { announce } from "../../device/announce";
import { newId } from "../../device/random.js";
import { toNeutral } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { insertUnit } from "./insertUnit.js";
import { addEntries, fromEntry, lastResultOf, toEntry } from "./roll.js";
import { useRollActions } from "./useRollActions.js";
import { useSpeech } from "./useSpeech.js";
import { EMPTY_LINE } from "./work.js";
import { continuesAnswer, workOut } from "./workOut.js";

/** The id under which the line being typed is opened. */
export const CURRENT = "current";

/** The same functions on every render, so that a key redraws neither pad nor roll. */
const useSteadyActions = (actions) => {
  const run = useSteady((name, ...args) => actions[name](...args));
  const [steady] = useState(() =>
    Object.fromEntries(
      Object.keys(actions).map((name) => [
        name,
        (...args) => run(name, ...args),
      ]),
    ),
  );
  return steady;
};

/** What the calculator shows for `work`, and everything that its buttons do. */
export const useCalculator = ({ work, setWork, inputRef }) => {
  const { text, angle, values, roll } = work;
  const { t, language } = useLanguage();
  const speech = useSpeech(angle);
  const [refusedText, setRefusedText] = useState(null);
  const [openedId, setOpenedId] = useState(null);
  const rollActions = useRollActions(roll, setWork);

  const last = useMemo(() => lastResultOf(roll), [roll]);
  const worked = useMemo(
    () => (text.trim() ? workOut({ text, angle, values, last }) : {}),
    [text, angle, values, last],
  );
  const isWaiting = isUnfinished(text, worked.failure) && text !== refusedText;
  const line = {
    ...(!isWaiting && worked),
    id: CURRENT,
    isDecimal: work.isDecimal ?? worked.isDecimal ?? false,
  };
  // The decimal toggle acts on the newest result in sight.
  const newest = text || !last ? line : last;

  const focus = () => inputRef.current.focus();

  const actions = useSteadyActions({
    ...rollActions,
    focus,
    open: setOpenedId,
    change: (typed) => setWork(typed ? { text: typed } : EMPTY_LINE),
    press: (key) => {
      if (!text && last && continuesAnswer(key))
        inputRef.current.press(KEYS.answer);
      inputRef.current.press(key);
    },
    submit: () => {
      if (!worked.failure && !worked.exact) return undefined;
      if (!worked.expression) {
        setRefusedText(text);
        return announce(speech.ofOutcome(worked));
      }
      const entry = toEntry({ ...line, id: newId(), input: text });
      setWork((now) => ({
        ...EMPTY_LINE,
        roll: addEntries(now.roll, [entry]),
      }));
      setRefusedText(null);
      return announce(speech.ofLine(line));
    },
    insertTree: (tree, isDecimal) => {
      inputRef.current.edit((now) => {
        const inserted = insertUnit({ line: now, tree, angle, values });
        setWork({ values: inserted.values, ...(isDecimal && { isDecimal }) });
        return inserted.line;
      });
      announce(t("calculator.inserted", { maths: speech.ofTree(tree) }));
    },
    toggleAngle: () => {
      const next = angle === "deg" ? "rad" : "deg";
      setWork({ angle: next });
      announce(t(`calculator.angles.${next}`));
    },
    toggleDecimal: () => {
      const isDecimal = !newest.isDecimal;
      if (newest === line) return setWork({ isDecimal });
      rollActions.setEntryDecimal(last.id, isDecimal);
      return announce(speech.ofLine({ ...last, isDecimal }));
    },
  });

  useCommand(
    "calculator.details",
    newest.exact && (() => setOpenedId(newest.id)),
  );
  useCommand("calculator.answer", () => actions.press(KEYS.answer));
  useTyping((character) => {
    focus();
    // A dead key types nothing yet; it ends in the field by itself.
    if (character === "Dead") return false;
    inputRef.current.edit((now) => insert(now, toNeutral(character, language)));
    return true;
  });

  const openedEntry = openedId && roll.find(({ id }) => id === openedId);
  const opened =
    openedId === CURRENT ? line : openedEntry && fromEntry(openedEntry);
  return { line, opened, isDecimal: newest.isDecimal, actions };
};
