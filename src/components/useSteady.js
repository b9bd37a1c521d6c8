import { useCallback, useLayoutEffect, useRef } from "react";

/** A handler that never changes but runs the latest `handler`, for memoised parts. */
export const useSteady = (handler) => {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
};
