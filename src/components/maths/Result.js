import { useMemo } from "react";
import { Expr } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { Copyable, Notice, Text } from "../controls/index.js";
import { Maths } from "./Maths.js";
import { styles } from "./Result.style.js";
import { speakValue } from "./speakValue.js";
import { useMaths } from "./useMaths.js";

/**
 * Any engine outcome, `{ approximately: float }` or `{ rounded: tree }`: the
 * value, which copies on a tap, or the message. An unfinished input shows nothing
 * yet. `name` is the letter that has the value; `outcome.decimalOnly` leaves out
 * the exact form.
 */
export const Result = ({ label, name, outcome, angle, size }) => {
  const maths = useMaths(angle);
  const { exact, prefersDecimal, decimalOnly, approximately, rounded } =
    outcome ?? {};
  const forms = useMemo(
    () =>
      maths.formsOf({
        exact,
        prefersDecimal,
        decimalOnly,
        approximately,
        rounded,
      }),
    [exact, prefersDecimal, decimalOnly, approximately, rounded, maths],
  );

  if (!outcome || outcome.isUnfinished) return null;
  if (forms.length === 0)
    return (
      <Notice kind={outcome.error ? "error" : "info"}>
        {[label ?? name, maths.explain(outcome)].filter(Boolean).join(": ")}
      </Notice>
    );

  return <Value {...{ label, name, forms, angle, size }} />;
};

/** A result that is already in its `forms`, each perhaps with an `angle` of its own. */
export const Value = ({ label, name, forms, angle, size = 24 }) => {
  const { t } = useLanguage();
  const maths = useMaths(angle);
  const letter = name && Expr.variable(name);

  return (
    <Copyable
      label={[label, speakValue({ name, forms }, { ...maths, t })]
        .filter(Boolean)
        .join(" ")}
      style={styles.result}
      getText={() => maths.print(forms[0].expr, forms[0].angle)}
    >
      {Boolean(label) && <Text style={styles.label}>{label}</Text>}
      {letter && <Maths expr={letter} size={size} bold isSilent />}
      {forms.map((form, i) => (
        <Maths
          key={i}
          angle={angle}
          {...form}
          size={i ? Math.max(16, size * 0.75) : size}
          bold={i === 0}
          isSilent
        />
      ))}
    </Copyable>
  );
};
