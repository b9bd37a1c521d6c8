import isEqual from "lodash.isequal";
import { memo } from "react";
import { Result } from "../../components/maths/Result.js";
import { toText } from "../../engine/index.js";

// Measured lengths give exact forms of many lines, which bury the decimals asked for.
const LONGEST_AFTER_DECIMAL = 30;

/** A Result that is typeset again only when its value changes. */
export const Measure = memo(function Measure({
  exact,
  prefersDecimal,
  ...props
}) {
  const decimalOnly =
    prefersDecimal && toText(exact).length > LONGEST_AFTER_DECIMAL;
  return <Result {...props} outcome={{ exact, prefersDecimal, decimalOnly }} />;
}, isEqual);
