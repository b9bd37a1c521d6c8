import { useEffect, useState } from "react";

/**
 * Runs `load`, again whenever it changes. Returns `{ isLoaded, value }`, or
 * `{ retry }` after a failure, or nothing yet.
 */
export const useLoading = (load) => {
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isWanted = true;
    const settle = (result) => isWanted && setOutcome(result);
    const start = () =>
      load().then(
        (value) => settle({ isLoaded: true, value }),
        () => settle({ retry: start }),
      );
    start();
    return () => {
      isWanted = false;
    };
  }, [load]);

  return outcome;
};
