import { useLayoutEffect, useRef, useState } from "react";
import { announce } from "../../device/announce";
import { fromNeutral, toNeutral } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { placeCaret, readSelection } from "./caret";
import { mendDeadKeys } from "./deadKeys.js";
import { applyKey, caretAfterChange, lineAt } from "./editing.js";
import { KEYS, nameOfKey, speakKeys, textOfKey } from "./keys.js";

const describe = (key, piece, t) => {
  if (!key.action) return nameOfKey(key, t);
  if (key.action === "clear") return t("field.cleared");
  if (!piece)
    return t(key.action === "right" ? "field.atEnd" : "field.atStart");
  const name = speakKeys(piece, t);
  return key.action === "backspace" ? t("field.deleted", { name }) : name;
};

/**
 * Edits the neutral text `value` through a real text input, which a hardware
 * keyboard types into, and through `press`, which a key pad calls.
 */
export const useLine = ({ inputRef, value, onChange }) => {
  const { t, language } = useLanguage();
  const reported = useRef(lineAt(value));
  // Keys can come faster than renders, so the next one starts from here.
  const pending = useRef(null);
  const [edited, setEdited] = useState(null);

  useLayoutEffect(() => {
    if (edited) placeCaret(inputRef.current, edited.start);
    pending.current = null;
  }, [edited, inputRef]);

  const read = () => {
    if (pending.current) return pending.current;
    const { start, end } = readSelection(inputRef.current, reported.current);
    return {
      text: value,
      start: Math.min(start, value.length),
      end: Math.min(end, value.length),
    };
  };

  const write = (line) => {
    const isChanged = line.text !== read().text;
    pending.current = reported.current = line;
    setEdited(line);
    if (isChanged) onChange(line.text);
  };

  const press = (key) => {
    const text = textOfKey(key, language);
    const { line, piece } = applyKey(read(), { ...key, text });
    write(line);
    announce(describe(key, piece, t));
  };

  const inputProps = {
    value: fromNeutral(value, language),
    onChangeText: (typed) => {
      const text = toNeutral(typed, language);
      const mended = mendDeadKeys(value, text);
      if (mended) return write(mended);
      if (fromNeutral(text, language) === typed) return onChange(text);
      // English shows a typed ; as a comma, which would send the caret to the end.
      return write(lineAt(text, caretAfterChange(value, text)));
    },
    onSelectionChange: ({ nativeEvent }) => {
      reported.current = nativeEvent.selection;
    },
    // This key types the layout's decimal sign, which may not be the language's.
    onKeyPress: (event) => {
      const { code, key } = event.nativeEvent;
      if (code !== "NumpadDecimal" || key.length > 1) return;
      event.preventDefault();
      write(applyKey(read(), KEYS.point).line);
    },
  };

  return { inputProps, read, write, press };
};
