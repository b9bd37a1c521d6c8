import { useEffect } from "react";

let tellRefusal;

/**
 * Hides the field's own Paste. A soft keyboard can paste too, which shows only
 * as more text than one key types, so that is refused as well.
 */
export const withoutPasting = ({ value, onChangeText }) => ({
  contextMenuHidden: true,
  onChangeText: (text) => {
    if (isPasted(value, text)) tellRefusal?.();
    else onChangeText(text);
  },
});

// A dead key and the key after it arrive together, and the field may be a key behind.
const MOST_TYPED_AT_ONCE = 3;

const isPasted = (before, after) => {
  let kept = 0;
  while (kept < after.length && before[kept] === after[kept]) kept++;
  const rest = after.slice(kept + MOST_TYPED_AT_ONCE);
  return !before.slice(kept).endsWith(rest);
};

/** Calls `onRefused` whenever a field has refused text. */
export const useRefusedPaste = (_isRefused, onRefused) =>
  useEffect(() => {
    tellRefusal = onRefused;
  }, [onRefused]);
