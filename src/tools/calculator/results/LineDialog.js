import { useState } from "react";
import { View } from "react-native";
import {
  Button,
  Choice,
  Dialog,
  Icon,
  Notice,
  Text,
  Toggle,
  Touchable,
  useCopy,
} from "../../../components/controls/index.js";
import { decimalForm, exactForm } from "../../../components/maths/formsOf.js";
import { Maths } from "../../../components/maths/Maths.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { styles } from "../Calculator.style.js";
import { otherFormsOf } from "./otherForms.js";
import { CURRENT } from "../useCalculator.js";
import { enteredTree, useMixedNumbers } from "./useLineView.js";

const DIGIT_CHOICES = [3, 6, 10, 20, 50, 100];
const USUAL_DIGITS = 10;

/** A line in full and in every form; a tap on one copies it. */
export const LineDialog = ({ line, actions }) => {
  const { t } = useLanguage();
  const copy = useCopy();
  const { angle, exact, failure } = line;
  const maths = useMaths(angle);
  const [isMixed, setMixed] = useMixedNumbers();
  const [digits, setDigits] = useState(USUAL_DIGITS);
  const decimal = exact && decimalForm(exact, digits);
  const others = exact ? otherFormsOf(line, digits) : [];
  const close = () => actions.open(null);

  // The toast is on the page, so the dialog makes way for it.
  const onCopy = (text) => {
    close();
    copy(text);
  };
  const shared = { angle, onCopy };

  return (
    <Dialog title={t("calculator.details")} onClose={close}>
      <Form {...shared} name="expression" expr={enteredTree(line)} />
      {failure && <Notice kind="error">{maths.explain(failure)}</Notice>}
      {decimal && <Form {...shared} name="decimal" {...decimal} />}
      {exact && !decimal && <Notice>{t("calculator.uncertainDigits")}</Notice>}
      {exact && (
        <>
          <Choice
            command="calculator.digits"
            label={t("calculator.digits")}
            value={digits}
            options={DIGIT_CHOICES.map((value) => ({
              value,
              label: `${value}`,
            }))}
            onChange={setDigits}
          />
          <Form {...shared} name="exact" {...exactForm(exact)} />
        </>
      )}
      {others.map((form) => (
        <Form key={form.name} {...shared} {...form} />
      ))}
      {others.some(({ name }) => name === "mixed") && (
        <Toggle
          command="calculator.alwaysMixed"
          label={t("calculator.alwaysMixed")}
          value={isMixed}
          onChange={setMixed}
        />
      )}
      {line.id !== CURRENT && (
        <Button
          command="calculator.deleteLine"
          icon="delete-outline"
          onPress={() => {
            close();
            actions.removeLine(line.id);
          }}
        />
      )}
    </Dialog>
  );
};

const SPOKEN_PREFIXES = { "=": "speech.equals", "≈": "speech.approximately" };

const Form = ({ name, expr, words, parts, prefix, angle, onCopy }) => {
  const { t } = useLanguage();
  const { print, speak } = useMaths(angle);
  const label = t(`calculator.forms.${name}`);
  const text = expr ? print(expr) : t(`calculator.${words}.shown`, parts);
  const spoken = expr
    ? speak(expr, prefix)
    : [
        prefix && t(SPOKEN_PREFIXES[prefix]),
        t(`calculator.${words}.spoken`, parts),
      ]
        .filter(Boolean)
        .join(" ");

  return (
    <Touchable
      isSymbolic
      command={`calculator.forms.${name}`}
      label={t("calculator.copyForm", { label, maths: spoken })}
      style={styles.form}
      onPress={() => onCopy(text)}
    >
      <View style={styles.formText}>
        <Text variant="small">{label}</Text>
        {expr ? (
          <Maths
            isSilent
            expr={expr}
            prefix={prefix}
            angle={angle}
            bold={Boolean(prefix)}
          />
        ) : (
          <Text variant="strong" style={styles.formWords}>
            {prefix ? `${prefix} ${text}` : text}
          </Text>
        )}
      </View>
      <Icon name="content-copy" size={20} colour="muted" />
    </Touchable>
  );
};
