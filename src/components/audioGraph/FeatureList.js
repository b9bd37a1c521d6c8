import { useState } from "react";
import { View } from "react-native";
import { indexAt } from "../../audio/cursor.js";
import { notesOf } from "../../audio/summary.js";
import { useLanguage } from "../../language/useLanguage.js";
import { Button, Heading, Text } from "../controls/index.js";
import { styles } from "./AudioGraph.style.js";
import { useLinearNames } from "./useLinearNames.js";
import { FeatureRow } from "./FeatureRow.js";

const ROWS_AT_FIRST = 24;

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
  const [written, named] = [true, isLinear].map((isWritten) =>
    voiceOf({ isWritten }),
  );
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
