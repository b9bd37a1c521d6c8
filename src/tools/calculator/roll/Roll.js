import { memo, useDeferredValue, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { Button, Text, Touchable } from "../../../components/controls/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { useColours } from "../../../theme.js";
import { hasAngles } from "../results/angles.js";
import { styles } from "../Calculator.style.js";
import { reusableValue } from "../results/forms.js";
import { Forms, Glance, Line } from "../results/Line.js";
import { fromEntry } from "./roll.js";
import { enteredTree, useLineView } from "../results/useLineView.js";

const LINES_AT_FIRST_PAINT = 3;
const LINES_AT_A_TIME = 20;

/**
 * The earlier lines, the newest last, so that it is next to the field for the
 * eye and for Shift+Tab alike.
 */
export const Roll = memo(function Roll({ roll, ...lineProps }) {
  const { t } = useLanguage();
  const { grid } = useColours();
  const list = useRef(null);
  // The height before earlier lines were added, which must not move the view.
  const heights = useRef({ now: 0, beforeEarlier: null });
  const newestId = roll.at(-1)?.id;
  const [unrolled, setUnrolled] = useState(null);
  const wanted =
    unrolled && unrolled.newestId === newestId
      ? unrolled.count
      : LINES_AT_A_TIME;
  const count = useDeferredValue(wanted, LINES_AT_FIRST_PAINT);

  if (roll.length === 0)
    return (
      <View style={styles.emptyRoll}>
        <Text variant="small" style={styles.hint}>
          {t("calculator.emptyRoll")}
        </Text>
      </View>
    );

  const showNewest = () => list.current?.scrollToEnd({ animated: false });

  const follow = (width, height) => {
    const { beforeEarlier } = heights.current;
    heights.current = { now: height, beforeEarlier: null };
    if (beforeEarlier === null) return showNewest();
    return list.current?.scrollTo({
      y: height - beforeEarlier,
      animated: false,
    });
  };

  const showEarlier = () => {
    heights.current.beforeEarlier = heights.current.now;
    setUnrolled({ newestId, count: wanted + LINES_AT_A_TIME });
  };

  return (
    <ScrollView
      ref={list}
      role="group"
      aria-label={t("calculator.roll")}
      keyboardShouldPersistTaps="always"
      style={[styles.roll, { borderColor: grid }]}
      contentContainerStyle={styles.rollContent}
      onLayout={showNewest}
      onContentSizeChange={follow}
    >
      {roll.length > wanted && (
        <Button
          command="calculator.earlier"
          style={styles.earlier}
          onPress={showEarlier}
        />
      )}
      {roll.slice(-count).map((entry) => (
        <RollLine key={entry.id} entry={entry} {...lineProps} />
      ))}
    </ScrollView>
  );
});

const RollLine = memo(function RollLine({ entry, onInsert, onOpen }) {
  const { t } = useLanguage();
  const { grid } = useColours();
  const view = useLineView();
  const line = fromEntry(entry);
  const { angle } = line;
  const forms = view.formsOf(line);
  const name = view.speakEntered(line);
  const outcome = view.speakOutcome(line, forms);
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
        <Glance expr={enteredTree(line)} angle={angle} size={17} />
        {hasAngles(line.written) && (
          <Text variant="small" style={styles.unit}>
            {angle.toUpperCase()}
          </Text>
        )}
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
          <Forms forms={forms} angle={angle} size={19} />
        </Touchable>
      )}
    </Line>
  );
});
