import { useMemo } from "react";
import { searchFeatures } from "../../engine/index.js";
import { useSearch } from "../useSearch.js";

const SETTLE_MS = 120;
const NOTHING_KNOWN = { features: [], curves: [] };

const search = ({ subject, ...range }) => {
  const { inputs, options } = JSON.parse(subject);
  return searchFeatures(inputs, { ...options, ...range });
};

/**
 * Proves the features of `inputs` once they stop changing. `outcome` is
 * undefined until then. `known` keeps the last `features` and `curves` of the
 * same inputs, which stay true while the window moves.
 */
export const useFeatures = (inputs, { from, to, ...options }) => {
  const subject = inputs.length > 0 && JSON.stringify({ inputs, options });
  // Even a return to the last subject waits, so that no key press typesets a list.
  const request = useMemo(
    () => subject && { subject, from, to },
    [subject, from, to],
  );
  const { outcome, last } = useSearch(search, request, SETTLE_MS);
  const isKnown = last?.request.subject === subject && last.outcome.features;
  return { outcome, known: isKnown ? last.outcome : NOTHING_KNOWN };
};
