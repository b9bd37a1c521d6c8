import { memo, useEffect, useMemo, useRef } from "react";
import { FlatList, View } from "react-native";
import { Text, Touchable } from "../../components/controls/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { styles } from "./Calculator.style.js";
import { reusableValue, shownForm } from "./forms.js";
import { Glance, Line } from "./Line.js";
import { fromEntry } from "./roll.js";
import { useSpeech } from "./useSpeech.js";

/** The earlier lines, the newest at the bottom. Only those near the view are drawn. */
export const Roll = memo(function Roll({ roll, ...lineProps }) {
  const { t } = useLanguage();
  const { grid } = useColours();
  const list = useRef(null);
  const newestFirst = useMemo(() => [...roll].reverse(), [roll]);
  const newestId = newestFirst[0]?.id;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestId]);

  if (roll.length === 0)
    return (
      <View style={styles.emptyRoll}>
        <Text variant="small" style={styles.hint}>
          {t("calculator.emptyRoll")}
        </Text>
      </View>
    );

  return (
    <FlatList
      ref={list}
      inverted
      role="group"
      aria-label={t("calculator.roll")}
      data={newestFirst}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="always"
      style={[styles.roll, { borderColor: grid }]}
      renderItem={({ item }) => <RollLine entry={item} {...lineProps} />}
    />
  );
});

const RollLine = memo(function RollLine({
  entry,
  angle,
  isMixed,
  onInsert,
  onOpen,
}) {
  const { t } = useLanguage();
  const { grid } = useColours();
  const speech = useSpeech(angle);
  const line = fromEntry(entry);
  const name = speech.ofTree(line.expression);
  const outcome = speech.ofOutcome({ ...line, isMixed });
  const hint = t("calculator.insertHint");

  return (
    <Line
      name={name}
      style={[styles.rollLine, { borderColor: grid }]}
      onOpen={() => onOpen(entry.id)}
    >
      <Touchable
        isSymbolic
        label={name}
        accessibilityHint={hint}
        style={styles.expression}
        onPress={() => onInsert(line.expression)}
      >
        <Glance expr={line.expression} angle={angle} size={17} />
      </Touchable>
      {line.failure ? (
        <Text variant="small" colour="error" style={styles.failure}>
          {outcome}
        </Text>
      ) : (
        <Touchable
          isSymbolic
          label={outcome}
          accessibilityHint={hint}
          style={styles.result}
          onPress={() => onInsert(reusableValue(line), line.isDecimal)}
        >
          <Glance
            {...shownForm({ ...line, isMixed })}
            angle={angle}
            size={19}
            isResult
          />
        </Touchable>
      )}
    </Line>
  );
});
