import { memo } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/controls/index.js";
import { MathField } from "../../components/field/MathField.js";
import { KeyRow } from "../../components/shortcuts/rows.js";
import { useLanguage } from "../../language/useLanguage.js";
import { styles } from "./Equations.style.js";

/** One `line` of `count`. `fields` is a ref to all their fields, for Enter to move down. */
export const EquationRow = memo(function EquationRow({
  line,
  count,
  text,
  fields,
  takesFocus,
  setWork,
  onRemove,
  ...fault
}) {
  const { t } = useLanguage();
  const number = line + 1;
  const isSystem = count > 1;
  const change = (typed) =>
    setWork(({ equations }) => ({
      equations: equations.map((old, i) => (i === line ? typed : old)),
    }));

  return (
    <KeyRow>
      <View style={styles.line}>
        <MathField
          {...fault}
          ref={(field) => void (fields.current[line] = field)}
          label={t("equations.equation", { number })}
          hideLabel
          placeholder={isSystem ? undefined : t("equations.example")}
          keys="formula"
          autoFocus={takesFocus}
          style={styles.field}
          value={text}
          onChange={change}
          onSubmit={
            number < count ? () => fields.current[line + 1].focus() : undefined
          }
        />
        {isSystem && (
          <IconButton
            command="equations.remove"
            icon="close"
            label={t("equations.remove", { number })}
            onPress={() => onRemove(line)}
          />
        )}
      </View>
    </KeyRow>
  );
});
