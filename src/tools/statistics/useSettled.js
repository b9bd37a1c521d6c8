import { useEffect, useState } from "react";
import { useAnswer } from "../../components/answers/deferred.js";
import { sizeOf } from "./table/editTable.js";

const MANY_ROWS = 500;
const PAUSE_MS = 300;

/**
 * The columns for the charts and figures. A key press is drawn before them,
 * and those of a long table wait for a pause in the typing.
 */
export const useSettled = (columns) => {
  const [held, setHeld] = useState();

  useEffect(() => {
    if (!held) return undefined;
    const timer = setTimeout(() => setHeld(undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [held]);

  const { settled } = useAnswer(held?.columns ?? columns);
  const holdWhileTyping = () => {
    if (sizeOf(columns).rows > MANY_ROWS)
      setHeld({ columns: held?.columns ?? columns });
  };

  return { settled, holdWhileTyping };
};
