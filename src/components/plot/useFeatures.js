import { useEffect, useMemo, useState } from "react";
import { searchFeatures } from "../../engine/index.js";

const SETTLE_MS = 120;
const SLICE_MS = 8;
const NOTHING_KNOWN = { features: [], curves: [] };

/**
 * Proves the features of `inputs` once they stop changing, in slices between
 * frames. `outcome` is undefined until then. `known` keeps the last `features`
 * and `curves` of the same inputs, which stay true while the window moves.
 */
export const useFeatures = (inputs, { from, to, ...options }) => {
  const subject = JSON.stringify({ inputs, options });
  // Even a return to the last subject waits, so that no key press typesets a list.
  const request = useMemo(() => ({ subject, from, to }), [subject, from, to]);
  const [found, setFound] = useState();

  useEffect(() => {
    const { subject, ...range } = request;
    const asked = JSON.parse(subject);
    if (asked.inputs.length === 0) return undefined;
    const search = searchFeatures(asked.inputs, { ...asked.options, ...range });
    const advance = () => {
      const deadline = Date.now() + SLICE_MS;
      let step = search.next();
      while (!step.done && Date.now() < deadline) step = search.next();
      if (step.done) setFound({ request, outcome: step.value });
      else timer = setTimeout(advance);
    };
    let timer = setTimeout(advance, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [request]);

  if (found?.request.subject !== subject) return { known: NOTHING_KNOWN };
  return {
    outcome: found.request === request ? found.outcome : undefined,
    known: found.outcome.features ? found.outcome : NOTHING_KNOWN,
  };
};
