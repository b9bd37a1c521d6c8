import { useEffect, useMemo, useState } from "react";

const SLICE_MS = 8;

/**
 * Runs the generator `search(request)` in slices between frames, once `request`
 * has stayed the same for `delay` ms. Without a request it rests. `outcome` is
 * undefined meanwhile, and `last` is the latest finished `{ request, outcome }`.
 */
export const useSearch = (search, request, delay = 0) => {
  const [last, setLast] = useState();

  useEffect(() => {
    if (!request) return undefined;
    const steps = search(request);
    const advance = () => {
      const deadline = Date.now() + SLICE_MS;
      let step = steps.next();
      while (!step.done && Date.now() < deadline) step = steps.next();
      if (step.done) setLast({ request, outcome: step.value });
      else timer = setTimeout(advance);
    };
    let timer = setTimeout(advance, delay);
    return () => clearTimeout(timer);
  }, [search, request, delay]);

  return {
    outcome: last?.request === request ? last?.outcome : undefined,
    last,
  };
};

const remainderOf = (steps) => steps;

/**
 * The outcome of `search(request)`, whose first step runs while rendering: what
 * is quick comes with its key. Undefined while the rest runs.
 */
export const useSearchAtOnce = (search, request) => {
  const [steps, first] = useMemo(() => {
    const started = search(request);
    return [started, started.next()];
  }, [search, request]);
  const { outcome } = useSearch(remainderOf, first.done ? undefined : steps);
  return first.done ? first.value : outcome;
};
