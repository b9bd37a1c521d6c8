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
} from "../../components/controls/index.js";
import { decimalForm, exactForm } from "../../components/maths/formsOf.js";
import { Maths } from "../../components/maths/Maths.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { useLanguage } from "../../language/useLanguage.js";
import { styles } from "./Calculator.style.js";
import { DIGIT_CHOICES, mixedForm } from "./forms.js";
import { CURRENT } from "./useCalculator.js";

/** A line in full and in every form; a tap on one copies it. */
export const LineDialog = ({ line, angle, isMixed, onMixed, actions }) => {
  const { t } = useLanguage();
  const copy = useCopy();
  const maths = useMaths(angle);
  const [digits, setDigits] = useState(10);
  const { exact, expression, failure } = line;
  const mixed = exact && mixedForm(exact);
  const decimal = exact && decimalForm(exact, digits);
  const close = () => actions.open(null);

  // The toast is on the page, so the dialog makes way for it.
  const onCopy = (expr) => {
    close();
    copy(maths.print(expr));
  };
  const shared = { angle, onCopy };

  return (
    <Dialog title={t("calculator.details")} onClose={close}>
      <Form {...shared} name="expression" expr={expression} />
      {failure && <Notice kind="error">{maths.explain(failure)}</Notice>}
      {exact && <Form {...shared} name="exact" {...exactForm(exact)} />}
      {mixed && <Form {...shared} name="mixed" {...mixed} />}

      {exact && (
        <Choice
          command="calculator.digits"
          label={t("calculator.digits")}
          value={digits}
          options={DIGIT_CHOICES.map((value) => ({ value, label: `${value}` }))}
          onChange={setDigits}
        />
      )}
      {decimal && <Form {...shared} name="decimal" {...decimal} />}
      {exact && !decimal && <Notice>{t("calculator.uncertainDigits")}</Notice>}
      {mixed && (
        <Toggle
          command="calculator.alwaysMixed"
          label={t("calculator.alwaysMixed")}
          value={isMixed}
          onChange={onMixed}
        />
      )}
      {line.id !== CURRENT && (
        <Button
          command="calculator.deleteLine"
          icon="delete-outline"
          onPress={() => {
            close();
            actions.remove(line.id);
          }}
        />
      )}
    </Dialog>
  );
};

const Form = ({ name, expr, prefix, angle, onCopy }) => {
  const { t } = useLanguage();
  const { speak } = useMaths(angle);
  const label = t(`calculator.forms.${name}`);

  return (
    <Touchable
      isSymbolic
      command={`calculator.forms.${name}`}
      label={t("calculator.copyForm", { label, maths: speak(expr, prefix) })}
      style={styles.form}
      onPress={() => onCopy(expr)}
    >
      <View style={styles.formText}>
        <Text variant="small">{label}</Text>
        <Maths
          isSilent
          expr={expr}
          prefix={prefix}
          angle={angle}
          bold={Boolean(prefix)}
        />
      </View>
      <Icon name="content-copy" size={20} colour="muted" />
    </Touchable>
  );
};
