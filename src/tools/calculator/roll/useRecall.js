import { useRef } from "react";

/**
 * Returns `recall(step)`: the `{ text, values }` of the line before (−1) or after
 * (1) the one recalled last. After the newest comes what was being typed.
 */
export const useRecall = ({ roll, text, values }) => {
  const recalled = useRef(null);

  return (step) => {
    const isRecalling = recalled.current?.roll === roll;
    const from = isRecalling ? recalled.current.at : roll.length;
    const typed =
      from === roll.length ? { text, values } : recalled.current.typed;
    const at = from + step;
    if (at < 0 || at > roll.length) return undefined;
    recalled.current = { roll, at, typed };
    return at === roll.length
      ? typed
      : {
          text: roll[at].input,
          values: roll[at].values ?? {},
          entry: roll[at],
        };
  };
};
