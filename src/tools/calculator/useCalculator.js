import { useMemo, useRef, useState } from "react";
import {
  insert,
  isUnfinished,
  lineAt,
} from "../../components/field/editing.js";
import { KEYS } from "../../components/field/keys.js";
import { ANSWER } from "../../components/field/line.js";
import {
  useCommand,
  useTyping,
} from "../../components/shortcuts/useCommand.js";
import { useSearchAtOnce } from "../../components/useSearch.js";
import { useSteady } from "../../components/useSteady.js";
import { announce } from "../../device/announce";
import { newId } from "../../device/random.js";
import { toNeutral } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { enterLine } from "./entering/enterLine.js";
import { insertUnit } from "./entering/insertUnit.js";
import { fromEntry, lastResultOf } from "./roll/roll.js";
import { useLineView } from "./results/useLineView.js";
import { useRecall } from "./roll/useRecall.js";
import { useRemoving } from "./roll/useRemoving.js";
import { useSpokenResult } from "./results/useSpokenResult.js";
import { EMPTY_LINE } from "./work.js";
import { continuesAnswer, searchLine, workOut } from "./entering/workOut.js";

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

/** Returns `press(key)`, which writes Ans before an operator on an empty line. */
const useKeys = ({ inputRef, text, last }) => {
  const { language } = useLanguage();
  const previous = useRef({});

  return (key) => {
    const { key: before, addedAnswer } = previous.current;
    const addsAnswer = Boolean(!text && last) && continuesAnswer(key);
    previous.current = { key, addedAnswer: addsAnswer };
    // Dutch writes the base before log, so that x² was no square of Ans.
    const isBase = language === "nl" && before?.id === "square";
    if (key.id === "log" && isBase && addedAnswer && text.startsWith(ANSWER))
      inputRef.current.edit(() => lineAt("²"));
    if (addsAnswer) inputRef.current.press(KEYS.answer);
    inputRef.current.press(key);
  };
};

/** What the calculator shows for `work`, and everything that its buttons do. */
export const useCalculator = ({ work, setWork, inputRef }) => {
  const { text, angle, values, letters, roll } = work;
  const { t, language } = useLanguage();
  const view = useLineView();
  const { allowDerivatives } = useRestrictions();
  const [refusedText, setRefusedText] = useState(null);
  const [openedId, setOpenedId] = useState(null);
  const recall = useRecall(work);

  const last = useMemo(() => lastResultOf(roll), [roll]);
  const request = useMemo(
    () => ({ text, angle, values, letters, last, allowDerivatives }),
    [text, angle, values, letters, last, allowDerivatives],
  );
  const found = useSearchAtOnce(searchLine, request);
  const worked = found ?? { isPending: true };
  const isWaiting = isUnfinished(text, worked.failure) && text !== refusedText;
  const line = {
    ...(!isWaiting && worked),
    id: CURRENT,
    isDecimal: Boolean(work.isDecimal || worked.isDecimal),
  };
  const forms = view.formsOf(line);
  const newest = text || !last ? line : last;
  const wasSpoken = useSpokenResult(line, forms);
  const press = useKeys({ inputRef, text, last });

  const focus = () => inputRef.current.focus();

  const actions = useSteadyActions({
    ...useRemoving(work, setWork),
    focus,
    press,
    open: setOpenedId,
    change: (typed) => setWork(typed ? { text: typed } : EMPTY_LINE),
    submit: () => {
      const entered = enterLine({
        work,
        line: found ?? workOut(request),
        allowDerivatives,
        id: newId(),
      });
      if (!entered) return undefined;
      const { changes, result } = entered;
      setWork(changes);
      setRefusedText(result.failure ? text : null);
      if (result.failure) return announce(view.speakOutcome(result));
      if (!wasSpoken()) return announce(view.speakLine(result));
      return announce(
        result.letter
          ? t("calculator.stored", { name: result.letter })
          : t("calculator.kept"),
      );
    },
    recall: (step) => {
      const recalled = recall(step);
      if (!recalled) return;
      setWork({ values: recalled.values, isDecimal: null });
      inputRef.current.edit(() => ({
        ...lineAt(recalled.text),
        hasMoved: true,
      }));
      if (recalled.entry)
        announce(view.speakEntered(fromEntry(recalled.entry)));
    },
    insertTree: (tree, isDecimal) => {
      focus();
      inputRef.current.edit((now) => {
        const inserted = insertUnit({ line: now, tree, angle, values });
        setWork({ values: inserted.values, ...(isDecimal && { isDecimal }) });
        return inserted.line;
      });
      const maths = view.speakTree(tree, { angle });
      announce(t("calculator.inserted", { maths }));
    },
    toggleAngle: () => {
      const next = angle === "deg" ? "rad" : "deg";
      setWork({ angle: next });
      announce(t(`calculator.angles.${next}`));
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
  return { line, forms, opened, hasAnswer: Boolean(last), actions };
};
