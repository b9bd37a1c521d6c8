import { decimalOrFraction } from "../../../components/answers/writeOut.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { Rational } from "../../../engine/index.js";
import { useLanguage } from "../../../language/useLanguage.js";

const SPOKEN_DIGITS = 4;

/** `say` and `write` take a Rational or a cell's value, and keep every digit. */
export const useWording = () => {
  const { t } = useLanguage();
  const maths = useMaths();
  const toExpr = (value) =>
    decimalOrFraction(
      typeof value === "number" ? Rational.fromDecimal(value) : value,
    );

  const sayRounded = (expr) => {
    const decimal = maths.decimal(expr, SPOKEN_DIGITS);
    return maths.speak(
      decimal?.expr ?? expr,
      decimal?.isExact === false ? "≈" : undefined,
    );
  };

  return {
    t,
    explain: maths.explain,
    sayRounded,
    say: (value) => maths.speak(toExpr(value)),
    write: (value) => maths.print(toExpr(value)).replace(/-/g, "−"),
  };
};
