import { readFields, readNumber } from "../../components/answers/readNumber.js";
import { refuse } from "../../components/answers/refuse.js";
import { decimalOrFraction } from "../../components/answers/writeOut.js";
import { Rational, toText } from "../../engine/index.js";

// Keeps every sum within the engine's limits and every line drawable.
const LARGEST_PART = 1e15;
const PERCENTAGE = /^\s*([+−-]?)\s*([\d\s./¼-¾⅐-⅞]+|\([^()%％]*\))\s*[%％]\s*$/;
const SHARES = /[\d.]+\s*[%％]/g;

const checkSize = (amount) => {
  const { numerator, denominator } = Rational.abs(amount);
  const isTooLong = numerator > LARGEST_PART || denominator > LARGEST_PART;
  return isTooLong && refuse("economics.errors.tooManyDigits");
};

const checkPositive = (amount) =>
  Rational.sign(amount) > 0
    ? checkSize(amount)
    : refuse("economics.errors.notPositive");

const checkChange = (share) =>
  Rational.sign(Rational.add(Rational.ONE, share)) > 0
    ? checkSize(share)
    : refuse("economics.errors.nothingLeft");

/** A percentage is a change, whose outcome has the `factor` that it multiplies by. */
const readPercentage = ([text, sign, size], { isChange, needsSign }) => {
  const asTyped = readNumber(text);
  if (asTyped.error && asTyped.error !== "ambiguous") return asTyped;
  // Without the brackets, 100/3% would be 100 divided by 3%.
  const outcome = readNumber(`${sign}(${size})%`, { check: checkChange });
  if (outcome.error && outcome.error !== "refused") return outcome;
  if (!isChange) return refuse("economics.errors.percentOfWhat");
  if (needsSign && !sign)
    return {
      ...refuse("economics.errors.moreOrLess"),
      readings: [`+${size}%`, `−${size}%`].filter(
        (reading) =>
          readPercentage(PERCENTAGE.exec(reading), { isChange }).exact,
      ),
    };
  if (!outcome.exact) return outcome;
  return {
    ...outcome,
    prefersDecimal: true,
    factor: Rational.add(Rational.ONE, outcome.exact),
  };
};

const written = (amount) =>
  toText(decimalOrFraction(amount), { language: "neutral" });

/** As "5%+5%" and "2·5%" may. In "60·110%" the percentage has its amount. */
const mayMeanPercentage = (text, amount) =>
  /[%％]/.test(text) &&
  (Math.abs(Rational.toNumber(amount)) <= 1 ||
    !/\d/.test(text.replace(SHARES, "")));

const readAmount = (text, rules) => {
  const percentage = PERCENTAGE.exec(text);
  if (percentage) return readPercentage(percentage, rules);
  const { exact } = readNumber(text, { check: checkSize });
  if (!exact || !mayMeanPercentage(text, exact))
    return readNumber(text, { check: rules.check });
  if (!rules.isChange) return refuse("economics.errors.percentOfWhat");
  const size = Rational.multiply(Rational.abs(exact), Rational.of(100));
  const sign = Rational.sign(exact) < 0 ? "−" : "+";
  return {
    ...refuse("economics.errors.percentageOrAmount"),
    readings: [`${sign}${written(size)}%`, written(exact)].filter(
      (reading) => readAmount(reading, rules).exact,
    ),
  };
};

/**
 * As `readFields`. The `changes` may be blank or a percentage. Where amounts
 * `areTotals`, they are above 0, and "10%" alone does not say which way it goes.
 */
export const readAmounts = (texts, { changes, areTotals }) =>
  readFields(
    texts,
    (text, name) =>
      readAmount(text, {
        isChange: changes.includes(name),
        needsSign: areTotals,
        check: areTotals ? checkPositive : checkSize,
      }),
    changes,
  );
