import { View } from "react-native";
import { IconButton, Text } from "../../../components/controls/index.js";
import { Maths } from "../../../components/maths/Maths.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { useColours } from "../../../theme.js";
import { styles } from "../Calculator.style.js";
import { abridge } from "./forms.js";

const SECOND_FORM_SIZE = 17;

/** A row of the roll or the preview: what was entered, its outcome, and a button for more. */
export const Line = ({ name, onOpen, style, children }) => {
  const { t } = useLanguage();

  return (
    <View style={[styles.line, style]}>
      <View style={styles.parts}>{children}</View>
      {/* eslint-disable-next-line no-restricted-syntax -- calculator.details opens the newest line */}
      <IconButton
        icon="dots-vertical"
        label={t("calculator.moreAbout", { line: name })}
        aria-haspopup="dialog"
        onPress={onOpen}
      />
    </View>
  );
};

/** Typeset maths, or only its two ends if it is very long. Its parent names it. */
export const Glance = ({ expr, prefix, angle, size, isResult }) => {
  const { muted } = useColours();
  const short = abridge(useMaths(angle).print(expr));

  if (short)
    return (
      <Text variant={isResult ? "strong" : "small"}>
        {prefix ? `${prefix} ${short}` : short}
      </Text>
    );
  return (
    <Maths
      isSilent
      expr={expr}
      prefix={prefix}
      angle={angle}
      size={size}
      bold={isResult}
      colour={isResult ? undefined : muted}
    />
  );
};

/** A result's forms side by side, the main one bold. */
export const Forms = ({ forms, angle, size }) =>
  forms.map((form, i) => (
    <Glance
      key={i}
      {...form}
      angle={angle}
      size={i ? SECOND_FORM_SIZE : size}
      isResult={i === 0}
    />
  ));
