import { useEffect, useRef } from "react";
import { reveal } from "../field/caret";
import { useDock } from "../field/dock.js";

/** The ref for a view that scrolls into sight with each new `answer`. */
export const useReveal = (answer) => {
  const scrollRef = useDock()?.scrollRef;
  const view = useRef();
  const revealed = useRef(answer);
  useEffect(() => {
    if (!answer || answer === revealed.current) return;
    revealed.current = answer;
    reveal(view.current, view.current, scrollRef?.current);
  }, [answer, scrollRef]);
  return view;
};
