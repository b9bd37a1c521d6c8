import { memo } from "react";
import { View } from "react-native";
import { capitalised, partsOf, sentenceOf } from "../../audio/sentences.js";
import { Expr } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { Text, Touchable } from "../controls/index.js";
import { Maths } from "../maths/Maths.js";
import { styles } from "./AudioGraph.style.js";

const VALUE_SIZE = 17;
// The eye takes in two more digits than the ear.
const FINER = 100;

// Memoised, so that a command does not typeset the whole list again.
export const FeatureRow = memo(function FeatureRow({
  point,
  index,
  curve,
  angle,
  voiceOf,
  isLinear,
  isCurrent,
  run,
}) {
  const voice = voiceOf({ isWritten: true });
  const parts = partsOf(point, curve, voice);
  const { grid, brand, tint } = useColours();
  const { title, clauses, remarks } = parts;
  const details = [clauses.join(", "), ...remarks]
    .filter(Boolean)
    .map(capitalised)
    .join(". ");
  const look = {
    borderBottomColor: grid,
    borderLeftColor: isCurrent ? brand : "transparent",
    backgroundColor: isCurrent ? tint : undefined,
  };

  return (
    <Touchable
      label={sentenceOf(point, curve, voiceOf({ isWritten: isLinear }))}
      onPress={() => run("pickFeature", index)}
      isSymbolic
      aria-current={isCurrent}
      style={[styles.feature, look]}
    >
      <View style={styles.featureLine}>
        <Text style={styles.featureTitle}>{title}</Text>
        {["x", "y"].map(
          (axis) =>
            parts[axis] && (
              <Coordinate
                key={axis}
                name={voice.axes[axis]}
                forms={voice.formsOn(axis, parts[axis], FINER)}
                angle={angle}
              />
            ),
        )}
      </View>
      {Boolean(details) && <Text variant="small">{details}</Text>}
    </Touchable>
  );
});

const Coordinate = ({ name, forms: [main, second], angle }) => {
  const { t } = useLanguage();
  const look = { angle, size: VALUE_SIZE, isSilent: true };
  const letter = Expr.variable(name);
  const exactly = main.isRounded ? t("maths.exactly") : "=";
  return (
    <View style={styles.coordinate}>
      <Maths
        {...look}
        bold
        expr={
          main.isRounded ? letter : Expr.node("equation", letter, main.expr)
        }
      />
      {main.isRounded && <Maths {...look} bold prefix="≈" expr={main.expr} />}
      {second && (
        <Maths
          {...look}
          prefix={second.isRounded ? "≈" : exactly}
          expr={second.expr}
        />
      )}
    </View>
  );
};
