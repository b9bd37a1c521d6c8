import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { partsOf, sentenceOf } from "../../audio/sentences.js";
import { notesOf } from "../../audio/summary.js";
import { formsOfNumber } from "../../audio/voice.js";
import { Expr } from "../../engine/index.js";
import { usePreference } from "../../state/settings.js";
import { useColours } from "../../theme.js";
import { Button, Heading, Text, Touchable } from "../controls/index.js";
import { Maths } from "../maths/Maths.js";
import { styles } from "./AudioGraph.style.js";

const ROWS_AT_FIRST = 24;
const VALUE_SIZE = 17;
// The eye takes in two more digits than the ear.
const FINER = 100;

export const useLinearNames = () => usePreference("linearFeatures", false);

/** No platform guarantees that speech arrives, so every feature also has a row. */
export const FeatureList = ({ audio }) => {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const [isLinear] = useLinearNames();
  const { situation, voiceOf, angle, run } = audio;
  const { curve, survey, cursor } = situation;
  const written = voiceOf({ isWritten: true });
  const named = voiceOf({ isWritten: isLinear, isDetailed: true });
  const points = survey?.points ?? [];
  const shown = showsAll ? points : points.slice(0, ROWS_AT_FIRST);
  const notes = (voice) =>
    survey ? notesOf(situation, voice) : t("audio.searching");

  return (
    <View>
      <Heading
        level={3}
        aria-label={named.t("featuresOf", { name: named.name(curve) })}
      >
        {written.t("featuresOf", { name: written.name(curve) })}
      </Heading>
      {shown.map((point, index) => (
        <FeatureRow
          key={index}
          label={sentenceOf(point, curve, named)}
          parts={partsOf(point, curve, written)}
          voice={written}
          angle={angle}
          isCurrent={cursor?.index === index}
          onPress={() => run("goToFeature", index)}
        />
      ))}
      {shown.length < points.length && (
        <Button
          label={t("audio.showAll", { count: points.length })}
          style={styles.showAll}
          onPress={() => setShowsAll(true)}
        />
      )}
      {Boolean(notes(written)) && (
        <Text accessibilityLabel={notes(named)} style={styles.notes}>
          {notes(written)}
        </Text>
      )}
    </View>
  );
};

const FeatureRow = ({ parts, voice, angle, isCurrent, ...props }) => {
  const { grid, brand, tint } = useColours();
  const { title, clauses, remarks } = parts;
  const details = [clauses.join(", "), ...remarks].filter(Boolean).join(". ");
  const look = {
    borderBottomColor: grid,
    borderLeftColor: isCurrent ? brand : "transparent",
    backgroundColor: isCurrent ? tint : undefined,
  };

  return (
    <Touchable
      {...props}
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
                forms={formsOfNumber(
                  parts[axis],
                  voice.resolution[axis] / FINER,
                )}
                angle={angle}
              />
            ),
        )}
      </View>
      {Boolean(details) && <Text variant="small">{details}</Text>}
    </Touchable>
  );
};

const Coordinate = ({ name, forms: { exact, rounded }, angle }) => {
  const look = { angle, size: VALUE_SIZE, isSilent: true };
  const letter = Expr.variable(name);
  return (
    <View style={styles.coordinate}>
      <Maths
        {...look}
        bold
        expr={exact ? Expr.node("equation", letter, exact) : letter}
      />
      {rounded && <Maths {...look} bold={!exact} prefix="≈" expr={rounded} />}
    </View>
  );
};
