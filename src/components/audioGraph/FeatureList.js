import { memo, useState } from "react";
import { View } from "react-native";
import { indexAt } from "../../audio/cursor.js";
import { capitalised, partsOf, sentenceOf } from "../../audio/sentences.js";
import { notesOf } from "../../audio/summary.js";
import { Expr } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { Button, Heading, Text, Touchable } from "../controls/index.js";
import { Maths } from "../maths/Maths.js";
import { styles } from "./AudioGraph.style.js";
import { useLinearNames } from "./useLinearNames.js";

const ROWS_AT_FIRST = 24;
const VALUE_SIZE = 17;
// The eye takes in two more digits than the ear.
const FINER = 100;

/** One voice for what is shown, and one for what a screen reader gets. */
const voicesOf = (voiceOf, isLinear) => ({
  written: voiceOf({ isWritten: true }),
  named: voiceOf({ isWritten: isLinear }),
});

/** No platform guarantees that speech arrives, so every feature also has a row. */
export const FeatureList = ({ audio }) => {
  const { t } = useLanguage();
  const [showsAll, setShowsAll] = useState(false);
  const [isLinear] = useLinearNames();
  const { situation, voiceOf, run } = audio;
  const { curve, survey, angle } = situation;
  if (!curve) return null;
  const points = survey?.points ?? [];
  const current = indexAt(situation);
  const { written, named } = voicesOf(voiceOf, isLinear);
  const shown = showsAll ? points : points.slice(0, ROWS_AT_FIRST);
  const [notes, namedNotes] = [written, named].map((voice) =>
    survey ? notesOf(situation, voice) : [t("audio.searching")],
  );

  return (
    <View>
      <Heading
        variant="heading3"
        aria-label={named.t("featuresOf", { name: named.name(curve) })}
      >
        {written.t("featuresOf", { name: written.name(curve) })}
      </Heading>
      {shown.map((point, index) => (
        <FeatureRow
          key={index}
          {...{ point, index, curve, angle, voiceOf, isLinear, run }}
          isCurrent={index === current}
        />
      ))}
      {shown.length < points.length && (
        <Button
          command="audio.showAll"
          label={t("audio.showAll", { count: points.length })}
          style={styles.showAll}
          onPress={() => setShowsAll(true)}
        />
      )}
      {notes.map((note, index) => (
        <Text
          key={index}
          accessibilityLabel={namedNotes[index]}
          style={styles.note}
        >
          {note}
        </Text>
      ))}
    </View>
  );
};

// Memoised, so that a command does not typeset the whole list again.
const FeatureRow = memo(function FeatureRow({
  point,
  index,
  curve,
  angle,
  voiceOf,
  isLinear,
  isCurrent,
  run,
}) {
  const { written: voice, named } = voicesOf(voiceOf, isLinear);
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
      label={sentenceOf(point, curve, named)}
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
