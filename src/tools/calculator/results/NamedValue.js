import { Spoken } from "../../../components/controls/index.js";
import { Expr } from "../../../engine/index.js";
import { styles } from "../Calculator.style.js";
import { Glance } from "./Line.js";
import { useLineView } from "./useLineView.js";

/** The `form` that Ans or a letter is shown with, and both in `words`. */
export const namedValueOf = (result, view) => {
  const letter = Expr.variable(result.name);
  const [form] = view.formsOf({ ...result, expression: letter });
  const words = [view.speakTree(letter, {}), view.speakTree(form.expr, form)];
  return { letter, form, words: words.join(" ") };
};

/** `v = 20`: what a name stands for. */
export const NamedValue = ({ result, size }) => {
  const { letter, form, words } = namedValueOf(result, useLineView());

  return (
    <Spoken role="note" label={words} style={styles.named}>
      <Glance expr={letter} size={size} />
      <Glance {...form} size={size} />
    </Spoken>
  );
};
