import { useCallback, useState } from "react";

/** Which field of a group is being typed in, and the `(key, isTyping)` that they report to. */
export const useTypedIn = () => {
  const [typedIn, setTypedIn] = useState();
  // A field reports its end late, when the next one may have begun.
  const noteTyping = useCallback(
    (key, isTyping) =>
      setTypedIn((now) => {
        if (isTyping) return key;
        return now === key ? undefined : now;
      }),
    [],
  );
  return [typedIn, noteTyping];
};
